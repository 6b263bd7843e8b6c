import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {paymentById} from '../../db/find';
import {NOT_FOUND, refuseIf} from '../../rules/refusal';

export const toPayment = ({settings}: Context, payment: Row<'payments'>) => {
  const isPayable = payment.status === 'pending' && payment.issued;
  return {
    ...payment,
    pixCode: payment.pixCode ?? undefined,
    cardUrl:
      isPayable && payment.cardLink
        ? `${settings.PUBLIC_URL}/card/${payment.cardLink}`
        : undefined,
  };
};

export const readPayment = async (
  ctx: Context,
  userId: string,
  paymentId: string,
) => {
  const payment = await paymentById(ctx.db, paymentId);
  refuseIf(payment.userId !== userId && NOT_FOUND);
  return toPayment(ctx, payment);
};
