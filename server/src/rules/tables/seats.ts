import {reason, type Verdict} from '../refusal';
import {
  memberOf,
  openSeats,
  openSessions,
  type TableState,
} from './table-state';

export const TABLE_CLOSED = reason(
  409,
  'table_closed',
  'Esta mesa foi encerrada.',
  'This table is closed.',
);

export const TABLE_FULL = reason(
  409,
  'table_full',
  'Esta mesa está lotada.',
  'This table is full.',
);

export const NOT_A_REQUEST = reason(
  409,
  'not_a_request',
  'Este pedido não está mais pendente.',
  'This request is no longer pending.',
);

export const ALREADY_AT_TABLE = reason(
  409,
  'already_at_table',
  'Você já tem vaga ou pedido nesta mesa.',
  'You already have a seat or a request at this table.',
);

const OWN_TABLE = reason(
  409,
  'own_table',
  'Você mestra esta mesa, então não ocupa vaga nela.',
  'You run this table, so you take no seat at it.',
);

const NO_SESSIONS = reason(
  409,
  'no_sessions',
  'Esta mesa não tem sessões marcadas no momento.',
  'This table has no sessions scheduled at the moment.',
);

const HAS_SEATS = reason(
  409,
  'table_has_seats',
  'Esta mesa tem vaga: é só pedir.',
  'This table has an open seat: just ask for it.',
);

const whyNotJoin = (state: TableState, userId: string): Verdict =>
  (state.table.gmId === userId && OWN_TABLE) ||
  ((state.table.closedAt ?? state.table.gmSuspendedAt) && TABLE_CLOSED) ||
  (openSessions(state).length === 0 && NO_SESSIONS);

export const whyNotRequest = (state: TableState, userId: string): Verdict =>
  whyNotJoin(state, userId) || (openSeats(state) === 0 && TABLE_FULL);

export const whyNotWait = (state: TableState, userId: string): Verdict =>
  whyNotJoin(state, userId) || (openSeats(state) > 0 && HAS_SEATS);

export const isLive = (membership: {status: string} | undefined) =>
  membership?.status === 'requested' || membership?.status === 'accepted';

/** The GM and accepted members: those who may see the address and the chat. */
export const isInGroup = (state: TableState, userId: string) =>
  state.table.gmId === userId || memberOf(state, userId) !== undefined;
