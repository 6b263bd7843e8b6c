import type {Context} from '../../context';
import {estrangedFrom} from '../../db/trust/blocks';
import {PAGE_SIZE, pageOf} from '../page';

const MAX_WAITLISTS_SHOWN = 100;

export const readWaitlists = async ({db}: Context, userId: string) => {
  const rows = await db
    .selectFrom('waitlist as mine')
    .innerJoin('gameTables as t', 't.id', 'mine.tableId')
    .select(eb => [
      't.id',
      't.title',
      't.systemId',
      eb
        .selectFrom('waitlist as ahead')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('ahead.tableId', '=', 'mine.tableId')
        .whereRef('ahead.number', '<=', 'mine.number')
        .$asScalar()
        .$notNull()
        .as('position'),
    ])
    .where('mine.userId', '=', userId)
    .where('t.gmId', 'not in', estrangedFrom(db, userId))
    .orderBy('mine.number', 'desc')
    .limit(MAX_WAITLISTS_SHOWN)
    .execute();
  return rows.map(({position, ...table}) => ({table, position}));
};

export const readOwnRequests = async (
  {db}: Context,
  userId: string,
  after = Number.MAX_SAFE_INTEGER,
) => {
  const rows = await db
    .selectFrom('memberships as m')
    .innerJoin('gameTables as t', 't.id', 'm.tableId')
    .select(['m.id', 'm.number', 'm.createdAt', 'm.tableId'])
    .select(['t.title', 't.systemId'])
    .where('m.userId', '=', userId)
    .where('m.status', '=', 'requested')
    .where('m.number', '<', after)
    .where('t.gmId', 'not in', estrangedFrom(db, userId))
    .orderBy('m.number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(
    rows.map(row => ({...row, table: {...row, id: row.tableId}})),
    row => row.number,
  );
};
