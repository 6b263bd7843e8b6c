import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {addHours} from 'date-fns/addHours';

const PRESSING_HOURS = 48;

export const isPressing = (dueAt: string, now: Date) =>
  new Date(dueAt) <= addHours(now, PRESSING_HOURS);

/** The next payment, once it is near enough to come before everything else. */
export const pressingPayment = (
  {nextPayment}: Pick<TableDetail, 'nextPayment'>,
  now: Date,
) =>
  nextPayment?.dueAt && isPressing(nextPayment.dueAt, now)
    ? {sessionId: nextPayment.sessionId, dueAt: nextPayment.dueAt}
    : undefined;

const BY_IMPORTANCE = [
  'manage',
  'chat',
  'withdraw',
  'request',
  'leave_waitlist',
  'join_waitlist',
] as const;

/** Which of the actions that the server offers gets the floating button. */
export const mainActionOf = (table: TableDetail, now: Date) =>
  pressingPayment(table, now)
    ? 'pay'
    : BY_IMPORTANCE.find(action => table.actions.includes(action));
