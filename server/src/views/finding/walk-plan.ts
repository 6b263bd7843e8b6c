import type {Criteria} from '../../db/finding/conditions';
import {boxAround} from '../../db/finding/distance';
import {bandsFor, type Band} from './bands';
import type {Search} from './search';

const ANY_DISTANCE_KM = 30_000;
const MOST_OF_BRAZIL_KM = 1500;
const RING_EDGES_KM = [15, 70, 200, 450, 900];

/** The first ring clears what the player has swiped, since each further ring reads all that again. */
const edgesPast = (swipedKm: number) => {
  const first = 3 + 1.15 * swipedKm;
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

/**
 * Cuts the deck into bands and steps, so that all the tables of one step come before all those of
 * the next. A step takes the in-person tables in its ring, and the online ones made `since` then.
 */
export const planWalk = (
  {player, criteria, after}: Search,
  swipedKm: number,
) => {
  const rings = ringsWith(edgesPast(swipedKm), criteria);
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
    .map(band => ({
      steps: stepsThrough(band),
      scores: `[${band.low},${band.high}]`,
      ...band,
    }));
};
