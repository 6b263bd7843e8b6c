import {sql} from 'kysely';
import {prepared} from '../../db/prepared';
import {inDeck, readSystems} from './listings';
import {withPartialMatches} from './partial-matches';
import {
  bestFirst,
  followsCursor,
  rankColumns,
  SEARCH_INPUTS,
  valuesOf,
} from './rank';
import type {Rank, Search} from './search';
import {swipedKmAmongMany} from './survey';
import {walkTiers} from './walk';
import type {SwipedKm} from './walk-plan';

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
  const swipedKm = await swipedKmAmongMany(search);
  return swipedKm ? topOfMany(search, swipedKm) : topOfFew(search);
};
