import type {Context} from '../../context';
import {notFound, paymentById} from '../../db/find';
import {aboutPayment, tell} from '../../notices/tell';
import {whyNotItsGm} from '../../rules/money/gm-payments';
import {reason, refuseIf} from '../../rules/refusal';
import {changeTable} from '../../steps/tables/change-table';

const DISPUTE_DECIDED = reason(
  409,
  'dispute_decided',
  'Esta contestação já foi decidida.',
  'This dispute has been decided.',
);

const ALREADY_ANSWERED = reason(
  409,
  'already_answered',
  'Você já respondeu a esta contestação.',
  'You have answered this dispute.',
);

export const answerDispute = async (
  ctx: Context,
  gmId: string,
  paymentId: string,
  answer: string,
) => {
  const payment = await paymentById(ctx.db, paymentId);
  refuseIf(whyNotItsGm(payment, gmId));
  await changeTable(ctx, payment.tableId, async work => {
    const dispute = await work.db
      .selectFrom('disputes')
      .selectAll()
      .where('paymentId', '=', paymentId)
      .executeTakeFirstOrThrow(notFound);
    if (dispute.answer === answer) {
      return;
    }
    refuseIf(dispute.status !== 'open' && DISPUTE_DECIDED);
    refuseIf(dispute.answeredAt && ALREADY_ANSWERED);
    await work.db
      .updateTable('disputes')
      .set({answer, answeredAt: work.now})
      .where('id', '=', dispute.id)
      .execute();
    await tell(work, [payment.userId], 'dispute_answered', {
      ...aboutPayment(payment),
      actorId: gmId,
    });
  });
};
