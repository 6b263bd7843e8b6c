import CheckCircle from '@phosphor-icons/core/assets/regular/check-circle.svg';
import Hourglass from '@phosphor-icons/core/assets/regular/hourglass.svg';
import Plugs from '@phosphor-icons/core/assets/regular/plugs.svg';
import {useNavigation} from '@react-navigation/native';
import type {Payment} from '@vairolar/core/api/money/payments';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import EmptyState from '~/component/States/EmptyState';
import ReturnedMoney from '~/screens/Payments/Paying/ReturnedMoney';
import type {Navigation} from '~/types/routes';

const LOOKS = [
  {code: 'already_paid', title: 'settled', icon: CheckCircle},
  {code: 'nothing_to_pay', title: 'settled', icon: CheckCircle},
  {code: 'not_accepted', title: 'notYet', icon: Hourglass},
  {code: 'too_far_ahead', title: 'notYet', icon: Hourglass},
  {code: 'seat_lapsed', title: 'lapsed', icon: Hourglass},
  {code: 'payments_unavailable', title: 'unavailable', icon: Plugs},
] as const;

type Props = {
  code: string;
  message: string;
  tableId: string;
  payment?: Payment;
};

const Obstacle = ({code, message, tableId, payment}: Props) => {
  const {t} = useTranslation('payments');
  const navigation = useNavigation<Navigation>();
  const look = LOOKS.find(known => known.code === code);
  return (
    <>
      {payment?.status === 'refunded' && <ReturnedMoney />}
      <EmptyState
        icon={look?.icon}
        title={t(`obstacles.${look?.title ?? 'other'}`)}
        text={message}>
        <Button
          label={t('seeTable')}
          onPress={() => navigation.popTo('TableDetail', {tableId})}
        />
      </EmptyState>
    </>
  );
};

export default Obstacle;
