import type {DeckFilters} from '@vairolar/core/api/finding/deck';
import type {Point} from '@vairolar/core/rules/geo';
import {cityById} from '../../catalog/cities';
import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import type {Criteria} from '../../db/finding/conditions';
import type {Database} from '../../db/prepared';

export type Player = Pick<
  Row<'users'>,
  'id' | 'cityId' | 'timeZone' | 'systemIds' | 'slotMask' | 'styleMask'
>;

export type DeckQuery = DeckFilters & Partial<Point>;

/** Where a table stands in a deck. `km` is infinite for an online table. */
export type Rank = {score: number; km: number; createdAt: Date; id: string};

/** Asks for the first `limit` tables of a player's deck, or those that follow `after`. */
export type Search = {
  database: Database;
  now: Date;
  player: Player;
  criteria: Criteria;
  limit: number;
  after?: Rank;
};

const originOf = (player: Player, {lat, lng}: Partial<Point>) => {
  const origin =
    lat === undefined || lng === undefined
      ? cityById(player.cityId ?? '')
      : {lat, lng};
  if (!origin) {
    throw new Error(`User ${player.id} lives in no known town`);
  }
  return {lat: origin.lat, lng: origin.lng};
};

export const searchFor = (
  ctx: Context,
  player: Player,
  query: DeckQuery,
  limit: number,
): Search => ({
  database: ctx,
  now: ctx.clock.now(),
  player,
  criteria: {
    ...query,
    ...originOf(player, query),
    systemIds: query.systemId ? [query.systemId] : player.systemIds,
  },
  limit,
});
