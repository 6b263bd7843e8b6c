import type {SessionAction} from '@vairolar/core/api/tables/sessions';
import type {Context} from '../../context';
import {tableIdOf} from '../../db/find';
import type {Work} from '../../db/transaction';
import {refuseIf} from '../../rules/refusal';
import {whyNot} from '../../rules/tables/session-actions';
import {ALREADY_DONE} from '../../rules/tables/session-reasons';
import {
  sessionIn,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import {changeTable} from '../tables/change-table';

type Change<Result> = (
  work: Work,
  state: TableState,
  session: Session,
) => Promise<Result>;

export const changeSession = async <Result>(
  ctx: Context,
  sessionId: string,
  change: Change<Result>,
) =>
  changeTable(
    ctx,
    await tableIdOf(ctx.db, 'sessions', sessionId),
    (work, state) => change(work, state, sessionIn(state, sessionId)),
    [sessionId],
  );

type Act = {action: SessionAction; userId: string; sessionId: string};

/** Makes the change if the rules allow the action. Repeating an action changes nothing. */
export const actOnSession = (
  ctx: Context,
  {action, userId, sessionId}: Act,
  change: Change<unknown>,
) =>
  changeSession(ctx, sessionId, async (work, state, session) => {
    const verdict = whyNot(action, state, session, userId);
    if (verdict !== ALREADY_DONE) {
      refuseIf(verdict);
      await change(work, state, session);
    }
  });
