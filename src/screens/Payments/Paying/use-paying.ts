import type {Payment, PaymentOrder} from '@vairolar/core/api/money/payments';
import {useState} from 'react';
import {
  startPayment,
  useCheckout,
  useWatchedPayment,
} from '~/api/money/payments-api';
import {useAction} from '~/api/use-action';
import {useSendOnce} from '~/api/use-send-once';
import {useNow} from '~/store/clock';
import type {Routes} from '~/types/routes';

/** Follows one charge from its start, or from where the server says it was left. */
export const usePaying = ({tableId, sessionId}: Routes['Checkout']) => {
  const [charge, setCharge] = useState<Payment>();
  const [switching, setSwitching] = useState(false);
  const checkout = useCheckout(tableId, sessionId ?? charge?.sessionId);
  if (!charge && checkout.data?.payment) {
    setCharge(checkout.data.payment);
  }
  const payment = useWatchedPayment(charge);
  const now = useNow(5000);

  const pay = useSendOnce(startPayment, {stored: charge && [charge]});
  const start = useAction(async (order: PaymentOrder) => {
    setCharge(await pay(order));
    setSwitching(false);
  });

  const isOpen =
    payment?.status === 'pending' && new Date(payment.expiresAt) > now;
  // The session may also have been bought by the charge that this one replaced.
  const isApproved =
    payment?.status === 'held' ||
    (charge?.status === 'pending' &&
      checkout.data?.obstacle?.code === 'already_paid');
  return {
    checkout,
    payment,
    isApproved,
    openCharge: isOpen ? payment : undefined,
    start,
    switching,
    switchMethod: () => setSwitching(true),
  };
};

export type Paying = ReturnType<typeof usePaying>;
