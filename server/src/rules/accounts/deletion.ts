import type {Row} from '../../db/connection';
import {expectedReleaseAt} from '../tables/confirmation';

const MAX_OBSTACLES = 50;

type SessionWithMoney = Row<'sessions'> & {
  tableTitle: string;
  isGm: boolean;
  isDisputed: boolean;
  amountCents: number;
};

const toObstacle = (session: SessionWithMoney, now: Date) =>
  ({
    kind: session.isDisputed ? 'open_dispute' : 'held_payment',
    role: session.isGm ? 'gm' : 'player',
    tableId: session.tableId,
    tableTitle: session.tableTitle,
    sessionId: session.id,
    startsAt: session.startsAt,
    amountCents: session.amountCents,
    clearsAt:
      session.isDisputed || session.status === 'disputed'
        ? null
        : expectedReleaseAt(session, now),
  }) as const;

const slowness = ({clearsAt}: {clearsAt: Date | null}) =>
  clearsAt?.getTime() ?? Number.MAX_SAFE_INTEGER;

/** Slowest first, so the first says when the account can go. */
export const obstaclesAmong = (sessions: SessionWithMoney[], now: Date) =>
  sessions
    .map(session => toObstacle(session, now))
    .sort((a, b) => slowness(b) - slowness(a))
    .slice(0, MAX_OBSTACLES);
