import type {Work} from '../../db/transaction';
import {refundPayments, releasePayment} from '../../money/hold';
import {aboutPayment, tell} from '../../notices/tell';
import type {SessionPayment} from '../../rules/tables/table-state';

export type Ruling = 'release' | 'refund';

/** Ends an open dispute. One whose payment was charged back meanwhile can only end as a refund. */
export const settleDispute = async (
  work: Work,
  payment: SessionPayment,
  ruling: Ruling,
  decision: string,
) => {
  const isHeld = payment.status === 'held';
  const releases = isHeld && ruling === 'release';
  await work.db
    .updateTable('disputes')
    .set({
      status: releases ? 'resolved_release' : 'resolved_refund',
      decision,
      decidedAt: work.now,
    })
    .where('paymentId', '=', payment.id)
    .execute();
  await tell(
    work,
    [payment.userId, payment.gmId],
    releases ? 'dispute_released' : 'dispute_refunded',
    {...aboutPayment(payment), note: decision},
  );
  if (releases) {
    await releasePayment(work, payment);
  } else if (isHeld) {
    await refundPayments(work, [payment], 'dispute');
  }
};
