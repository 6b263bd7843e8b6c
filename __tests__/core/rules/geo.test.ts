import fc from 'fast-check';
import {distanceKm, movedBy} from '@vairolar/core/rules/geo';

const between = (min, max) =>
  fc.integer({min: min * 1000, max: max * 1000}).map(n => n / 1000);

test('São Paulo is about 360 km from Rio, and none from itself', () => {
  const saoPaulo = {lat: -23.55, lng: -46.63};
  expect(distanceKm(saoPaulo, {lat: -22.91, lng: -43.17})).toBeCloseTo(360, -1);
  expect(distanceKm(saoPaulo, saoPaulo)).toBe(0);
});

test('a move of up to 50 km in Brazil covers its distance within 1%', () => {
  const points = fc.record({lat: between(-34, 5), lng: between(-74, -32)});
  fc.assert(
    fc.property(
      points,
      between(-35, 35),
      between(-35, 35),
      (from, north, east) => {
        const asked = Math.hypot(north, east);
        const covered = distanceKm(from, movedBy(from, north, east));
        expect(Math.abs(covered - asked)).toBeLessThanOrEqual(asked / 100);
      },
    ),
    {seed: 20, numRuns: 500},
  );
});
