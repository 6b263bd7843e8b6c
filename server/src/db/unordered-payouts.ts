import {totalOf} from '../rules/money/amounts';
import type {Db} from './connection';

/** What is queued for a GM and not yet with the provider, so that it still follows their wallet. */
export const unorderedCents = async (db: Db, gmId: string) =>
  totalOf(
    await db
      .selectFrom('payouts')
      .select('amountCents')
      .where('gmId', '=', gmId)
      .where('settledAt', 'is', null)
      .where('orderedAt', 'is', null)
      .execute(),
  );
