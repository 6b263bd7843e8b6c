import Flag from '@phosphor-icons/core/assets/regular/flag.svg';
import Scales from '@phosphor-icons/core/assets/regular/scales.svg';
import {useNavigation} from '@react-navigation/native';
import type {ListedPayment} from '@vairolar/core/api/money/payments';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';

type Props = {payment: ListedPayment};

const PaymentActions = ({payment}: Props) => {
  const {t} = useTranslation('payments');
  const {navigate} = useNavigation();
  const {id: paymentId, tableId, sessionId, actions, disputeStatus} = payment;
  return (
    <>
      {actions.includes('pay') && (
        <Button
          label={t('history.resume')}
          onPress={() => navigate('Checkout', {tableId, sessionId})}
        />
      )}
      {disputeStatus && (
        <Button
          variant="tonal"
          icon={Scales}
          label={t(
            disputeStatus === 'open'
              ? 'history.followDispute'
              : 'history.seeDecision',
          )}
          onPress={() => navigate('DisputeCase', {paymentId})}
        />
      )}
      {actions.includes('dispute') && (
        <Button
          variant="tonal"
          icon={Flag}
          label={t('screens.ReportProblem')}
          onPress={() => navigate('ReportProblem', {sessionId, paymentId})}
        />
      )}
    </>
  );
};

export default PaymentActions;
