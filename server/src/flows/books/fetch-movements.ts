import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {batchesOf} from '../../db/batches';
import type {Db} from '../../db/connection';
import {lockName} from '../../db/lock-name';
import {transact, type Work} from '../../db/transaction';
import {chargeIdsOf, closingOf, findDifferences} from '../../money/differences';
import {askProvider} from '../../money/provider';
import type {Movement} from '../../ports/payments';
import {
  bankingDayOf,
  dayAfter,
  startOfBankingDay,
} from '../../rules/money/banking-days';

const planDay = (db: Db, day: string) =>
  db
    .insertInto('statementDays')
    .values({day, closesAt: closingOf(day), fetchAt: closingOf(day)})
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** Each day plans the next, so none is skipped however long the server was down. This plans the first. */
export const planFirstDay = async ({db, clock}: Context) => {
  if (
    await db
      .selectFrom('statementDays')
      .select('day')
      .limit(1)
      .executeTakeFirst()
  ) {
    return;
  }
  const first = await db
    .selectFrom('payments')
    .select('createdAt')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  await planDay(db, bankingDayOf(first?.createdAt ?? clock.now()));
};

const replaceMovements = async (
  work: Work,
  from: Date,
  to: Date,
  movements: Movement[],
) => {
  // Neighbouring days overlap by an hour.
  await lockName(work, 'statement movements');
  await work.db
    .deleteFrom('statementMovements')
    .where('movedAt', '>=', from)
    .where('movedAt', '<', to)
    .execute();
  const rows = movements.map(({kind, id, chargeId, amountCents, at}) => ({
    key: `${kind}:${id}`,
    chargeId,
    cents: amountCents,
    movedAt: at,
  }));
  for (const batch of batchesOf(rows)) {
    await work.db.insertInto('statementMovements').values(batch).execute();
  }
};

/** A statement books nothing by itself: like a webhook, it prompts look-ups. Queued payouts are polled anyway. */
const promptLookUps = async ({db, now, afterCommit}: Work, day: string) => {
  const differences = await findDifferences(db, day);
  const refundIds = differences.flatMap(
    ({key}) => /^refund:(.+)/.exec(key)?.[1] ?? [],
  );
  await db
    .updateTable('payments')
    .set({checkAt: now})
    .where('providerRef', '=', anyOf(chargeIdsOf(differences)))
    .execute();
  await db
    .updateTable('refunds')
    .set({checkAt: now})
    .where('providerRef', '=', anyOf(refundIds))
    .where('status', '<>', 'done')
    .execute();
  afterCommit(ctx => ['charges', 'refunds'].forEach(ctx.wake));
};

/** Copies a day of the provider's statement. While the provider is down the day falls due again. */
export const fetchMovements = async (ctx: Context, day: string) => {
  const [from, to] = [startOfBankingDay(day), closingOf(day)];
  const answer = await askProvider(ctx, ({payments}) =>
    payments.listMovements(from, to),
  );
  if (answer.outcome !== 'done') {
    ctx.log.warn({day}, "the provider's statement could not be read");
    return;
  }
  await transact(ctx, async work => {
    await replaceMovements(work, from, to, answer.movements);
    await promptLookUps(work, day);
    await work.db
      .updateTable('statementDays')
      .set({fetchAt: null, fetchedAt: work.now, compareAt: work.now})
      .where('day', '=', day)
      .execute();
    await planDay(work.db, dayAfter(day));
  });
};
