import {sql} from 'kysely';
import type {DeckFilters, Widening} from '@vairolar/core/api/deck';
import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import {isNewTo} from '../../db/finding/conditions';
import {searchFor, type DeckQuery, type Player} from './search';
import {topTables} from './top-tables';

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

/** Systems outside the profile that have tables for this player, the best known first. */
const otherSystems = async ({db, clock}: Context, player: Player) => {
  const tables = sql<{count: number}>`(
    select count(*) from (
      select from game_tables t
      where t.listed and t.system_id = s.id and ${isNewTo(db, player.id, clock.now())}
      order by t.price_cents limit ${COUNT_CAP}
    ) capped)`;
  const systems = await db
    .selectFrom('gameSystems as s')
    .crossJoinLateral(tables.as('tables'))
    .select(['s.id', 's.name', 'tables.count'])
    .where(eb => eb.not(eb('s.id', '=', anyOf(player.systemIds))))
    .where('tables.count', '>', 0)
    .orderBy('s.position')
    .limit(MAX_OTHER_SYSTEMS)
    .execute();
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
    const {length} = await topTables(
      searchFor(ctx, player, {...filters, lat, lng}, COUNT_CAP),
    );
    if (length) {
      widenings.push({kind, filters, system: null, ...counted(length)});
    }
  }
  return widenings.length ? widenings : otherSystems(ctx, player);
};
