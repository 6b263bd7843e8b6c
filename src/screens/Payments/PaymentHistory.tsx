import Coins from '@phosphor-icons/core/assets/regular/coins.svg';
import {useTranslation} from 'react-i18next';
import {usePaymentHistory} from '~/api/money/payments-api';
import ListPage from '~/component/Layout/ListPage';
import EmptyState from '~/component/States/EmptyState';
import PaymentCard from '~/screens/Payments/History/PaymentCard';
import FindTableButton from '~/screens/Table/FindTableButton';

const PaymentHistory = () => {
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
          <FindTableButton label={t('history.findTable')} />
        </EmptyState>
      }
    />
  );
};

export default PaymentHistory;
