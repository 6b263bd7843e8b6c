import type {Work} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {graceFrom} from '../../rules/tables/dues';
import {Refusal} from '../../rules/refusal';
import {playerIds, sessionsToCome} from '../../rules/tables/table-state';
import {leaveAllTables} from '../accounts/leave-all-tables';
import {endAllTokens} from '../accounts/tokens';
import {lockTable, withTable} from '../tables/change-table';
import {refuseIfParty} from './impartiality';
import {logAction, type Warrant} from './log-action';
import {CASE_CHANGED} from './stale-reasons';

// Nobody could pay while the GM was suspended, so each player gets a day before any lapse.
const renewGrace = async (work: Work, tableId: string) => {
  await lockTable(work, tableId);
  await work.db
    .updateTable('memberships')
    .set(eb => ({
      graceUntil: graceFrom(work.now),
      securedAt: eb
        .case()
        .when('securedAt', 'is', null)
        .then(eb.ref('securedAt'))
        .else(work.now)
        .end(),
    }))
    .where('tableId', '=', tableId)
    .where('status', '=', 'accepted')
    .execute();
};

// Entering a table is what lists or unlists it.
const visitOwnTables = async (
  work: Work,
  gmId: string,
  news: 'gm_suspended' | 'gm_reinstated',
) => {
  const tables = await work.db
    .selectFrom('gameTables')
    .select('id as tableId')
    .where('gmId', '=', gmId)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .execute();
  for (const {tableId} of tables) {
    if (news === 'gm_reinstated') {
      await renewGrace(work, tableId);
    }
    await withTable(work, tableId, async (_, state) => {
      if (sessionsToCome(state).length > 0) {
        await tell(work, playerIds(state), news, {tableId});
      }
    });
  }
};

/** Payouts need no step here: they wait for as long as `suspendedAt` is set. */
export const setSuspended = async (
  work: Work,
  warrant: Warrant,
  userId: string,
  suspends: boolean,
) => {
  await refuseIfParty(work, warrant, [userId]);
  await work.db
    .updateTable('users')
    .set({suspendedAt: suspends ? work.now : null})
    .where('id', '=', userId)
    .where('suspendedAt', suspends ? 'is' : 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal(CASE_CHANGED));
  if (suspends) {
    await endAllTokens(work, userId);
    await leaveAllTables(work, userId, async () => {});
  }
  const change = suspends ? 'suspended' : 'reinstated';
  await visitOwnTables(work, userId, `gm_${change}`);
  await tell(work, [userId], `account_${change}`);
  await logAction(work, warrant, suspends ? 'suspend' : 'reinstate', {userId});
};
