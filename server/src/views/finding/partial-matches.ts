import {sql, type Expression} from 'kysely';
import {boxAround} from '../../db/finding/distance';
import {prepared} from '../../db/prepared';
import {EVERY_ZONE, inDeckIf, readSystems} from './listings';
import {
  bestFirst,
  followsCursor,
  rankColumns,
  SEARCH_INPUTS,
  valuesOf,
  type SearchInputs,
} from './rank';
import {scoreFor} from './scores';
import type {Rank, Search} from './search';
import {stylesOfPartialMatches} from './tiers';

const isPartlyFree = ({freeSlots}: SearchInputs) =>
  sql`t.slot_mask & ${freeSlots} not in (0, t.slot_mask)`;

/** Worded as its index is, where an online table lies at latitude 0. */
const hasSeveralSlotsBetween = (
  south: Expression<number>,
  north: Expression<number>,
) => {
  const inPerson = (edge: Expression<number>) =>
    sql`case each_zone when ${sql.lit(EVERY_ZONE)} then ${edge} else 0 end`;
  return sql`t.slot_mask & (t.slot_mask - 1) <> 0
    and coalesce(t.pin_lat, 0) between ${inPerson(south)} and ${inPerson(north)}`;
};

const merge = prepared(
  {
    ...SEARCH_INPUTS,
    styleMasks: 'int[]',
    leastScore: 'int',
    foundIds: 'uuid[]',
    south: 'float8',
    north: 'float8',
  },
  input => {
    const mayBeat = sql`
      ${isPartlyFree(input)} and ${scoreFor(input)} >= ${input.leastScore} and t.id <> all(${input.foundIds})`;
    const rivals = readSystems(
      input,
      sql`t.style_mask = each_style and ${hasSeveralSlotsBetween(input.south, input.north)}
        and ${inDeckIf(input, mayBeat)}`,
      rankColumns(input),
    );
    return sql<Rank>`
      select * from (
        select rival.* from unnest(${input.styleMasks}) each_style, lateral (${rivals}) rival
        union all
        select ${rankColumns(input)} from listings t
        where t.id = any(${input.foundIds}) and t.zone in (${sql.lit(EVERY_ZONE)}, ${input.zone})
      ) merged
      where ${followsCursor(input)} ${bestFirst(input)}`;
  },
);

/** Lets the tables that are in no tier compete with those `found` in the tiers. */
export const withPartialMatches = async (search: Search, found: Rank[]) => {
  const {database, player, criteria, limit} = search;
  const leastScore = found[limit - 1]?.score ?? 0;
  const styleMasks = stylesOfPartialMatches(player, leastScore);
  if (!styleMasks.length) {
    return found;
  }
  const foundIds = found.map(rank => rank.id);
  const merged = await merge(database, {
    styleMasks,
    leastScore,
    foundIds,
    ...boxAround(criteria, criteria.maxKm ?? Infinity),
    ...valuesOf(search),
  });
  // A table has just filled, and a short page would read as the deck's end.
  return merged.length < found.length ? found : merged;
};
