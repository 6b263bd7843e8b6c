import {addHours} from 'date-fns/addHours';
import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {notFound} from '../../db/find';
import type {PaymentFailure} from '../../db/schema';

export type CardStage =
  'form' | 'waiting' | 'approved' | 'returned' | PaymentFailure;

type Attempted = Row<'payments'> & {awaitedUntil: Date | null};

const stageOf = (payment: Attempted, now: Date): CardStage => {
  const {status, failure, heldAt, expiresAt, awaitedUntil} = payment;
  if (status !== 'pending') {
    return failure ?? (heldAt ? 'approved' : 'returned');
  }
  if (expiresAt <= now) {
    return 'expired';
  }
  return awaitedUntil && awaitedUntil > now ? 'waiting' : 'form';
};

/** The link is the only proof of who asks, so it stops working soon after the charge. */
export const readPaymentByCardLink = async (
  {db, clock}: Context,
  cardLink: string,
) => {
  const now = clock.now();
  const payment = await db
    .selectFrom('payments as p')
    .innerJoin('users as payer', 'payer.id', 'p.userId')
    .innerJoin('gameTables as t', 't.id', 'p.tableId')
    .leftJoin('cardAttempts as a', 'a.paymentId', 'p.id')
    .selectAll('p')
    .select(['payer.language', 't.title as tableTitle', 'a.awaitedUntil'])
    .where('p.cardLink', '=', cardLink)
    .where('p.issued', '=', true)
    .where('p.expiresAt', '>', addHours(now, -1))
    .executeTakeFirstOrThrow(notFound);
  return {...payment, stage: stageOf(payment, now)};
};
