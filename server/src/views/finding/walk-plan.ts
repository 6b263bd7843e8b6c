import {indexesOf} from '@vairolar/core/rules/masks';
import type {Criteria} from '../../db/finding/conditions';
import {boxAround} from '../../db/finding/distance';
import {shelfOf} from './listings';
import type {Search} from './search';
import {tiersFor, type Tier} from './tiers';

const ANY_DISTANCE_KM = 30_000;
const MOST_OF_BRAZIL_KM = 2400;
const FIRST_RING_KM = 5;
const RING_EDGES_KM = [25, 120, 400, 900];
const BEFORE_ANY_TABLE = {createdAt: '-infinity', id: '0'.repeat(32)};

/** For a score, about how far out the player has swiped its tables. */
export type SwipedKm = Partial<Record<number, number>>;

/** The first ring clears what the player has swiped, since each further ring reads all that again. */
const edgesPast = (swipedKm = 0) => {
  const first = FIRST_RING_KM + Math.min(1.15 * swipedKm, swipedKm + 100);
  const further = RING_EDGES_KM.filter(edge => edge > 1.3 * first);
  return first > MOST_OF_BRAZIL_KM
    ? [ANY_DISTANCE_KM]
    : [first, ...further, ANY_DISTANCE_KM];
};

const ringsWith = (edges: number[], criteria: Criteria) =>
  (criteria.format === 'online' ? [] : edges)
    .map((edge, index) => {
      const reach = Math.min(edge, criteria.maxKm ?? edge);
      return {
        beyond: edges[index - 1] ?? -1,
        reach,
        ...boxAround(criteria, reach),
      };
    })
    .filter(({beyond, reach}) => reach > beyond);

const shelvesOf = ({styleMasks, slotMask}: Tier) =>
  styleMasks.flatMap(styleMask =>
    indexesOf(slotMask).map(slot => shelfOf(styleMask, slot)),
  );

/**
 * Cuts each tier into steps, so that all the tables of one step come before all those of the next:
 * rings of in-person tables, then the online ones that follow a `createdAt` and `id`.
 */
export const planWalk = (
  {player, criteria, after}: Search,
  swipedKm: SwipedKm,
) =>
  tiersFor(player)
    .filter(tier => !after || tier.score <= after.score)
    .map(tier => {
      const start = after?.score === tier.score ? after : undefined;
      const rings = ringsWith(edgesPast(swipedKm[tier.score]), criteria).filter(
        ring => ring.reach >= (start?.km ?? 0),
      );
      const online = start?.km === Infinity ? start : BEFORE_ANY_TABLE;
      return {
        score: tier.score,
        slotMask: tier.slotMask,
        shelves: shelvesOf(tier),
        steps: criteria.format === 'in_person' ? rings : [...rings, online],
      };
    });
