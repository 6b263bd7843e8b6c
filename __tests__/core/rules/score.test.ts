import fc from 'fast-check';
import {maskOf} from '@vairolar/core/rules/masks';
import {matchScore} from '@vairolar/core/rules/score';
import {styleMaskOf, STYLES, stylesOf} from '@vairolar/core/rules/styles';

const SLOTS = [...Array(21).keys()];

const tasteOf = ({slots, styles}) => ({
  slotMask: maskOf(slots),
  styleMask: styleMaskOf(styles),
});
const scoreOf = (player, table) => matchScore(tasteOf(player), tasteOf(table));

const exactScore = (player, table) => {
  const [[sharedSlots, slots], [sharedStyles, styles]] = [
    'slots',
    'styles',
  ].map(kind => [
    BigInt(table[kind].filter(each => player[kind].includes(each)).length),
    BigInt(table[kind].length),
  ]);
  const numerator = 60n * sharedSlots * styles + 40n * sharedStyles * slots;
  const denominator = slots * styles;
  const roundsUp = 2n * (numerator % denominator) >= denominator;
  return Number(numerator / denominator) + (roundsUp ? 1 : 0);
};

const everyOverlap = all =>
  all.flatMap((_, last) =>
    Array.from({length: last + 2}, (__, shared) => ({
      table: all.slice(0, last + 1),
      player: all.slice(0, shared),
    })),
  );

test.each([
  ['the same slots and styles', [14, 17], ['combat'], 100],
  ['more slots and styles than the table', SLOTS, STYLES, 100],
  ['half the slots and the style', [14], ['combat'], 70],
  ['only the slots', [14, 17], ['roleplay'], 60],
  ['only the style', [0], ['combat'], 40],
  ['nothing in common', [0], ['roleplay'], 0],
])('scores a player with %s', (_, slots, styles, score) => {
  expect(scoreOf({slots, styles}, {slots: [14, 17], styles: ['combat']})).toBe(
    score,
  );
});

test('22.5 rounds up, not to the even number', () => {
  expect(
    scoreOf(
      {slots: [0, 1, 2], styles: ['roleplay']},
      {slots: SLOTS.slice(0, 8), styles: ['combat']},
    ),
  ).toBe(23);
});

test('all 2,268 possible overlaps agree with exact arithmetic', () => {
  const pairs = everyOverlap(SLOTS).flatMap(slots =>
    everyOverlap(STYLES).map(styles => [
      {slots: slots.player, styles: styles.player},
      {slots: slots.table, styles: styles.table},
    ]),
  );
  expect(pairs).toHaveLength(2268);
  expect(
    pairs.filter(pair => scoreOf(...pair) !== exactScore(...pair)),
  ).toEqual([]);
});

const anyStyles = fc.subarray([...STYLES], {minLength: 1});

test('any two tastes agree with exact arithmetic', () => {
  const tastes = fc.record({
    slots: fc.subarray(SLOTS, {minLength: 1}),
    styles: anyStyles,
  });
  fc.assert(
    fc.property(tastes, tastes, (player, table) => {
      expect(scoreOf(player, table)).toBe(exactScore(player, table));
    }),
    {seed: 20, numRuns: 500},
  );
});

test('a table with no session to come scores on style alone', () => {
  expect(
    scoreOf({slots: SLOTS, styles: STYLES}, {slots: [], styles: ['combat']}),
  ).toBe(40);
});

test('styles survive being stored as a mask', () => {
  fc.assert(
    fc.property(anyStyles, styles => {
      expect(stylesOf(styleMaskOf(styles))).toEqual(styles);
    }),
    {seed: 20},
  );
});
