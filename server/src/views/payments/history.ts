import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import type {Db, Row} from '../../db/connection';
import {loadTableStates} from '../../db/tables/table-state';
import {whyNot} from '../../rules/tables/session-actions';
import {heldPaymentOf} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {shownOffsets} from '../../rules/zones';
import {PAGE_SIZE, pageOf} from '../page';
import {toPayment} from './payment';

type Payment = Row<'payments'>;

// A stuck refund is the operator's to chase; to the payer it is still under way.
const refundsOf = async (db: Db, payments: Payment[]) => {
  const refunds = await db
    .selectFrom('refunds')
    .selectAll()
    .where('paymentId', '=', anyOf(payments.map(({id}) => id)))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return refunds.map(refund => ({
    ...refund,
    status: refund.status === 'done' ? refund.status : ('under_way' as const),
  }));
};

const disputableIds = async (
  {db, clock}: Context,
  userId: string,
  payments: Payment[],
) => {
  const held = payments.filter(({status}) => status === 'held');
  const states = await loadTableStates(
    db,
    clock.now(),
    held.map(({tableId}) => tableId),
    held.map(({sessionId}) => sessionId),
  );
  return states.flatMap(state =>
    state.sessions
      .filter(session => !whyNot('dispute', state, session, userId))
      .map(session => heldPaymentOf(session, userId)?.id),
  );
};

/** Reads only the payer's own rows, so it outlives a seat, a table or a block. */
export const readPaymentHistory = async (
  ctx: Context,
  viewer: Viewer,
  after?: number,
) => {
  const rows = await ctx.db
    .selectFrom('payments as p')
    .innerJoin('gameTables as t', 't.id', 'p.tableId')
    .innerJoin('sessions as s', 's.id', 'p.sessionId')
    .leftJoin('disputes as d', 'd.paymentId', 'p.id')
    .selectAll('p')
    .select(['t.title', 't.systemId', 't.format', 't.timeZone', 's.startsAt'])
    .select('d.status as disputeStatus')
    .where('p.userId', '=', viewer.id)
    .where('p.number', '<', after ?? Number.MAX_SAFE_INTEGER)
    .where('p.status', '<>', 'failed')
    .where(eb => eb('p.status', '<>', 'pending').or('p.issued', '=', true))
    .orderBy('p.number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const {items, next} = pageOf(rows, row => row.number);
  const [refunds, disputable] = await Promise.all([
    refundsOf(ctx.db, items),
    disputableIds(ctx, viewer.id, items),
  ]);

  return {
    next,
    items: items.map(row => ({
      ...toPayment(ctx, row),
      table: row,
      session: {
        id: row.sessionId,
        startsAt: row.startsAt,
        ...shownOffsets(row, viewer, row.startsAt),
      },
      refunds: refunds.filter(refund => refund.paymentId === row.id),
      disputeStatus: row.disputeStatus,
      actions: [
        ...(row.status === 'pending' ? (['pay'] as const) : []),
        ...(disputable.includes(row.id) ? (['dispute'] as const) : []),
      ],
    })),
  };
};
