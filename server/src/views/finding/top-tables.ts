import {sql} from 'kysely';
import {
  CRITERIA_INPUTS,
  hasSystemAndPrice,
  isNewTo,
  meetsCriteria,
} from '../../db/finding/conditions';
import {prepared} from '../../db/prepared';
import {
  bestFirst,
  followsCursor,
  rankColumns,
  SEARCH_INPUTS,
  valuesOf,
} from './rank';
import type {Rank, Search} from './search';
import {walkShelves} from './walk';

/** Up to this many tables, scoring each is quicker than looking for the best. */
export const FEW_TABLES = 1000;

// The order keeps the planner on the index, even where it expects many matches.
const findMoreThanFew = prepared(
  CRITERIA_INPUTS,
  input => sql`
    select from listings t
    where t.is_first and ${hasSystemAndPrice(input)}
    order by t.system_id offset ${sql.lit(FEW_TABLES)} limit 1`,
);

const scoreEveryTable = prepared(
  SEARCH_INPUTS,
  input => sql<Rank>`
    select * from (
      select ${rankColumns(input)} from listings t
      where t.is_first and ${meetsCriteria(input)} and ${isNewTo(input)}
    ) scored
    where ${followsCursor(input)} ${bestFirst(input)}`,
);

export const topTables = async (search: Search) => {
  const {database, criteria} = search;
  const [many] = await findMoreThanFew(database, criteria);
  return many
    ? walkShelves(search)
    : scoreEveryTable(database, valuesOf(search));
};
