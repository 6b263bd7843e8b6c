import Coins from '@phosphor-icons/core/assets/regular/coins.svg';
import {useTranslation} from 'react-i18next';
import {usePaymentHistory} from '~/api/money/payments-api';
import Button from '~/component/Button/Button';
import ListPage from '~/component/Layout/ListPage';
import EmptyState from '~/component/States/EmptyState';
import PaymentCard from '~/screens/Payments/History/PaymentCard';
import type {ScreenProps} from '~/types/routes';

const PaymentHistory = ({navigation}: ScreenProps<'PaymentHistory'>) => {
  const {t} = useTranslation('payments');
  const history = usePaymentHistory();
  return (
    <ListPage
      query={history}
      items={history.data?.items}
      keyOf={payment => payment.id}
      renderItem={payment => <PaymentCard payment={payment} />}
      empty={
        <EmptyState
          icon={Coins}
          title={t('history.empty')}
          text={t('history.emptyText')}>
          <Button
            variant="tonal"
            label={t('history.findTable')}
            onPress={() => navigation.popTo('Home', {segment: 'Discover'})}
          />
        </EmptyState>
      }
    />
  );
};

export default PaymentHistory;
