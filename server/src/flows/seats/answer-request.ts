import {updateMembership} from '../../db/tables/seats';
import {tableRoom, userRoom} from '../../notices/rooms';
import {tell} from '../../notices/tell';
import {graceFrom} from '../../rules/tables/dues';
import {refuseIf} from '../../rules/refusal';
import {NOT_A_REQUEST, TABLE_FULL} from '../../rules/tables/seats';
import {
  attendanceOf,
  hasPaidAhead,
  openSeats,
  openSessions,
  sessionsToCome,
} from '../../rules/tables/table-state';
import {membershipFlow} from '../../steps/seats/membership-flow';
import {setAttendance} from '../../steps/sessions/update-session';

export const acceptRequest = membershipFlow(
  'gm',
  async (work, state, request) => {
    if (request.status === 'accepted') {
      return request;
    }
    refuseIf(
      (request.status !== 'requested' && NOT_A_REQUEST) ||
        (openSeats(state) === 0 && TABLE_FULL),
    );

    const {db, now} = work;
    const {id, userId, tableId} = request;
    const {priceCents} = state.table;
    const graceUntil = graceFrom(now);
    // Someone who left too late for a refund, and came back, has paid already.
    const securedAt = hasPaidAhead(state, userId) ? now : null;
    // The skips of an earlier seat would hide what this one has to pay.
    for (const session of sessionsToCome(state)) {
      if (attendanceOf(session, userId)?.skippedAt) {
        await setAttendance(work, session, userId, {skippedAt: null});
      }
    }
    // With the last seat gone, an unanswered offer must not hold up the waiting list's next turn.
    if (openSeats(state) === 1) {
      await db
        .updateTable('memberships')
        .set({fromWaitlist: false})
        .where('tableId', '=', tableId)
        .where('status', '=', 'requested')
        .where('id', '<>', id)
        .execute();
    }
    const mustPay =
      priceCents > 0 && !securedAt && openSessions(state).length > 0;
    await tell(work, [userId], 'request_accepted', {
      tableId,
      amountCents: priceCents,
      dueAt: mustPay ? graceUntil : null,
    });
    work.afterCommit(({io}) =>
      io.in(userRoom(userId)).socketsJoin(tableRoom(tableId)),
    );
    return updateMembership(db, id, {
      status: 'accepted',
      acceptedAt: now,
      graceUntil,
      securedAt,
    });
  },
);

export const declineRequest = membershipFlow('gm', async (work, _, request) => {
  if (request.status === 'declined') {
    return request;
  }
  refuseIf(request.status !== 'requested' && NOT_A_REQUEST);
  await tell(work, [request.userId], 'request_declined', {
    tableId: request.tableId,
  });
  return updateMembership(work.db, request.id, {
    status: 'declined',
    endedAt: work.now,
  });
});
