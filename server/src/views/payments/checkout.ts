import {subHours} from 'date-fns/subHours';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {notFound} from '../../db/find';
import {latestMembership} from '../../db/tables/seats';
import {loadTableState} from '../../db/tables/table-state';
import {unpaidSessions} from '../../rules/tables/dues';
import {SKIP_NOTICE_HOURS} from '../../rules/money/refunds';
import {PAYMENTS_UNAVAILABLE, reason} from '../../rules/refusal';
import {isLive} from '../../rules/tables/seats';
import {whyNot} from '../../rules/tables/session-actions';
import {NOTHING_TO_PAY} from '../../rules/tables/session-reasons';
import {
  sessionIn,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {shownOffsets} from '../../rules/zones';
import {partOf} from '../tables/sessions';
import {toPayment} from './payment';

const SEAT_LAPSED = reason(
  409,
  'seat_lapsed',
  'O pagamento não chegou no prazo e a vaga foi liberada. Se ainda houver lugar, é só pedir de novo.',
  'The payment did not come in time, so the seat was freed. If there is still room, just ask again.',
);

const NO_SEAT = reason(
  409,
  'no_seat',
  'Você não tem vaga nesta mesa, então não há o que pagar.',
  'You have no seat at this table, so there is nothing to pay.',
);

const ALL_PAID = reason(
  409,
  NOTHING_TO_PAY.code,
  'Você não tem nenhuma sessão a pagar nesta mesa.',
  'You have no session to pay for at this table.',
);

const whySeatless = (membership: Row<'memberships'>) =>
  (membership.reason === 'lapsed' && SEAT_LAPSED) ||
  (!isLive(membership) && NO_SEAT);

const billFor = (state: TableState, session: Session, viewer: Viewer) => {
  const lastRefundAt = subHours(session.startsAt, SKIP_NOTICE_HOURS);
  return {
    session: {
      ...session,
      ...shownOffsets(state.table, viewer, session.startsAt),
    },
    priceCents: state.table.priceCents,
    dueAt: partOf(state, viewer.id)(session)?.dueAt ?? null,
    refundableUntil: lastRefundAt > state.now ? lastRefundAt : null,
  };
};

const latestCharge = async (
  ctx: Context,
  membershipId: string,
  sessionId: string,
) => {
  const payment = await ctx.db
    .selectFrom('payments')
    .selectAll()
    .where('membershipId', '=', membershipId)
    .where('sessionId', '=', sessionId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return payment?.issued && !payment.heldAt
    ? toPayment(ctx, payment)
    : undefined;
};

export const readCheckout = async (
  ctx: Context,
  viewer: Viewer,
  language: Language,
  {tableId, sessionId}: {tableId: string; sessionId?: string},
) => {
  const {db, clock, payments} = ctx;
  const membership = await latestMembership(db, tableId, viewer.id);
  if (!membership) {
    throw notFound();
  }
  const asked = sessionId ? [sessionId] : [];
  const state = await loadTableState(db, clock.now(), tableId, asked);
  const session = sessionId
    ? sessionIn(state, sessionId)
    : unpaidSessions(state, viewer.id)[0];
  const known = {
    table: state.table,
    payment: session && (await latestCharge(ctx, membership.id, session.id)),
  };

  const verdict =
    whySeatless(membership) ||
    (session &&
      (whyNot('pay', state, session, viewer.id) ||
        (!payments && PAYMENTS_UNAVAILABLE)));
  if (session && !verdict) {
    return {...known, bill: billFor(state, session, viewer)};
  }
  const why = verdict || ALL_PAID;
  return {...known, obstacle: {code: why.code, message: why[language]}};
};
