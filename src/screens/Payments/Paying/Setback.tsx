import type {Payment} from '@vairolar/core/api/money/payments';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import ReturnedMoney from '~/screens/Payments/Paying/ReturnedMoney';

type Props = {payment: Payment};

/** Why the last charge bought nothing. One that the payer replaced needs no word. */
const Setback = ({payment: {status, failure, method}}: Props) => {
  const {t} = useTranslation('payments');
  if (status === 'refunded') {
    return <ReturnedMoney />;
  }
  const why = failure ?? 'expired';
  return why === 'cancelled' ? null : (
    <Banner
      announce
      tone={why === 'declined' ? 'bad' : 'warn'}
      title={t(`setbacks.${why}.${method}.title`)}
      text={t(`setbacks.${why}.${method}.text`)}
    />
  );
};

export default Setback;
