import {sql, type Expression} from 'kysely';
import {CRITERIA_INPUTS, PLAYER_INPUTS} from '../../db/finding/conditions';
import {kmFrom} from '../../db/finding/distance';
import type {Inputs} from '../../db/prepared';
import {offsetIndexOf} from '../../rules/zones';
import {scoreFor, scoreSheetFor} from './scores';
import type {Search} from './search';

export const SEARCH_INPUTS = {
  ...CRITERIA_INPUTS,
  ...PLAYER_INPUTS,
  zone: 'int',
  freeSlots: 'int',
  scoreSheet: 'bytea',
  afterScore: 'int',
  afterKm: 'float8',
  afterCreatedAt: 'timestamptz',
  afterId: 'uuid',
  limit: 'int',
} as const;

export type SearchInputs = Inputs<typeof SEARCH_INPUTS>;

export const valuesOf = ({player, criteria, now, after, limit}: Search) => ({
  userId: player.id,
  now,
  zone: offsetIndexOf(player.timeZone, now),
  freeSlots: player.slotMask,
  scoreSheet: scoreSheetFor(player.styleMask),
  afterScore: after?.score,
  afterKm: after?.km,
  afterCreatedAt: after?.createdAt,
  afterId: after?.id,
  limit,
  ...criteria,
});

/** The columns of a `Rank`, for the listing `t`. */
export const rankColumns = (
  input: SearchInputs,
  score: Expression<unknown> = scoreFor(input),
) => sql`${score} as score, ${kmFrom(input)} as km, t.created_at, t.id`;

export const followsCursor = (input: SearchInputs) => sql`
  (${input.afterId} is null or (-score, km, created_at, id) >
    (-${input.afterScore}, ${input.afterKm}, ${input.afterCreatedAt}, ${input.afterId}))`;

export const bestFirst = (input: SearchInputs) =>
  sql`order by score desc, km, created_at, id limit ${input.limit}`;
