import type {NewReview} from '@vairolar/core/api/trust/reviews';
import type {Context} from '../../context';
import {gmPlayedWith} from '../../db/trust/reviews';
import {reason, Refusal} from '../../rules/refusal';

const ALREADY_RATED = reason(
  409,
  'already_rated',
  'Você já avaliou o mestre desta mesa.',
  "You have already rated this table's GM.",
);

/** Sending the same review again answers the first; a different one is refused. */
export const rateGm = async (
  {db, clock}: Context,
  userId: string,
  tableId: string,
  rating: NewReview,
) => {
  const gm = await gmPlayedWith(db, userId, tableId);
  const review = {...rating, userId, tableId};
  await db
    .insertInto('reviews')
    .values({...review, gmId: gm.id, createdAt: clock.now()})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return db
    .selectFrom('reviews')
    .select('id')
    .where(eb => eb.and(review))
    .executeTakeFirstOrThrow(() => new Refusal(ALREADY_RATED));
};
