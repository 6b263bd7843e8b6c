import type {TableAction} from '@vairolar/core/api/tables/tables';
import type {Context} from '../../context';
import {areEstranged} from '../../db/trust/blocks';
import type {Db} from '../../db/connection';
import {notFound} from '../../db/find';
import {latestMembership, waitlistPosition} from '../../db/tables/seats';
import {loadTableState} from '../../db/tables/table-state';
import {
  isInGroup,
  isLive,
  whyNotRequest,
  whyNotWait,
} from '../../rules/tables/seats';
import type {Viewer} from '../../rules/accounts/viewer';
import {readProfile} from '../accounts/people';
import {readCards} from './cards';
import {nextPaymentOf, sessionsAsSeenBy} from './sessions';
import {toWhereabouts} from './whereabouts';

const SETTLED_SESSIONS_SHOWN = 30;

const latestSettledIds = async (db: Db, tableId: string) => {
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('tableId', '=', tableId)
    .where('settledAt', 'is not', null)
    .orderBy('settledAt', 'desc')
    .orderBy('startsAt')
    .limit(SETTLED_SESSIONS_SHOWN)
    .execute();
  return sessions.map(session => session.id);
};

export const readTable = async (
  ctx: Context,
  viewer: Viewer,
  tableId: string,
) => {
  const {db, clock} = ctx;
  const [card] = await readCards(ctx, viewer, [tableId]);
  if (!card || (await areEstranged(db, viewer.id, card.gmId))) {
    throw notFound();
  }
  const [state, gm, membership, position] = await Promise.all([
    latestSettledIds(db, tableId).then(ids =>
      loadTableState(db, clock.now(), tableId, ids),
    ),
    db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', card.gmId)
      .executeTakeFirstOrThrow(),
    latestMembership(db, tableId, viewer.id),
    waitlistPosition(db, tableId, viewer.id),
  ]);
  const inGroup = isInGroup(state, viewer.id);
  const secrets =
    inGroup &&
    (await db
      .selectFrom('tableSecrets')
      .selectAll()
      .where('tableId', '=', tableId)
      .executeTakeFirst());

  const sessions = state.sessions.map(sessionsAsSeenBy(state, viewer));
  const nextPayment = nextPaymentOf(sessions);
  const isGm = card.gmId === viewer.id;
  const offered: Record<TableAction, unknown> = {
    request: !isLive(membership) && !whyNotRequest(state, viewer.id),
    withdraw: membership?.status === 'requested',
    pay: nextPayment,
    leave: membership?.status === 'accepted',
    chat: inGroup,
    join_waitlist:
      !position && !isLive(membership) && !whyNotWait(state, viewer.id),
    leave_waitlist: position,
    manage: isGm,
    edit: isGm && !state.table.closedAt,
  };
  return {
    ...card,
    description: state.table.description,
    ...(secrets && toWhereabouts(card, secrets)),
    gm: await readProfile(ctx, gm),
    sessions,
    membership: membership ?? null,
    waitlistPosition: position || null,
    nextPayment,
    actions: (Object.keys(offered) as TableAction[]).filter(
      action => offered[action],
    ),
  };
};
