import {sql} from 'kysely';
import {
  hasPrice,
  isNewTo,
  meetsAllButSystem,
} from '../../db/finding/conditions';
import {prepared} from '../../db/prepared';
import {EVERY_ZONE, readSystems} from './listings';
import {withPartialMatches} from './partial-matches';
import {
  bestFirst,
  followsCursor,
  rankColumns,
  SEARCH_INPUTS,
  valuesOf,
  type SearchInputs,
} from './rank';
import type {Rank, Search} from './search';
import {walkTiers} from './walk';
import type {SwipedKm} from './walk-plan';

/** Up to this many, scoring each table is quicker than walking the tiers of each system. */
const fewTablesFor = (systemIds: string[]) => 1200 + 300 * systemIds.length;

/**
 * How many tables there are, up to the limit, and how far out a sample of a keen swiper's swipes go.
 * Both decide only how the deck is read, never what is in it.
 */
const survey = prepared(
  SEARCH_INPUTS,
  input => sql<{count: number; swipedKm: SwipedKm | null}>`
    select
      (select count(*) from (${readSystems(input, hasPrice(input))} limit ${input.limit}) capped),
      json_object_agg(score, km) as swiped_km
    from (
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
      group by score
    ) furthest`,
);

const inDeck = (input: SearchInputs) =>
  sql`${isNewTo(input)} and ${meetsAllButSystem(input)}`;

const scoreEveryTable = prepared(
  SEARCH_INPUTS,
  input => sql<Rank>`
    select * from (${readSystems(input, inDeck(input), rankColumns(input))}) scored
    where ${followsCursor(input)} ${bestFirst(input)}`,
);

export const topOfFew = (search: Search) =>
  scoreEveryTable(search.database, valuesOf(search));

export const topOfMany = async (search: Search, swipedKm: SwipedKm) =>
  withPartialMatches(search, await walkTiers(search, swipedKm));

export const topTables = async (search: Search) => {
  const limit = fewTablesFor(search.criteria.systemIds);
  const [ground] = await survey(search.database, valuesOf({...search, limit}));
  if (!ground?.count) {
    return [];
  }
  return ground.count < limit
    ? topOfFew(search)
    : topOfMany(search, ground.swipedKm ?? {});
};

const countAnyTables = prepared(
  SEARCH_INPUTS,
  input => sql<{count: number}>`
    select count(*) from (${readSystems(input, inDeck(input))} limit ${input.limit}) capped`,
);

/** How many tables the deck has, up to the search's limit. */
export const countTables = async (search: Search) => {
  const {format, maxKm} = search.criteria;
  // Only the walk goes by place.
  if (format === 'in_person' && maxKm) {
    return (await topTables(search)).length;
  }
  const [row] = await countAnyTables(search.database, valuesOf(search));
  return row?.count ?? 0;
};
