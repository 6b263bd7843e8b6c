import type {Attendee} from '@vairolar/core/api/tables/gm';
import type {Context} from '../../context';
import type {Db} from '../../db/connection';
import {whyNotFavour} from '../../rules/money/gm-payments';
import {whyNot} from '../../rules/tables/session-actions';
import {
  attendanceOf,
  heldPaymentOf,
  memberOf,
  playerIds,
  sessionsToCome,
  standingOf,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {partOf} from '../tables/sessions';
import {readPlayers} from './players';

const seatedAtStart = async (db: Db, {tableId, startsAt}: Session) => {
  const seats = await db
    .selectFrom('memberships')
    .select('userId')
    .where('tableId', '=', tableId)
    .where('acceptedAt', '<=', startsAt)
    .where(eb => eb('endedAt', 'is', null).or('endedAt', '>=', startsAt))
    .execute();
  return seats.map(seat => seat.userId);
};

/** Those with a seat for it, former members whose money is in it, and those a cancellation refunded. */
const attendeeIds = async (db: Db, state: TableState, session: Session) => [
  ...(session.started ? await seatedAtStart(db, session) : []),
  ...(sessionsToCome(state).includes(session) ? playerIds(state) : []),
  ...session.payments
    .filter(
      ({heldAt, status}) =>
        heldAt && (status !== 'refunded' || session.status === 'cancelled'),
    )
    .map(payment => payment.userId),
];

/** Where a player stood before any mark. Once it starts, a new price changes nothing. */
const footingOf = (state: TableState, session: Session, userId: string) => {
  const standing = standingOf(state, session, userId);
  if (standing === 'skipping' || standing === 'paid') {
    return standing;
  }
  const attendance = attendanceOf(session, userId);
  if (session.started) {
    return attendance?.expected ? 'accepted' : 'unpaid';
  }
  if (session.status === 'cancelled') {
    return 'refunded';
  }
  return standing === 'free' ? 'accepted' : 'unpaid';
};

const paymentOf = (session: Session, userId: string) => {
  const payment = session.payments.findLast(
    paid => paid.userId === userId && paid.heldAt,
  );
  return payment && payment.status !== 'pending' && payment.status !== 'failed'
    ? {
        ...payment,
        status: payment.status,
        disputed: payment.disputeStatus !== null,
      }
    : null;
};

const attendeeOf = (state: TableState, session: Session, userId: string) => {
  const attendance = attendanceOf(session, userId);
  const footing = footingOf(state, session, userId);
  const seated = memberOf(state, userId) !== undefined;
  const held = heldPaymentOf(session, userId);
  const actions: Attendee['actions'] = [];
  // Someone who skipped or left before the start was not waited for, so is not absent.
  const wasAwaited = attendance?.expected || (seated && footing !== 'skipping');
  if (
    wasAwaited &&
    !whyNot('mark_attendance', state, session, state.table.gmId)
  ) {
    actions.push('mark_attendance');
  }
  if (held && !whyNotFavour(held)) {
    actions.push('refund');
  }
  return {
    status: attendance?.mark ?? footing,
    seated,
    unpaidAtStart: session.started && footing === 'unpaid',
    dueAt: partOf(state, userId)(session)?.dueAt ?? null,
    confirmed: attendance?.playerConfirmed ?? false,
    payment: paymentOf(session, userId),
    actions,
  } as const;
};

export const readAttendees = async (
  ctx: Context,
  state: TableState,
  session: Session,
) => {
  const players = await readPlayers(
    ctx,
    await attendeeIds(ctx.db, state, session),
  );
  return players.map(player => ({
    player,
    ...attendeeOf(state, session, player.id),
  }));
};
