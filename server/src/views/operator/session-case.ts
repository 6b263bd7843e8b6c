import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {tableIdOf} from '../../db/find';
import {loadTableState} from '../../db/tables/table-state';
import {
  attendanceOf,
  heldPayments,
  sessionIn,
} from '../../rules/tables/table-state';
import {readActions} from './actions';

const sumOf = (amounts: number[]) => amounts.reduce((sum, one) => sum + one, 0);

/** All that is known of one session, for whoever must decide where its money goes. */
export const readSessionCase = async (ctx: Context, sessionId: string) => {
  const {db, clock} = ctx;
  const tableId = await tableIdOf(db, 'sessions', sessionId);
  const state = await loadTableState(db, clock.now(), tableId, [sessionId]);
  const session = sessionIn(state, sessionId);
  const {payments, attendance} = session;
  const playerIds = [
    ...new Set([...payments, ...attendance].map(row => row.userId)),
  ];
  const [users, disputes, changes, actions] = await Promise.all([
    db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where('id', '=', anyOf([state.table.gmId, ...playerIds]))
      .execute(),
    db
      .selectFrom('disputes')
      .selectAll()
      .where('paymentId', '=', anyOf(payments.map(({id}) => id)))
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('sessionChanges')
      .selectAll()
      .where('sessionId', '=', sessionId)
      .orderBy('id')
      .execute(),
    readActions(ctx, {about: ['sessionId', sessionId]}),
  ]);

  const userWith = (userId: string) => users.find(({id}) => id === userId);
  const held = heldPayments(session);
  const disputed = payments.filter(one => one.disputeStatus === 'open');
  return {
    title: state.table.title,
    table: state.table,
    gm: userWith(state.table.gmId),
    session,
    heldCents: sumOf(held.map(one => one.amountCents)),
    feeCents: sumOf(held.map(one => one.feeCents)),
    disputedCents: sumOf(disputed.map(one => one.amountCents)),
    disputedIds: disputed.map(({id}) => id),
    players: playerIds.map(id => ({
      ...userWith(id),
      attendance: attendanceOf(session, id),
      payments: payments.filter(({userId, heldAt}) => userId === id && heldAt),
    })),
    disputes: disputes.map(dispute => ({
      ...dispute,
      payer: userWith(dispute.openedBy),
      payment: payments.find(({id}) => id === dispute.paymentId),
    })),
    changes,
    actions,
  };
};
