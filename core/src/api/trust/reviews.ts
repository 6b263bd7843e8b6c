import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {afterNumber, byId, instant, listOf} from '../../fields/common';
import {paragraphs} from '../../fields/text';
import {problem} from '../../language';
import {person} from '../accounts/accounts';

export const STARS = [1, 2, 3, 4, 5] as const;
export const MAX_REVIEW_LENGTH = 300;

const rating = v.object({stars: v.number(), body: v.string()});

const review = v.object({
  ...rating.entries,
  id: v.string(),
  author: person,
  createdAt: instant,
});
export type Review = v.InferOutput<typeof review>;

export const listReviews = endpoint({
  method: 'GET',
  path: '/users/:id/reviews',
  summary: "A GM's reviews, newest first",
  params: byId,
  query: v.object({after: afterNumber}),
  reply: listOf(review),
});

export const getOwnReview = endpoint({
  method: 'GET',
  path: '/tables/:id/review',
  summary: "The viewer's review at a table where they have played, if any",
  params: byId,
  reply: v.object({gm: person, review: v.nullable(rating)}),
});

export const rateGm = endpoint({
  method: 'POST',
  path: '/tables/:id/review',
  summary: "Rate a table's GM, once, after playing a confirmed session",
  params: byId,
  body: v.object({
    stars: v.picklist(
      STARS,
      problem('Escolha de 1 a 5 estrelas.', 'Choose from 1 to 5 stars.'),
    ),
    body: v.optional(paragraphs(0, MAX_REVIEW_LENGTH), ''),
  }),
  reply: v.object({id: v.string()}),
});
export type NewReview = v.InferOutput<typeof rateGm.body>;

const gmToRate = v.object({tableId: v.string(), gm: person, playedAt: instant});

export const listGmsToRate = endpoint({
  method: 'GET',
  path: '/me/gms-to-rate',
  summary: 'GMs whom the viewer played with lately and has not rated',
  reply: listOf(gmToRate),
});
