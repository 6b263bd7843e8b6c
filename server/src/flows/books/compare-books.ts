import {addHours} from 'date-fns/addHours';
import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {batchesOf} from '../../db/batches';
import {transact, type Work} from '../../db/transaction';
import {
  chargeIdsOf,
  closingOf,
  findDifferences,
  type Difference,
} from '../../money/differences';
import {bankingDayOf, dayAfter} from '../../rules/money/banking-days';

// A charge that can never be looked up must not hide the day's differences for good.
const LOOK_UP_PATIENCE_HOURS = 6;

const awaitsLookUp = async (
  {db, now}: Work,
  differences: Difference[],
  since: Date,
) =>
  now < addHours(since, LOOK_UP_PATIENCE_HOURS) &&
  db
    .selectFrom('payments')
    .select('id')
    .where('providerRef', '=', anyOf(chargeIdsOf(differences)))
    .where('checkAt', 'is not', null)
    .where(eb => eb('checkedAt', 'is', null).or('checkedAt', '<', since))
    .limit(1)
    .executeTakeFirst();

const replaceDifferences = async (
  {db, now}: Work,
  day: string,
  differences: Difference[],
) => {
  const keys = differences.map(({key}) => key);
  await db
    .deleteFrom('statementDifferences')
    .where('day', '=', day)
    .where(eb => eb.not(eb('key', '=', anyOf(keys))))
    .execute();
  for (const batch of batchesOf(differences)) {
    await db
      .insertInto('statementDifferences')
      .values(batch.map(difference => ({...difference, day, createdAt: now})))
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet(eb => ({
          providerCents: eb.ref('excluded.providerCents'),
          ledgerCents: eb.ref('excluded.ledgerCents'),
        })),
      )
      .execute();
  }
};

/**
 * Stores where a day's statement and the ledger disagree. Every day is read once
 * more the day after, for lines that come late, and then daily until they agree.
 */
export const compareBooks = (ctx: Context, day: string) =>
  transact(ctx, async work => {
    const {db} = work;
    const {fetchedAt} = await db
      .selectFrom('statementDays')
      .select('fetchedAt')
      .where('day', '=', day)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const differences = await findDifferences(db, day);
    if (!fetchedAt || (await awaitsLookUp(work, differences, fetchedAt))) {
      return;
    }
    await replaceDifferences(work, day, differences);
    const isClosed =
      differences.length === 0 && fetchedAt >= closingOf(dayAfter(day));
    await db
      .updateTable('statementDays')
      .set({
        compareAt: null,
        fetchAt: isClosed ? null : closingOf(bankingDayOf(fetchedAt)),
      })
      .where('day', '=', day)
      .execute();
  });
