import {subHours} from 'date-fns/subHours';
import {sql, type Expression} from 'kysely';
import type {DeckFilters} from '@vairolar/core/api/deck';
import type {Point} from '@vairolar/core/rules/geo';
import {estrangedFrom} from '../blocks';
import type {Db} from '../connection';
import {kmFrom} from './distance';

// Each condition here is about a row `t` of game_tables or of listings.

const SWIPE_HIDES_HOURS = 30 * 24;

/** The filters, with the systems and the position that the profile fills in. */
export type Criteria = Omit<DeckFilters, 'systemId'> &
  Point & {systemIds: string[]};

/** With columns in place of values, one query tries a table against many players' criteria. */
type Operands = {
  [Key in keyof Criteria]:
    Criteria[Key] | Expression<NonNullable<Criteria[Key]> | null>;
};

export const hasSystemAndPrice = (criteria: Operands) => {
  const {systemIds, minPriceCents: min, maxPriceCents: max} = criteria;
  return sql<boolean>`
    t.system_id = any(${systemIds})
    and (${min}::int is null or t.price_cents >= ${min})
    and (${max}::int is null or t.price_cents <= ${max})`;
};

export const meetsCriteria = (criteria: Operands) => {
  const {format, maxKm, beginnersWelcome, publicVenue} = criteria;
  return sql<boolean>`
    ${hasSystemAndPrice(criteria)}
    and (${format}::table_format is null or t.format = ${format})
    and (${beginnersWelcome} is not true or t.beginners_welcome)
    and (${publicVenue} is not true or t.format = 'online' or t.venue = 'public')
    and (${maxKm}::float8 is null or t.format = 'online' or ${kmFrom(criteria)} <= ${maxKm})`;
};

/** Not the player's own, asked for, joined or lately swiped, and with no block either way. */
export const isNewTo = (db: Db, userId: string, now: Date) => sql<boolean>`
  t.id not in (
    select table_id from swipes
    where user_id = ${userId} and created_at > ${subHours(now, SWIPE_HIDES_HOURS)}
    union all
    select table_id from memberships
    where user_id = ${userId} and status in ('requested', 'accepted'))
  and t.gm_id <> ${userId}
  and t.gm_id not in ${estrangedFrom(db, userId)}`;
