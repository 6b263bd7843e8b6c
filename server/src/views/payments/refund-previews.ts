import type {Scope} from '@vairolar/core/api/tables/sessions';
import type {Context} from '../../context';
import {membershipById} from '../../db/find';
import {loadTableState} from '../../db/tables/table-state';
import {
  graceAfterSkip,
  previewOf,
  sessionsInScope,
  whenCancelled,
  whenPlayerBacksOut,
  whenSeatEnds,
} from '../../rules/money/refunds';
import {NOT_FOUND, NOT_THE_GM, refuseIf} from '../../rules/refusal';
import {whyNot} from '../../rules/tables/session-actions';
import {memberOf, sessionsToCome} from '../../rules/tables/table-state';
import {loadSession} from '../tables/sessions';

export const previewSessionRefund = async (
  ctx: Context,
  userId: string,
  sessionId: string,
  scope: Scope,
) => {
  const {state, session} = await loadSession(ctx, sessionId);
  const member = memberOf(state, userId);
  refuseIf(whyNot(member ? 'skip' : 'cancel', state, session, userId));
  if (!member) {
    return previewOf(whenCancelled(sessionsInScope(state, session, scope)));
  }
  const plan = whenPlayerBacksOut(state, [session], userId);
  return {
    ...previewOf(plan),
    seatLapsesAt: graceAfterSkip(state, member, plan),
  };
};

export const previewUnseating = async (
  {db, clock}: Context,
  userId: string,
  membershipId: string,
) => {
  const membership = await membershipById(db, membershipId);
  const state = await loadTableState(db, clock.now(), membership.tableId);
  const isOwn = membership.userId === userId;
  refuseIf(!isOwn && state.table.gmId !== userId && NOT_FOUND);
  return previewOf(whenSeatEnds(state, membership.userId, isOwn));
};

export const previewClosing = async (
  {db, clock}: Context,
  userId: string,
  tableId: string,
) => {
  const state = await loadTableState(db, clock.now(), tableId);
  refuseIf(state.table.gmId !== userId && NOT_THE_GM);
  return previewOf(whenCancelled(sessionsToCome(state)));
};
