import {matchScore, type Taste} from '@vairolar/core/rules/score';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import {STYLES} from '@vairolar/core/rules/styles';

export const lowBits = (count: number) => (1 << count) - 1;

const STYLE_MASKS = Array.from(
  {length: lowBits(STYLES.length)},
  (_, index) => index + 1,
);

/** The tables with one of `styleMasks` that have `all`, `part` or `any` of their slots in `slotMask`. */
export type Section = {
  styleMasks: number[];
  slotMask: number;
  overlap: 'all' | 'part' | 'any';
  /** None of them scores more. With `all`, each scores exactly this. */
  ceiling: number;
};

/** Style masks that add the same to this player's score, grouped. */
const styleGroups = ({styleMask: liked}: Taste) => {
  const worth = (styleMask: number) =>
    matchScore({styleMask: liked, slotMask: 0}, {styleMask, slotMask: 1});
  return [...new Set(STYLE_MASKS.map(worth))]
    .sort((a, b) => b - a)
    .map(points => STYLE_MASKS.filter(mask => worth(mask) === points));
};

/**
 * Splits every possible table into at most nine sections, the most promising first.
 * The perfect matches, and the tables at hours when the player is busy, can be any
 * number, so each such section has one score and is walked in order. The others are
 * reached only once a better one of like size is used up, so reading them whole is cheap.
 */
export const sectionsFor = (player: Taste) => {
  const free = player.slotMask;
  const busy = lowBits(SLOT_COUNT) & ~free;
  const section = (
    styleMasks: number[],
    overlap: Section['overlap'],
    slotMask: number,
  ): Section => {
    const best = matchScore(player, {slotMask, styleMask: styleMasks[0] ?? 0});
    const ceiling = overlap === 'part' ? best - 1 : best;
    return {styleMasks, slotMask, overlap, ceiling};
  };
  const [liked = [], ...others] = styleGroups(player);
  return [
    section(liked, 'all', free),
    section(liked, 'part', free),
    ...others.map(styles => section(styles, 'any', free)),
    ...[liked, ...others].map(styles => section(styles, 'all', busy)),
  ]
    .filter(({slotMask}) => slotMask)
    .sort((a, b) => b.ceiling - a.ceiling);
};
