import {sql} from 'kysely';
import {isNewTo, meetsAllButSystem} from '../../db/finding/conditions';
import {prepared} from '../../db/prepared';
import {
  bestFirst,
  followsCursor,
  rankColumns,
  SEARCH_INPUTS,
  valuesOf,
  type SearchInputs,
} from './rank';
import {scoreFor, slotsSeenBy} from './scores';
import type {Rank, Search} from './search';
import {planWalk} from './walk-plan';

/** Most listings are ruled out by their slots, so `case` tries those first. Perfect ones need no score looked up. */
const inBand = (input: SearchInputs) => {
  const slots = slotsSeenBy(input);
  const score = scoreFor(input);
  const sharedOrOwn = sql`coalesce(nullif(${slots} & ${input.freeSlots}, 0), ${slots})`;
  const upToThisSlot = sql`(2 * t.slot_bit - 1)`;
  const countsHere = sql`t.slot_bit = case when band.low = 100
    then ${slots} & (${upToThisSlot} | ~${input.freeSlots})
    else ${sharedOrOwn} & ${upToThisSlot} end`;
  return sql`
    select ${rankColumns(input, sql`case when band.low = 100 then 100 else ${score} end`)}
    from listings t
    where case when ${countsHere} then
      ${isNewTo(input)} and ${meetsAllButSystem(input)}
      and (band.low = 100 or ${score} <@ band.scores)
    end`;
};

// `offset 0` has each distance worked out once, and not at every mention of it.
const inRing = (input: SearchInputs) => sql`
  select * from (
    ${inBand(input)} and t.format = 'in_person'
      and t.system_id = any(${input.systemIds}) and t.shelf = any(band.shelves)
      and t.pin_lat between step.south and step.north
      and t.pin_lng between step.west and step.east
    offset 0
  ) in_box
  where step.reach is not null
    and km > step.beyond and km <= step.reach and ${followsCursor(input)}`;

// Where all score the same, the oldest few of each shelf are enough.
const oldestOnline = (input: SearchInputs) => sql`
  select oldest.*
  from unnest(${input.systemIds}) each_system, unnest(band.shelves) each_shelf, lateral (
    select * from (
      ${inBand(input)} and t.format = 'online'
        and t.system_id = each_system and t.shelf = each_shelf and t.created_at >= step.since
    ) on_shelf
    where ${followsCursor(input)}
    order by created_at, id limit case when band.low = band.high then ${input.limit} end
  ) oldest
  where step.since is not null`;

// Lateral joins take the steps one by one, in order, so the last limit stops the walk at a full page.
const walkBands = prepared(
  {...SEARCH_INPUTS, bands: 'json'},
  input => sql<Rank>`
    select best.*
    from rows from (
      json_to_recordset(${input.bands})
        as (low int, high int, scores int4range, shelves smallint[], steps json)
    ) with ordinality band,
    json_to_recordset(band.steps) step (
      since timestamptz, beyond float8, reach float8,
      south float8, north float8, west float8, east float8
    ),
    lateral (${inRing(input)} union all ${oldestOnline(input)} ${bestFirst(input)}) best
    order by band.ordinality limit ${input.limit}`,
);

/** Finds the first tables of a deck without reading the rest. */
export const walkShelves = (search: Search, swipedKm: number) =>
  walkBands(search.database, {
    bands: JSON.stringify(planWalk(search, swipedKm)),
    ...valuesOf(search),
  });
