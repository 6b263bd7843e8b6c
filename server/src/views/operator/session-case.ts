import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {totalOf} from '../../rules/money/amounts';
import {caseVersion} from '../../rules/tables/case-version';
import {
  disputedPayments,
  hasOpenDispute,
} from '../../rules/tables/confirmation';
import {attendanceOf, heldPayments} from '../../rules/tables/table-state';
import {loadSession} from '../tables/sessions';
import {readActions} from './actions';

/** All that is known of one session, for whoever must decide where its money goes. */
export const readSessionCase = async (ctx: Context, sessionId: string) => {
  const {db} = ctx;
  const {state, session} = await loadSession(ctx, sessionId);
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
  const disputed = disputedPayments(session);
  return {
    title: state.table.title,
    table: state.table,
    gm: userWith(state.table.gmId),
    session,
    heldCents: totalOf(held),
    feeCents: held.reduce((cents, one) => cents + one.feeCents, 0),
    disputedCents: totalOf(disputed),
    hasOpenDispute: hasOpenDispute(session),
    version: caseVersion(session),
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
