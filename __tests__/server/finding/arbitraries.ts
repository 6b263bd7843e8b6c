import fc from 'fast-check';
import {STYLES} from '@vairolar/core/rules/styles';
import {range} from '../../../bench/data/loader';
import {CITIES, freeAt} from '../../support/server/forms';

export const SYSTEMS = ['dnd5e', 'tormenta20', 'vampire'];

const degrees = (min, max) =>
  fc.noBias(fc.integer({min: min * 1e4, max: max * 1e4})).map(n => n / 1e4);
export const anyPosition = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({lat: degrees(-24, -23), lng: degrees(-47, -46)}),
  },
  fc.record({lat: degrees(-33, 5), lng: degrees(-74, -34)}),
  fc.constantFrom(
    {lat: -23.55, lng: -46.64},
    {lat: 23.55, lng: 133.36},
    {lat: -90, lng: 0},
    {lat: 0, lng: -180},
  ),
);
const sometimes = arbitrary =>
  fc.oneof({weight: 2, arbitrary: fc.constant(undefined)}, arbitrary);
export const anyQuery = fc
  .tuple(
    fc.option(anyPosition),
    fc.record({
      systemId: sometimes(fc.constantFrom(...SYSTEMS)),
      format: sometimes(fc.constantFrom('online', 'in_person')),
      minPriceCents: sometimes(fc.constantFrom(0, 1, 2000)),
      maxPriceCents: sometimes(fc.constantFrom(0, 2000, 5000)),
      maxKm: sometimes(fc.constantFrom(1, 12, 30, 500, 3000, 20_000)),
      beginnersWelcome: sometimes(fc.boolean()),
      publicVenue: sometimes(fc.boolean()),
    }),
  )
  .map(([position, filters]) => ({...position, ...filters}));
export const anyProfile = fc.record({
  cityId: fc.constantFrom(...Object.values(CITIES)),
  systems: fc.subarray(SYSTEMS.slice(1)).map(others => ['dnd5e', ...others]),
  styles: fc.subarray([...STYLES], {minLength: 1}),
  availability: fc
    .subarray(range(21), {minLength: 1})
    .map(slots => freeAt(...slots)),
});
