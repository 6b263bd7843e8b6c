import {sql} from 'kysely';
import {BOX_INPUTS, boxAround} from '../../db/finding/distance';
import {prepared} from '../../db/prepared';
import {EVERY_SHELF, inDeck, readSystems} from './listings';
import {SEARCH_INPUTS, valuesOf} from './rank';
import type {Search} from './search';
import {hasManyTables} from './survey';

type Count = {count: number};

const countAnywhere = prepared(
  SEARCH_INPUTS,
  input => sql<Count>`
    select count(*) from (${readSystems(input, inDeck(input))} limit ${input.limit}) capped`,
);

const countInBox = prepared(
  {...SEARCH_INPUTS, ...BOX_INPUTS},
  input => sql<Count>`
    select count(*) from (
      select from unnest(${input.systemIds}) each_system, ${EVERY_SHELF} each_shelf, lateral (
        select from listings t
        where t.system_id = each_system and t.shelf = each_shelf and t.format = 'in_person'
          and t.pin_lat between ${input.south} and ${input.north}
          and t.pin_lng between ${input.west} and ${input.east}
          and ${inDeck(input)}
        offset 0
      ) in_box
      limit ${input.limit}
    ) capped`,
);

export const countNearby = async (search: Search, maxKm: number) => {
  const [row] = await countInBox(search.database, {
    ...valuesOf(search),
    ...boxAround(search.criteria, maxKm),
  });
  return row?.count ?? 0;
};

/** How many tables the deck has, up to the search's limit. */
export const countTables = async (search: Search) => {
  const {format, maxKm} = search.criteria;
  if (format === 'in_person' && maxKm && (await hasManyTables(search))) {
    return countNearby(search, maxKm);
  }
  const [row] = await countAnywhere(search.database, valuesOf(search));
  return row?.count ?? 0;
};
