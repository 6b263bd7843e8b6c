import type {NoticeScreen} from '@vairolar/core/api/messages/notices';
import {anyOf} from '../../db/any-of';
import type {Db} from '../../db/connection';
import {latestMembership, stopWaiting} from '../../db/tables/seats';
import {tablesRunBy} from '../../db/tables/tables-of';
import type {Work} from '../../db/transaction';
import {KINDS} from '../../notices/kinds/kinds';
import {backOut, endMembership} from '../seats/end-membership';
import {withTable} from '../tables/change-table';

const TABLE_SCREENS: NoticeScreen[] = ['table', 'checkout', 'questions'];

/** A GM's tables at which a player has a seat, a request or a place in line. */
const tiesOf = (db: Db, userId: string, gmId: string) =>
  db
    .selectFrom('memberships')
    .select(['tableId', 'userId'])
    .where('userId', '=', userId)
    .where('tableId', 'in', tablesRunBy(db, gmId))
    .where('status', 'in', ['requested', 'accepted'])
    .union(
      db
        .selectFrom('waitlist')
        .select(['tableId', 'userId'])
        .where('userId', '=', userId)
        .where('tableId', 'in', tablesRunBy(db, gmId)),
    );

/** Those that would open a table which the player can no longer see. Word of a payment stays. */
const dropNotices = (db: Db, userId: string, gmId: string) => {
  const kinds = Object.entries(KINDS)
    .filter(([, {screen}]) => TABLE_SCREENS.includes(screen))
    .map(([kind]) => kind);
  return db
    .deleteFrom('notices')
    .where('userId', '=', userId)
    .where('tableId', 'in', tablesRunBy(db, gmId))
    .where('kind', '=', anyOf(kinds))
    .where('paymentId', 'is', null)
    .execute();
};

/** Ends what either has at the other's tables, just as leaving or removing would. */
export const separate = async (
  work: Work,
  blockerId: string,
  blockedId: string,
) => {
  const {db} = work;
  // With all their tables locked, a racing request is either found below or sees the block.
  await tablesRunBy(db, blockerId, blockedId)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const ties = await tiesOf(db, blockerId, blockedId)
    .union(tiesOf(db, blockedId, blockerId))
    .orderBy('tableId')
    .execute();

  for (const {tableId, userId} of ties) {
    await withTable(work, tableId, async (_, state) => {
      await stopWaiting(db, tableId, userId);
      const membership = await latestMembership(db, tableId, userId);
      if (membership?.status === 'accepted' && userId === blockedId) {
        await endMembership(work, state, membership, 'removed');
      } else if (membership) {
        await backOut(work, state, membership);
      }
    });
  }
  await dropNotices(db, blockerId, blockedId);
  await dropNotices(db, blockedId, blockerId);
};
