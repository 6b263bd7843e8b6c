import {sql} from 'kysely';
import {
  CRITERIA_INPUTS,
  hasSystemAndPrice,
  isNewTo,
  meetsCriteria,
} from '../../db/finding/conditions';
import {kmFrom} from '../../db/finding/distance';
import {prepared} from '../../db/prepared';
import {
  bestFirst,
  followsCursor,
  rankColumns,
  SEARCH_INPUTS,
  valuesOf,
  type SearchInputs,
} from './rank';
import type {Rank, Search} from './search';
import {walkShelves} from './walk';

/** Up to this many, scoring each table is quicker than visiting the shelves. */
const FEW_TABLES_A_SYSTEM = 600;

/**
 * Whether there are many tables, and how far out a sample of a keen swiper's swipes go.
 * Both decide only how the deck is read, never what is in it. The orders keep to the indexes.
 */
const survey = prepared(
  {...CRITERIA_INPUTS, userId: 'uuid'},
  input => sql<{many: boolean; swipedKm: number}>`
    select
      exists (
        select from listings t
        where t.is_first and ${hasSystemAndPrice(input)}
        order by t.system_id
        offset ${sql.lit(FEW_TABLES_A_SYSTEM)} * cardinality(${input.systemIds})
      ) as many,
      coalesce(max((
        select ${kmFrom(input)} from game_tables t
        where t.id = sample.table_id and t.format = 'in_person' and ${hasSystemAndPrice(input)}
      )), 0) as swiped_km
    from (
      select table_id from swipes where user_id = ${input.userId}
      order by table_id offset 200 limit 32
    ) sample`,
);

const inDeck = (input: SearchInputs) =>
  sql`from listings t where t.is_first and ${meetsCriteria(input)} and ${isNewTo(input)}`;

const scoreEveryTable = prepared(
  SEARCH_INPUTS,
  input => sql<Rank>`
    select * from (select ${rankColumns(input)} ${inDeck(input)}) scored
    where ${followsCursor(input)} ${bestFirst(input)}`,
);

export const topTables = async (search: Search) => {
  const {database, player, criteria} = search;
  const [ground] = await survey(database, {userId: player.id, ...criteria});
  return ground?.many
    ? walkShelves(search, ground.swipedKm)
    : scoreEveryTable(database, valuesOf(search));
};

const countAnyTables = prepared(
  SEARCH_INPUTS,
  input => sql<{count: number}>`
    select count(*) from (select ${inDeck(input)} order by t.system_id limit ${input.limit}) capped`,
);

/** How many tables the deck has, up to the search's limit. */
export const countTables = async (search: Search) => {
  const {format, maxKm} = search.criteria;
  // Only the shelves are ordered by place.
  if (format === 'in_person' && maxKm) {
    return (await topTables(search)).length;
  }
  const [row] = await countAnyTables(search.database, valuesOf(search));
  return row?.count ?? 0;
};
