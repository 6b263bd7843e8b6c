import {isDeepStrictEqual} from 'node:util';
import {tableSlotMask, UTC_OFFSETS} from '@vairolar/core/rules/slots';
import type {TableStatus} from '../../db/schema';
import type {Work} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {
  openSeats,
  openSessions,
  sessionsToCome,
  type TableState,
} from '../../rules/tables/table-state';
import {utcOffsetAt} from '../../rules/zones';

const statusOf = (state: TableState): TableStatus => {
  if (state.table.closedAt) {
    return 'closed';
  }
  return openSeats(state) > 0 ? 'open' : 'full';
};

/** Stores what searches and the scheduler need to know of a table without loading it. */
export const saveDerived = async (
  work: Work,
  state: TableState,
  wakeAt: Date | null,
) => {
  const {table, now} = state;
  const toCome = sessionsToCome(state);
  const status = statusOf(state);
  const nextSessionAt = toCome[0]?.startsAt ?? null;
  const headSessionId = openSessions(state)[0]?.id ?? null;
  // With no head, `headSince` is when the last session ended, and null if it was cancelled.
  const newHeadSince = headSessionId ? now : null;
  const ownOffset = utcOffsetAt(table.timeZone, nextSessionAt ?? now);
  const listed =
    status === 'open' &&
    toCome.length > 0 &&
    !table.unlisted &&
    !table.gmSuspendedAt;
  const derived = {
    status,
    seatsTaken: state.members.length,
    listed,
    slotMasks: UTC_OFFSETS.map(offset =>
      tableSlotMask(toCome, table.format === 'online' ? offset : ownOffset),
    ),
    nextSessionAt,
    headSessionId,
    headSince:
      headSessionId === table.headSessionId ? table.headSince : newHeadSince,
    announceAt: listed && !table.listed ? now : table.announceAt,
    wakeAt,
  };
  const saved = {...table, ...derived};
  if (isDeepStrictEqual(table, saved)) {
    return table;
  }
  await work.db
    .updateTable('gameTables')
    .set(derived)
    .where('id', '=', table.id)
    .execute();
  if (table.nextSessionAt && !nextSessionAt && status !== 'closed') {
    await tell(work, [table.gmId], 'out_of_sessions', {tableId: table.id});
  }
  return saved;
};
