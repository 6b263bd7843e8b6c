import {latestMembership} from '../../db/tables/seats';
import type {Work} from '../../db/transaction';
import type {TableState} from '../../rules/tables/table-state';
import {backOut} from '../seats/end-membership';
import {withTable} from '../tables/change-table';

/** Every table that a user runs, sits at, has asked to join or waits for, in the order of locking. */
const tablesInvolving = ({db}: Work, userId: string) =>
  db
    .selectFrom('gameTables')
    .select('id')
    .where(
      'id',
      'in',
      db
        .selectFrom('gameTables')
        .select('id as tableId')
        .where('gmId', '=', userId)
        .where('closedAt', 'is', null)
        .union(
          db
            .selectFrom('memberships')
            .select('tableId')
            .where('userId', '=', userId)
            .where('status', 'in', ['requested', 'accepted']),
        )
        .union(
          db
            .selectFrom('waitlist')
            .select('tableId')
            .where('userId', '=', userId),
        ),
    )
    .orderBy('id');

export const lockTablesOf = (work: Work, userId: string) =>
  tablesInvolving(work, userId).forNoKeyUpdate().execute();

/** There may be hundreds, and ending them makes nothing due. An offer is left, since it passes to the next in line. */
const endRequestsAndWaits = async ({db, now}: Work, userId: string) => {
  await db.deleteFrom('waitlist').where('userId', '=', userId).execute();
  await db
    .updateTable('memberships')
    .set({status: 'left', reason: 'withdrawn', endedAt: now})
    .where('userId', '=', userId)
    .where('status', '=', 'requested')
    .where('fromWaitlist', '=', false)
    .execute();
};

/** Ends a user's seats, requests and waits. `atOwnTable` says what becomes of the tables they run. */
export const leaveAllTables = async (
  work: Work,
  userId: string,
  atOwnTable: (work: Work, state: TableState) => Promise<void>,
) => {
  // Even if the caller has: a request may have come in before it locked the user.
  await lockTablesOf(work, userId);
  await endRequestsAndWaits(work, userId);
  for (const {id} of await tablesInvolving(work, userId).execute()) {
    await withTable(work, id, async (_, state) => {
      if (state.table.gmId === userId) {
        return atOwnTable(work, state);
      }
      const membership = await latestMembership(work.db, id, userId);
      if (membership) {
        await backOut(work, state, membership, {byOwnChoice: false});
      }
    });
  }
};
