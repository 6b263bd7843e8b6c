import {matchScore, type Taste} from '@vairolar/core/rules/score';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import {STYLES} from '@vairolar/core/rules/styles';

const ALL_SLOTS = 2 ** SLOT_COUNT - 1;
const STYLE_MASKS = Array.from(
  {length: 2 ** STYLES.length - 1},
  (_, index) => index + 1,
);

/** Every table with one of these style masks, and no slot outside `slotMask`, has this score. */
export type Tier = {score: number; slotMask: number; styleMasks: number[]};

/**
 * Most tables play only when the player is free, or only when they are busy. Their score then
 * depends on their styles alone, so they fall into a few tiers. The best comes first.
 */
export const tiersFor = (player: Taste) => {
  const tiers = new Map<number, Tier>();
  const busy = ALL_SLOTS & ~player.slotMask;
  for (const slotMask of [player.slotMask, busy].filter(Boolean)) {
    for (const styleMask of STYLE_MASKS) {
      const score = matchScore(player, {slotMask, styleMask});
      const tier = tiers.get(score) ?? {score, slotMask, styleMasks: []};
      tier.styleMasks.push(styleMask);
      tiers.set(score, tier);
    }
  }
  return [...tiers.values()].sort((a, b) => b.score - a.score);
};

/**
 * A table that plays partly when the player is free is in no tier. These are the style masks with
 * which one can reach `score`. At best it has all the player's free slots, and one more.
 */
export const stylesOfPartialMatches = (player: Taste, score: number) => {
  const busy = ALL_SLOTS & ~player.slotMask;
  const slotMask = player.slotMask | (busy & -busy);
  return STYLE_MASKS.filter(
    styleMask => busy && matchScore(player, {slotMask, styleMask}) >= score,
  );
};
