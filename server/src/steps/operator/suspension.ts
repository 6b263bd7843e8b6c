import {tablesRunBy} from '../../db/tables/tables-of';
import type {Work} from '../../db/transaction';
import {lockWallet} from '../../money/payouts';
import {tell} from '../../notices/tell';
import {graceFrom} from '../../rules/tables/dues';
import {Refusal} from '../../rules/refusal';
import {
  playerIds,
  sessionsToCome,
  type TableState,
} from '../../rules/tables/table-state';
import {leaveAllTables} from '../accounts/leave-all-tables';
import {endAllTokens} from '../accounts/tokens';
import {delayPayouts} from '../payouts/change-wallet';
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

const tellPlayers =
  (news: 'gm_suspended' | 'gm_reinstated') =>
  async (work: Work, state: TableState) => {
    if (sessionsToCome(state).length > 0) {
      await tell(work, playerIds(state), news, {tableId: state.table.id});
    }
  };

const resumeTables = async (work: Work, gmId: string) => {
  const tables = await tablesRunBy(work.db, gmId)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .execute();
  for (const {id} of tables) {
    await renewGrace(work, id);
    await withTable(work, id, tellPlayers('gm_reinstated'));
  }
};

// A GM who could not sign in to undo a change of destination gets their day again.
const renewPayoutDelay = async (
  work: Work,
  gmId: string,
  suspendedAt: Date,
) => {
  const wallet = await lockWallet(work, gmId);
  if (
    wallet.payoutMethod &&
    wallet.delayedUntil &&
    wallet.delayedUntil > suspendedAt
  ) {
    await delayPayouts(work, wallet);
  }
};

/** Entering a GM's tables is what lists or unlists them. Payouts wait for as long as `suspendedAt` is set. */
export const setSuspended = async (
  work: Work,
  warrant: Warrant,
  userId: string,
  suspends: boolean,
) => {
  await refuseIfParty(work, warrant, [userId]);
  const {suspendedAt} = await work.db
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .where('suspendedAt', suspends ? 'is' : 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal(CASE_CHANGED));
  await work.db
    .updateTable('users')
    .set({suspendedAt: suspends ? work.now : null})
    .where('id', '=', userId)
    .execute();
  if (suspendedAt) {
    await resumeTables(work, userId);
    await renewPayoutDelay(work, userId, suspendedAt);
  } else {
    await endAllTokens(work, userId);
    await leaveAllTables(work, userId, tellPlayers('gm_suspended'));
  }
  await tell(
    work,
    [userId],
    suspends ? 'account_suspended' : 'account_reinstated',
  );
  await logAction(work, warrant, suspends ? 'suspend' : 'reinstate', {userId});
};
