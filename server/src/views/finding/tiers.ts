import {matchScore, type Taste} from '@vairolar/core/rules/score';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import {STYLES} from '@vairolar/core/rules/styles';

const ALL_SLOTS = 2 ** SLOT_COUNT - 1;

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
    for (let styleMask = 1; styleMask < 2 ** STYLES.length; styleMask++) {
      const score = matchScore(player, {slotMask, styleMask});
      const tier = tiers.get(score) ?? {score, slotMask, styleMasks: []};
      tier.styleMasks.push(styleMask);
      tiers.set(score, tier);
    }
  }
  return [...tiers.values()].sort((a, b) => b.score - a.score);
};
