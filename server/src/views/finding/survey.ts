import {sql} from 'kysely';
import {hasPrice} from '../../db/finding/conditions';
import {prepared} from '../../db/prepared';
import {EVERY_ZONE, readSystems} from './listings';
import {rankColumns, SEARCH_INPUTS, valuesOf, type SearchInputs} from './rank';
import type {Search} from './search';
import type {SwipedKm} from './walk-plan';

// These samples decide only how a deck is read, never what is in it.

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

/** One row if the sample reaches the limit, and otherwise none. */
const ifMany = (input: SearchInputs) => sql`
  from (${readSystems(input, sql`${isSampled} and ${hasPrice(input)}`)} limit ${input.limit}) sample
  having count(*) = ${input.limit}`;

const sampleTables = prepared(
  SEARCH_INPUTS,
  input => sql`select ${ifMany(input)}`,
);

const sampleTablesAndSwipes = prepared(
  SEARCH_INPUTS,
  input => sql<{swipedKm: SwipedKm}>`
    select (
      select coalesce(json_object_agg(score, km), '{}')
      from (${furthestOfSomeSwipes(input)}) furthest
    ) as swiped_km ${ifMany(input)}`,
);

const samplingFor = (search: Search) =>
  valuesOf({
    ...search,
    limit: Math.ceil(fewTablesFor(search.criteria.systemIds) / ONE_SAMPLED_IN),
  });

export const hasManyTables = async (search: Search) =>
  (await sampleTables(search.database, samplingFor(search))).length > 0;

/** How far out the player has swiped, or undefined where there are few tables to choose from. */
export const swipedKmAmongMany = async (search: Search) =>
  (await sampleTablesAndSwipes(search.database, samplingFor(search)))[0]
    ?.swipedKm;
