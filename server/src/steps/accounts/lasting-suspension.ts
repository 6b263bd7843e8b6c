import {addYears} from 'date-fns/addYears';
import type {Context} from '../../context';
import type {Work} from '../../db/transaction';
import {hashOfEmail} from '../../db/keyed-hash';

// The privacy notice and the deletion page state this.
const KEPT_YEARS = 2;

/** Keeps the hash of a deleted user's e-mail while their suspension lasts, and answers whether it is kept. */
export const keepSuspension = async (
  ctx: Context,
  {db, now}: Work,
  userId: string,
) => {
  const {email, emailHash, suspendedAt, deletedAt} = await db
    .selectFrom('users')
    .select(['email', 'emailHash', 'suspendedAt', 'deletedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const lasts =
    suspendedAt && deletedAt && now < addYears(deletedAt, KEPT_YEARS);
  const known = email ? hashOfEmail(ctx, email) : emailHash;
  const kept = lasts ? known : null;
  if (Boolean(kept) !== Boolean(emailHash)) {
    await db
      .updateTable('users')
      .set({emailHash: kept})
      .where('id', '=', userId)
      .execute();
  }
  return Boolean(kept);
};

export const leftWhileSuspended = async (
  ctx: Context,
  {db}: Work,
  email: string,
) =>
  Boolean(
    await db
      .selectFrom('users')
      .select('id')
      .where('emailHash', '=', hashOfEmail(ctx, email))
      .where('suspendedAt', 'is not', null)
      .executeTakeFirst(),
  );
