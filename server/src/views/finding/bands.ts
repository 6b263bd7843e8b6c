import {matchScore, type Taste} from '@vairolar/core/rules/score';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import {STYLES} from '@vairolar/core/rules/styles';

/** The scores from `low` to `high`, and the shelves where tables with such a score can be. */
export type Band = {low: number; high: number; shelves: number[]};

/**
 * A shelf holds the listings of one style mask and slot. A table counts on the shelf of the
 * first slot that it shares with the player, or else of its own first, which bounds its score.
 */
const shelvesFor = (player: Taste) => {
  const shelves = [];
  for (let styleMask = 1; styleMask < 2 ** STYLES.length; styleMask++) {
    const forStylesAlone = matchScore(player, {styleMask, slotMask: 0});
    for (let slot = 0; slot < SLOT_COUNT; slot++) {
      const high = matchScore(player, {styleMask, slotMask: 1 << slot});
      const low = Math.min(high, forStylesAlone + 1);
      shelves.push({number: styleMask * SLOT_COUNT + slot, low, high});
    }
  }
  return shelves;
};

/**
 * Covers every score, the best first. Any number of tables can be perfect, or share no slot,
 * so each such score is a band of its own, which is read only as far as need be. A band of mixed
 * scores is read whole, but only when a better one of like size has failed to fill the page.
 */
export const bandsFor = (player: Taste) => {
  const shelves = shelvesFor(player);
  const lows = new Set([0]);
  for (const {low, high} of shelves) {
    lows.add(high);
    if (low === high) {
      lows.add(high + 1);
    }
  }
  return [...lows]
    .sort((a, b) => b - a)
    .map((low, index, sorted): Band => {
      const high = (sorted[index - 1] ?? low + 1) - 1;
      const within = shelves.filter(
        shelf => shelf.low <= high && shelf.high >= low,
      );
      return {low, high, shelves: within.map(shelf => shelf.number)};
    })
    .filter(band => band.shelves.length);
};
