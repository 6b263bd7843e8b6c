import {batchesOf} from '../../db/batches';
import type {Work} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {sessionsToCome, type TableState} from '../../rules/tables/table-state';
import {endMembership} from '../seats/end-membership';
import {cancelSessions} from '../sessions/cancel-sessions';

/** Cancels and refunds every session to come, and ends every seat, request and wait. */
export const closeTable = async (work: Work, state: TableState) => {
  const {db, now} = work;
  const tableId = state.table.id;
  if (state.table.closedAt) {
    return;
  }
  await db
    .updateTable('gameTables')
    .set({closedAt: now})
    .where('id', '=', tableId)
    .execute();
  const toCome = sessionsToCome(state);
  await cancelSessions(work, toCome, 'closed');

  const rest = {
    ...state,
    sessions: state.sessions.filter(session => !toCome.includes(session)),
  };
  for (const member of state.members) {
    await endMembership(work, rest, member, 'closed');
  }
  const asking = await db
    .updateTable('memberships')
    .set({status: 'left', reason: 'closed', endedAt: now})
    .where('tableId', '=', tableId)
    .where('status', '=', 'requested')
    .returning('userId')
    .execute();
  const waiting = await db
    .deleteFrom('waitlist')
    .where('tableId', '=', tableId)
    .returning('userId')
    .execute();
  const userIds = [...asking, ...waiting].map(row => row.userId);
  for (const batch of batchesOf(userIds)) {
    await tell(work, batch, 'table_closed', {tableId});
  }
};
