import {sql} from 'kysely';
import type {DeckFilters, Widening} from '@vairolar/core/api/finding/deck';
import type {Context} from '../../context';
import {isNewTo, PLAYER_INPUTS} from '../../db/finding/conditions';
import {prepared} from '../../db/prepared';
import {offsetIndexOf} from '../../rules/zones';
import {countTables} from './count-tables';
import {readSystems} from './listings';
import {searchFor, type DeckQuery, type Player} from './search';

const COUNT_CAP = 100;
const MAX_OTHER_SYSTEMS = 5;

const LOOSENINGS: [Widening['kind'], (keyof DeckFilters)[]][] = [
  ['distance', ['maxKm']],
  ['price', ['minPriceCents', 'maxPriceCents']],
  ['format', ['format']],
  ['labels', ['beginnersWelcome', 'publicVenue']],
  ['system', ['systemId']],
];

const counted = (count: number) => ({count, capped: count === COUNT_CAP});

/** The filters without each kind that is in force, and without all of them when several are. */
const looserThan = (filters: DeckFilters) => {
  const looser = LOOSENINGS.filter(([, keys]) =>
    keys.some(key => (filters[key] ?? false) !== false),
  ).map(([kind, keys]) => {
    const rest = {...filters};
    keys.forEach(key => delete rest[key]);
    return {kind, filters: rest};
  });
  return looser.length > 1
    ? [...looser, {kind: 'everything' as const, filters: {}}]
    : looser;
};

const findOtherSystems = prepared(
  {...PLAYER_INPUTS, systemIds: 'text[]', zone: 'int'},
  input => sql<{id: string; name: string; count: number}>`
    select s.id, s.name, tables.count
    from game_systems s, lateral (
      select count(*) from (
        ${readSystems({systemIds: sql`array[s.id]`, zone: input.zone, format: sql`null`}, isNewTo(input))}
        limit ${sql.lit(COUNT_CAP)}
      ) capped
    ) tables
    where s.id <> all(${input.systemIds}) and tables.count > 0
    order by s.position limit ${sql.lit(MAX_OTHER_SYSTEMS)}`,
);

/** Systems outside the profile that have tables for this player, the best known first. */
const otherSystems = async (
  ctx: Context,
  {id, systemIds, timeZone}: Player,
) => {
  const now = ctx.clock.now();
  const systems = await findOtherSystems(ctx, {
    userId: id,
    now,
    zone: offsetIndexOf(timeZone, now),
    systemIds,
  });
  return systems.map(({count, ...system}): Widening => ({
    kind: 'system',
    system,
    filters: {systemId: system.id},
    ...counted(count),
  }));
};

/** Other systems are offered only when loosening the filters finds nothing. */
export const readWidenings = async (
  ctx: Context,
  player: Player,
  {lat, lng, ...inForce}: DeckQuery,
) => {
  const widenings: Widening[] = [];
  for (const {kind, filters} of looserThan(inForce)) {
    const count = await countTables(
      searchFor(ctx, player, {...filters, lat, lng}, COUNT_CAP),
    );
    if (count) {
      widenings.push({kind, filters, system: null, ...counted(count)});
    }
  }
  return widenings.length ? widenings : otherSystems(ctx, player);
};
