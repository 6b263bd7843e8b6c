import type {Context} from '../../context';
import {deletionObstacles} from '../../db/deletion-obstacles';
import {transact, type Work} from '../../db/transaction';
import {lockWallet} from '../../money/payouts';
import {deletionBlocked} from '../../notices/deletion-blocked';
import {Refusal} from '../../rules/refusal';
import {eraseContact} from '../../steps/accounts/erase-contact';
import {eraseNotices, eraseTraces} from '../../steps/accounts/erase-traces';
import {keepSuspension} from '../../steps/accounts/lasting-suspension';
import {
  leaveAllTables,
  lockTablesOf,
} from '../../steps/accounts/leave-all-tables';
import {endAllTokens} from '../../steps/accounts/tokens';
import {queueLastPayout} from '../../steps/payouts/close-wallet';
import {closeTable} from '../../steps/tables/close-table';

/**
 * Takes the locks in the order that payments do. The tables' keep money from being
 * held meanwhile, and the user's holds back every new row that refers to them.
 */
const lockAccount = async (work: Work, userId: string) => {
  await lockTablesOf(work, userId);
  await lockWallet(work, userId);
  return work.db
    .selectFrom('users')
    .select(['timeZone', 'deletedAt'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
};

const eraseProfile = ({db, now}: Work, userId: string) =>
  db
    .updateTable('users')
    .set({
      displayName: null,
      cityId: null,
      level: null,
      systemIds: [],
      styleMask: 0,
      slotMask: 0,
      avatarId: null,
      isFounder: false,
      mutedTopics: [],
      deletedAt: now,
      eraseAt: now,
    })
    .where('id', '=', userId)
    .execute();

export const deleteAccount = (ctx: Context, userId: string) =>
  transact(ctx, async work => {
    const {timeZone, deletedAt} = await lockAccount(work, userId);
    if (deletedAt) {
      return;
    }
    const obstacles = await deletionObstacles(work.db, work.now, userId);
    if (obstacles[0]) {
      const {clearsAt} = obstacles[0];
      throw new Refusal(deletionBlocked(clearsAt, timeZone), {
        clearsAt,
        obstacles,
      });
    }
    await leaveAllTables(work, userId, closeTable);
    await queueLastPayout(work, userId);
    await endAllTokens(work, userId);
    await eraseProfile(work, userId);
    await eraseTraces(work, userId);
    await eraseNotices(work, userId);
    await keepSuspension(ctx, work, userId);
    await eraseContact(work, userId);
  });
