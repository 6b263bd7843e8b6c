import * as payments from '@vairolar/core/api/money/payments';
import {useEffect} from 'react';
import {call} from '~/api/call';
import {useSocketEvent} from '~/api/socket';
import {usePagedQuery} from '~/api/use-paged-query';
import {useQuery} from '~/api/use-query';

const POLL_MS = 2500;

export const useCheckout = (tableId: string, sessionId?: string) => {
  const query = useQuery(
    payments.getCheckout,
    {params: {id: tableId}, query: {sessionId}},
    {keepPrevious: true},
  );
  useSocketEvent('payment.status', query.refresh);
  return query;
};

export const startPayment = (body: payments.PaymentOrder) =>
  call(payments.startPayment, {body});

/** A payment as it now stands. While it is pending, polling backs up the socket. */
export const useWatchedPayment = (known: payments.Payment | undefined) => {
  const {data: payment = known, refresh} = useQuery(
    payments.getPayment,
    known ? {params: {id: known.id}} : null,
  );
  useSocketEvent('payment.status', refresh);

  const isPending = payment?.status === 'pending';
  useEffect(() => {
    if (!isPending) {
      return;
    }
    // On a slow network a new poll would keep overtaking the last one's reply.
    let polling = false;
    const timer = setInterval(async () => {
      if (!polling) {
        polling = true;
        await refresh();
        polling = false;
      }
    }, POLL_MS);
    return () => clearInterval(timer);
  }, [isPending, refresh]);

  return payment;
};

export const usePaymentHistory = () => {
  const query = usePagedQuery(
    payments.listPayments,
    {query: {}},
    {cache: 'secret'},
  );
  useSocketEvent('payment.status', query.refresh);
  return query;
};
