import {sql, type InferResult} from 'kysely';
import type {Context} from '../../context';
import {estrangedFrom} from '../../db/trust/blocks';
import type {Db} from '../../db/connection';
import {loadTableStates} from '../../db/tables/table-state';
import {sessionIn} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {pageOf} from '../page';
import {sessionsAsSeenBy} from '../tables/sessions';

const PAST_PAGE_SIZE = 10;
const MAX_UNSETTLED = 100;

/** Someone who skipped too late for a refund was not there, yet has money in the session. */
const partsOf = (db: Db, userId: string) =>
  db
    .selectFrom('attendance')
    .select('sessionId')
    .where('userId', '=', userId)
    .where(eb => eb('expected', '=', true).or('mark', '=', 'present'))
    .union(
      db
        .selectFrom('payments as p')
        .leftJoin('disputes as d', 'd.paymentId', 'p.id')
        .select('p.sessionId')
        .where('p.userId', '=', userId)
        .where(eb =>
          eb('p.status', 'in', ['held', 'released']).or('d.id', 'is not', null),
        ),
    );

const pastRows = (db: Db, userId: string) => {
  const tableOpens = sql<boolean>`t.gm_id not in ${estrangedFrom(db, userId)}`;
  return db
    .selectFrom(partsOf(db, userId).as('part'))
    .innerJoin('sessions as s', 's.id', 'part.sessionId')
    .innerJoin('gameTables as t', 't.id', 's.tableId')
    .leftJoin('payments as held', join =>
      join
        .onRef('held.sessionId', '=', 's.id')
        .on('held.userId', '=', userId)
        .on('held.status', '=', 'held'),
    )
    .select(['s.id', 's.tableId', tableOpens.as('tableOpens')])
    .where('s.status', '<>', 'scheduled')
    .where(eb => eb('held.id', 'is not', null).or(tableOpens))
    .orderBy('s.startsAt', 'desc')
    .orderBy('s.id', 'desc');
};

const toPastSessions = async (
  {db, clock}: Context,
  viewer: Viewer,
  rows: InferResult<ReturnType<typeof pastRows>>,
) => {
  if (rows.length === 0) {
    return [];
  }
  const states = await loadTableStates(
    db,
    clock.now(),
    rows.map(row => row.tableId),
    rows.map(row => row.id),
  );
  return rows.flatMap(({id, tableId, tableOpens}) => {
    const state = states.find(({table}) => table.id === tableId);
    if (!state) {
      return [];
    }
    const session = sessionsAsSeenBy(state, viewer)(sessionIn(state, id));
    const payment = session.payments.findLast(
      ({userId}) => userId === viewer.id,
    );
    return {
      ...session,
      table: state.table,
      tableOpens,
      payment: payment
        ? {...payment, refunded: payment.status === 'refunded'}
        : null,
    };
  });
};

export const readSessionsToConfirm = async (ctx: Context, viewer: Viewer) => {
  const rows = await pastRows(ctx.db, viewer.id)
    .where('s.settledAt', 'is', null)
    .limit(MAX_UNSETTLED)
    .execute();
  const sessions = await toPastSessions(ctx, viewer, rows);
  return sessions.filter(({actions}) => actions.includes('confirm'));
};

export const readPastSessions = async (
  ctx: Context,
  viewer: Viewer,
  after?: string,
) => {
  const rows = await pastRows(ctx.db, viewer.id)
    .$if(after !== undefined, query =>
      query.where(
        sql<boolean>`(s.starts_at, s.id) < (select starts_at, id from sessions where id = ${after})`,
      ),
    )
    .limit(PAST_PAGE_SIZE + 1)
    .execute();
  const {items, next} = pageOf(rows, row => row.id, PAST_PAGE_SIZE);
  return {items: await toPastSessions(ctx, viewer, items), next};
};
