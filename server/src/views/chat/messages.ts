import {MAX_UNREAD} from '@vairolar/core/api/messages/chat';
import type {Context} from '../../context';
import {blockedBy} from '../../db/trust/blocks';
import {enterChat, lastNumberAt} from '../../db/tables/chat';
import type {Db, Row} from '../../db/connection';
import {tablesOf} from '../../db/tables/tables-of';
import {toPerson} from '../accounts/people';
import {pageOf} from '../page';

const MESSAGES_IN_A_PAGE = 50;

type Author = Pick<Row<'users'>, 'displayName' | 'avatarId' | 'isFounder'>;

export const toMessage = (
  ctx: Context,
  row: Row<'messages'>,
  author: Author,
) => ({
  ...row,
  author: toPerson(ctx, {...author, id: row.userId}),
});

const messagesSeenBy = (db: Db, readerId: string) =>
  db
    .selectFrom('messages as m')
    .where('m.removedAt', 'is', null)
    .where('m.userId', 'not in', blockedBy(db, readerId));

const readBlockedIds = async (
  db: Db,
  readerId: string,
  tableId: string,
  gmId: string,
) => {
  const everSeated = db
    .selectFrom('memberships')
    .select('userId')
    .where('tableId', '=', tableId)
    .where('acceptedAt', 'is not', null);
  const rows = await blockedBy(db, readerId)
    .where(eb => eb('blockedId', '=', gmId).or('blockedId', 'in', everSeated))
    .orderBy('blockedId')
    .execute();
  return rows.map(row => row.blockedId);
};

export const readMessages = async (
  ctx: Context,
  readerId: string,
  tableId: string,
  {after = Infinity, since = 0}: {after?: number; since?: number},
) => {
  const {db} = ctx;
  const table = await enterChat(db, tableId, readerId);
  const {lastNumber} = await lastNumberAt(
    db,
    tableId,
  ).executeTakeFirstOrThrow();
  const rows = await messagesSeenBy(db, readerId)
    .innerJoin('users as u', 'u.id', 'm.userId')
    .selectAll('m')
    .select(['u.displayName', 'u.avatarId', 'u.isFounder'])
    .where('m.tableId', '=', tableId)
    .where('m.number', '<', Math.min(after, lastNumber + 1))
    .where('m.number', '>', since)
    .orderBy('m.number', 'desc')
    .limit(MESSAGES_IN_A_PAGE + 1)
    .execute();
  const {items, next} = pageOf(rows, row => row.number, MESSAGES_IN_A_PAGE);
  return {
    items: items.map(row => toMessage(ctx, row, row)),
    next,
    lastNumber,
    table,
    blockedIds: await readBlockedIds(db, readerId, tableId, table.gmId),
  };
};

export const readChats = async ({db}: Context, readerId: string) => {
  const items = await db
    .selectFrom(tablesOf(db, readerId).as('mine'))
    .leftJoin('readMarks as mark', join =>
      join
        .onRef('mark.tableId', '=', 'mine.tableId')
        .on('mark.userId', '=', readerId),
    )
    .select(eb => {
      const tableId = eb.ref('mine.tableId');
      const unread = messagesSeenBy(db, readerId)
        .select('m.number')
        .where('m.tableId', '=', tableId)
        .where('m.number', '>', eb.fn.coalesce('mark.number', eb.lit(0)))
        .where('m.userId', '<>', readerId)
        .orderBy('m.number', 'desc')
        .limit(MAX_UNREAD);
      return [
        'mine.tableId',
        lastNumberAt(db, tableId).$asScalar().$notNull().as('lastNumber'),
        db
          .selectFrom(unread.as('unread'))
          .select(eb.fn.countAll<number>().as('count'))
          .$asScalar()
          .$notNull()
          .as('unread'),
      ];
    })
    .execute();
  return {items, next: null};
};
