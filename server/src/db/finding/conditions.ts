import {sql, type Expression} from 'kysely';
import type {DeckFilters} from '@vairolar/core/api/finding/deck';
import type {Point} from '@vairolar/core/rules/geo';
import {kmFrom} from './distance';

// Each condition here is about a row `t` of game_tables or of listings.

/** The filters, with the systems and the position that the profile fills in. */
export type Criteria = Omit<DeckFilters, 'systemId'> &
  Point & {systemIds: string[]};

export const CRITERIA_INPUTS = {
  systemIds: 'text[]',
  format: 'table_format',
  minPriceCents: 'int',
  maxPriceCents: 'int',
  maxKm: 'float8',
  beginnersWelcome: 'boolean',
  publicVenue: 'boolean',
  lat: 'float8',
  lng: 'float8',
} as const satisfies Record<keyof Criteria, string>;

export const PLAYER_INPUTS = {userId: 'uuid', now: 'timestamptz'} as const;

/** With columns in place of values, one query tries a table on many players. */
type Operands<Values> = {
  [Name in keyof Values]: Values[Name] | Expression<unknown>;
};

export const hasPrice = ({
  minPriceCents,
  maxPriceCents,
}: Operands<Criteria>) => sql`
  t.price_cents between coalesce(${minPriceCents}, 0) and coalesce(${maxPriceCents}, 2147483647)`;

export const meetsAllButSystem = (criteria: Operands<Criteria>) => {
  const {format, maxKm, beginnersWelcome, publicVenue} = criteria;
  return sql<boolean>`
    ${hasPrice(criteria)}
    and (${format}::table_format is null or t.format = ${format})
    and (${beginnersWelcome} is not true or t.beginners_welcome)
    and (${publicVenue} is not true or t.format = 'online' or t.venue = 'public')
    and (${maxKm}::float8 is null or t.format = 'online' or ${kmFrom(criteria)} <= ${maxKm})`;
};

export const meetsCriteria = (criteria: Operands<Criteria>) =>
  sql<boolean>`t.system_id = any(${criteria.systemIds}) and ${meetsAllButSystem(criteria)}`;

export const hasNoBlockWith = (
  userId: string | Expression<unknown>,
) => sql<boolean>`
  t.gm_id not in (
    select b.blocked_id from blocks b where b.blocker_id = ${userId}
    union all
    select b.blocker_id from blocks b where b.blocked_id = ${userId})`;

/** Not the player's own, asked for, joined or swiped in the last 30 days, and with no block either way. */
export const isNewTo = ({
  userId,
  now,
}: Operands<{userId: string; now: Date}>) => sql<boolean>`
  t.id not in (
    select w.table_id from swipes w
    where w.user_id = ${userId}
      and w.created_at > (select ${now}::timestamptz - 30 * interval '24 hours')
    union all
    select m.table_id from memberships m
    where m.user_id = ${userId} and m.status in ('requested', 'accepted'))
  and t.gm_id <> ${userId}
  and ${hasNoBlockWith(userId)}`;
