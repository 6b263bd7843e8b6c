import type {Criteria} from '../../db/finding/conditions';
import {boxAround} from '../../db/finding/distance';
import {bandsFor, type Band} from './bands';
import type {Search} from './search';

const ANY_DISTANCE_KM = 30_000;
const RING_EDGES_KM = [3, 12, 50, 200, 800, ANY_DISTANCE_KM];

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

/**
 * Cuts the deck into bands and steps, so that all the tables of one step come before all those of
 * the next. A step takes the in-person tables in its ring, and the online ones made `since` then.
 */
export const planWalk = ({player, criteria, after}: Search) => {
  const rings = ringsWith(RING_EDGES_KM, criteria);
  const [everywhere] = ringsWith([ANY_DISTANCE_KM], criteria);
  const online = (since: Date | '-infinity' = '-infinity') => ({
    since: criteria.format === 'in_person' ? null : since,
  });

  const stepsThrough = ({low, high}: Band) => {
    if (low < high) {
      return [{...everywhere, ...online()}];
    }
    if (after?.score !== low) {
      return [...rings, online()];
    }
    return after.km === Infinity
      ? [online(after.createdAt)]
      : [...rings.filter(ring => ring.reach >= after.km), online()];
  };

  return bandsFor(player)
    .filter(band => !after || band.low <= after.score)
    .map(band => ({steps: stepsThrough(band), ...band}));
};
