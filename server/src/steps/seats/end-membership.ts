import type {Row} from '../../db/connection';
import type {LeaveReason} from '../../db/schema';
import {updateMembership} from '../../db/tables/seats';
import type {Work} from '../../db/transaction';
import {refundPayments} from '../../money/hold';
import {cancelPending} from '../../money/payment-status';
import type {Kind} from '../../notices/kinds/kinds';
import {tableRoom, userRoom} from '../../notices/rooms';
import {tell} from '../../notices/tell';
import {whenSeatEnds} from '../../rules/money/refunds';
import {isLive} from '../../rules/tables/seats';
import type {TableState} from '../../rules/tables/table-state';

type Membership = Row<'memberships'>;

const TOLD: Record<LeaveReason, {player?: Kind; gm?: Kind}> = {
  withdrawn: {},
  expired: {player: 'request_expired'},
  left: {gm: 'player_left'},
  lapsed: {player: 'seat_lapsed', gm: 'player_lapsed'},
  removed: {player: 'seat_removed'},
  closed: {player: 'table_closed'},
};

const freeSeat = async (
  work: Work,
  state: TableState,
  {userId, tableId}: Membership,
  byOwnChoice: boolean,
) => {
  await refundPayments(
    work,
    whenSeatEnds(state, userId, byOwnChoice).refunded,
    'unseated',
  );
  const payments = state.sessions.flatMap(session => session.payments);
  await cancelPending(
    work,
    payments.filter(payment => payment.userId === userId),
  );
  work.afterCommit(({io}) => {
    io.in(userRoom(userId)).socketsLeave(tableRoom(tableId));
    io.to(userRoom(userId)).emit('seat.ended', {tableId});
  });
};

/** Ends a request or a seat, with the refunds and notices that the reason calls for. */
export const endMembership = async (
  work: Work,
  state: TableState,
  membership: Membership,
  reason: LeaveReason,
  {byOwnChoice = false} = {},
) => {
  const {id, userId, tableId} = membership;
  const {player, gm} = TOLD[reason];
  if (player) {
    await tell(work, [userId], player, {tableId});
  }
  if (gm) {
    await tell(work, [state.table.gmId], gm, {tableId, actorId: userId});
  }
  if (membership.status === 'accepted') {
    await freeSeat(work, state, membership, byOwnChoice);
  }
  return updateMembership(work.db, id, {
    status: 'left',
    reason,
    endedAt: work.now,
  });
};

/** Leaves a seat, or withdraws a request. */
export const backOut = async (
  work: Work,
  state: TableState,
  membership: Membership,
  how = {byOwnChoice: true},
) =>
  isLive(membership)
    ? endMembership(
        work,
        state,
        membership,
        membership.status === 'accepted' ? 'left' : 'withdrawn',
        how,
      )
    : membership;
