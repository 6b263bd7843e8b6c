import {sql} from 'kysely';
import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {totalOf} from '../../rules/money/amounts';
import {expectedReleaseAt} from '../../rules/tables/confirmation';
import {endOf} from '../../rules/tables/table-state';

const waitOf = (session: Row<'sessions'>, now: Date) => {
  // A cancellation refunds everything but what is in dispute.
  if (session.status === 'disputed' || session.status === 'cancelled') {
    return {waitsOn: 'dispute', expectedAt: null} as const;
  }
  const unconfirmed = endOf(session) > now ? 'session' : 'confirmation';
  return {
    waitsOn: session.gmConfirmedAt ? 'window' : unconfirmed,
    expectedAt: expectedReleaseAt(session, now),
  } as const;
};

const timeOf = ({expectedAt}: {expectedAt: Date | null}) =>
  expectedAt?.getTime() ?? Number.MAX_SAFE_INTEGER;

/** Which of a GM's held money comes out first, and how much of it waits on someone. */
export const readReleases = async ({db, clock}: Context, gmId: string) => {
  const sessions = await db
    .selectFrom('payments as p')
    .innerJoin('sessions as s', 's.id', 'p.sessionId')
    .selectAll('s')
    .select(sql<number>`sum(p.amount_cents - p.fee_cents)`.as('amountCents'))
    .where('p.gmId', '=', gmId)
    .where('p.heldAt', 'is not', null)
    .where('p.settledAt', 'is', null)
    .groupBy('s.id')
    .orderBy('s.startsAt')
    .execute();
  const now = clock.now();
  const releases = sessions
    .map(session => ({
      tableId: session.tableId,
      sessionId: session.id,
      amountCents: session.amountCents,
      ...waitOf(session, now),
    }))
    .sort((a, b) => timeOf(a) - timeOf(b));
  const centsWaitingOn = (what: 'confirmation' | 'dispute') =>
    totalOf(releases.filter(({waitsOn}) => waitsOn === what));
  return {
    nextRelease: releases[0] ?? null,
    unconfirmedCents: centsWaitingOn('confirmation'),
    disputedCents: centsWaitingOn('dispute'),
  };
};
