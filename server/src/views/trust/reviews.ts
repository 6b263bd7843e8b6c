import {subDays} from 'date-fns/subDays';
import {sql} from 'kysely';
import type {Context} from '../../context';
import {blockedBy} from '../../db/trust/blocks';
import type {Db} from '../../db/connection';
import {gmPlayedWith, sessionsPlayedBy} from '../../db/trust/reviews';
import {toPerson} from '../accounts/people';
import {PAGE_SIZE, pageOf} from '../page';

const REVIEWS_AVERAGED = 1000;
const INVITED_FOR_DAYS = 30;
const MAX_INVITATIONS = 5;

const reviewsOf = (db: Db, gmId: string) =>
  db
    .selectFrom('reviews as r')
    .where('r.gmId', '=', gmId)
    .where('r.removedAt', 'is', null)
    .orderBy('r.number', 'desc');

const reviewsBy = (db: Db, userId: string) =>
  db.selectFrom('reviews').where('userId', '=', userId);

/** The same for every reader, whoever they have blocked. */
export const readRating = async (db: Db, gmId: string) => {
  const latest = reviewsOf(db, gmId).select('r.stars').limit(REVIEWS_AVERAGED);
  const rating = await db
    .selectFrom(latest.as('latest'))
    .select(({fn}) => [
      sql<number>`round(avg(stars), 1)::float8`.as('average'),
      fn.countAll<number>().as('count'),
    ])
    .executeTakeFirstOrThrow();
  return rating.count > 0 ? rating : null;
};

export const readReviews = async (
  ctx: Context,
  readerId: string,
  gmId: string,
  after = Number.MAX_SAFE_INTEGER,
) => {
  const rows = await reviewsOf(ctx.db, gmId)
    .innerJoin('users as u', 'u.id', 'r.userId')
    .innerJoin('users as gm', 'gm.id', 'r.gmId')
    .selectAll('r')
    .select(['u.displayName', 'u.avatarId', 'u.isFounder'])
    .where('gm.deletedAt', 'is', null)
    .where('r.userId', 'not in', blockedBy(ctx.db, readerId))
    .where('r.number', '<', after)
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(
    rows.map(row => ({
      ...row,
      author: toPerson(ctx, {...row, id: row.userId}),
    })),
    row => row.number,
  );
};

export const readOwnReview = async (
  ctx: Context,
  userId: string,
  tableId: string,
) => {
  const gm = await gmPlayedWith(ctx.db, userId, tableId);
  const review = await reviewsBy(ctx.db, userId)
    .select(['stars', 'body'])
    .where('tableId', '=', tableId)
    .executeTakeFirst();
  return {gm: toPerson(ctx, gm), review: review ?? null};
};

/** Names the GM and not the table, so it still stands when a block has hidden the table. */
export const readGmsToRate = async (ctx: Context, userId: string) => {
  const {db, clock} = ctx;
  const rows = await sessionsPlayedBy(db, userId)
    .select(({fn}) => ['s.tableId', fn.max('s.startsAt').as('playedAt')])
    .where('e.role', '=', 'player')
    .where('e.countedAt', '>', subDays(clock.now(), INVITED_FOR_DAYS))
    .where('s.tableId', 'not in', reviewsBy(db, userId).select('tableId'))
    .groupBy(['s.tableId', 'gm.id'])
    .orderBy('playedAt', 'desc')
    .limit(MAX_INVITATIONS)
    .execute();
  return {
    items: rows.map(row => ({...row, gm: toPerson(ctx, row)})),
    next: null,
  };
};
