import {sql} from 'kysely';
import {prepared} from '../../db/prepared';
import {inDeckIf} from './listings';
import {
  bestFirst,
  followsCursor,
  rankColumns,
  SEARCH_INPUTS,
  valuesOf,
  type SearchInputs,
} from './rank';
import type {Rank, Search} from './search';
import {planWalk, type SwipedKm} from './walk-plan';

const eachShelf = (input: SearchInputs) =>
  sql`unnest(${input.systemIds}) each_system, unnest(tier.shelves) each_shelf`;

const onShelf = (input: SearchInputs) => sql`
  select ${rankColumns(input, sql`tier.score`)} from listings t
  where t.system_id = each_system and t.shelf = each_shelf
    and ${inDeckIf(input, sql`t.slot_mask & tier."slotMask" = t.slot_mask`)}`;

// `offset 0` keeps the planner to one index search a shelf, and has each distance worked out once.
const inRing = (input: SearchInputs) => sql`
  select in_box.* from ${eachShelf(input)}, lateral (
    ${onShelf(input)} and t.format = 'in_person'
      and t.pin_lat between step.south and step.north
      and t.pin_lng between step.west and step.east
    offset 0
  ) in_box
  where step.reach is not null
    and km > step.beyond and km <= step.reach and ${followsCursor(input)}`;

const oldestOnline = (input: SearchInputs) => sql`
  select oldest.* from ${eachShelf(input)}, lateral (
    ${onShelf(input)} and t.format = 'online' and t.zone = ${input.zone}
      and (t.created_at, t.id) > (step."createdAt", step.id)
    order by t.created_at, t.id limit ${input.limit}
  ) oldest
  where step.reach is null`;

// Lateral joins take the steps one by one, in order, so the last limit stops the walk at a full page.
const walk = prepared(
  {...SEARCH_INPUTS, tiers: 'json'},
  input => sql<Rank>`
    select best.*
    from rows from (
      json_to_recordset(${input.tiers}) as (score int, "slotMask" int, shelves smallint[], steps json)
    ) with ordinality tier,
    json_to_recordset(tier.steps) step (
      beyond float8, reach float8, south float8, north float8, west float8, east float8,
      "createdAt" timestamptz, id uuid
    ),
    lateral (${inRing(input)} union all ${oldestOnline(input)} ${bestFirst(input)}) best
    order by tier.ordinality limit ${input.limit}`,
);

/** Finds the first tables of the player's tiers without reading the rest. */
export const walkTiers = (search: Search, swipedKm: SwipedKm) =>
  walk(search.database, {
    tiers: JSON.stringify(planWalk(search, swipedKm)),
    ...valuesOf(search),
  });
