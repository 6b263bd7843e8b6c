import {sql} from 'kysely';
import {hasPrice} from '../../db/finding/conditions';
import {prepared} from '../../db/prepared';
import {EVERY_ZONE, readSystems} from './listings';
import {rankColumns, SEARCH_INPUTS, valuesOf, type SearchInputs} from './rank';
import type {Search} from './search';
import type {SwipedKm} from './walk-plan';

/** Up to this many, scoring each table is quicker than walking the tiers of each system. */
const fewTablesFor = (systemIds: string[]) => 1200 + 300 * systemIds.length;

/** Ids are random, so the lowest are a fair sample. Worded as its index is. */
const isSampled = sql`t.id < '08000000-0000-0000-0000-000000000000'`;
const ONE_SAMPLED_IN = 32;

const furthestOfSomeSwipes = (input: SearchInputs) => sql`
  select score, max(km) as km
  from (
    select table_id from swipes where user_id = ${input.userId}
    order by table_id offset 200 limit 32
  ) sample, lateral (
    select ${rankColumns(input)} from listings t
    where t.id = sample.table_id and t.zone = ${sql.lit(EVERY_ZONE)}
      and (t.system_id = any(${input.systemIds})) is true
    offset 0
  ) swiped
  group by score`;

const sampleTables = prepared(
  SEARCH_INPUTS,
  input => sql<{swipedKm: SwipedKm}>`
    select (
      select coalesce(json_object_agg(score, km), '{}')
      from (${furthestOfSomeSwipes(input)}) furthest
    ) as swiped_km
    from (${readSystems(input, sql`${isSampled} and ${hasPrice(input)}`)} limit ${input.limit}) sample
    having count(*) = ${input.limit}`,
);

/**
 * Undefined where a search has few tables to choose from. Where it has many, how far out the player
 * has swiped. Both come from samples, and decide only how the deck is read, never what is in it.
 */
export const surveyCrowd = async (search: Search) => {
  const few = fewTablesFor(search.criteria.systemIds);
  const [crowd] = await sampleTables(
    search.database,
    valuesOf({...search, limit: Math.ceil(few / ONE_SAMPLED_IN)}),
  );
  return crowd;
};
