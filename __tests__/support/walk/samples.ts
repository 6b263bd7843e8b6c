import * as v from 'valibot';
import {TEST_CARDS} from '../../../dev/server/provider/fake-provider';
import {CITIES} from '../server/forms';
import {OPERATOR} from './routes';

const MAX_COMBINATIONS = 12;

/** For fields whose schema does not say what would be accepted. */
const BY_NAME = {
  email: OPERATOR,
  code: '123456',
  systemId: 'dnd5e',
  systems: 'dnd5e',
  cityId: CITIES.saoPaulo,
  lat: -23.55,
  lng: -46.63,
  radius: 50,
  maxKm: 50,
  pixKey: '52998224725',
  usdtAddress: `0x${'ab'.repeat(20)}`,
  number: TEST_CARDS.approved,
  expiry: '08/31',
  securityCode: '7391',
  holder: 'ANA C QUEIROZ',
};

const TEXT = 'Um texto qualquer';
const GUESSES = [TEXT, 2, 60, 2000, '2027-03-05', '19:00', '2027-01', '1000'];

const IN_FORMS = {...BY_NAME, kind: 'cpf', destination: BY_NAME.pixKey};

export const sampleText = name => IN_FORMS[name] ?? TEXT;

/** Every combination of each field's values or, when those are many, every value at least once. */
export const combine = (fields: Record<string, unknown[]>) => {
  const entries = Object.entries(fields);
  const sizes = entries.map(([, values]) => values.length);
  const product = some => some.reduce((total, size) => total * size, 1);
  const isFew = product(sizes) <= MAX_COMBINATIONS;
  const length = isFew ? product(sizes) : Math.max(...sizes);
  return Array.from({length}, (_, index) =>
    Object.fromEntries(
      entries.map(([name, values], at) => {
        const stride = isFew ? product(sizes.slice(0, at)) : 1;
        return [name, values[Math.floor(index / stride) % values.length]];
      }),
    ),
  );
};

const isId = schema =>
  v.is(schema, crypto.randomUUID()) && !v.is(schema, 'not-an-id');

const objectsFor = ({entries}, idsFor) => {
  const withFields = names =>
    combine(
      Object.fromEntries(
        names.map(name => [name, samplesOf(entries[name], idsFor, name)]),
      ),
    );
  const all = Object.keys(entries);
  const required = all.filter(name => !v.is(entries[name], undefined));
  const firstPage = all.filter(name => name !== 'after');
  return [
    ...withFields(required),
    ...(firstPage.length > required.length ? withFields(firstPage) : []).slice(
      0,
      3,
    ),
    ...(all.length > firstPage.length ? withFields(all) : []).slice(0, 1),
  ];
};

const candidatesFor = (schema, idsFor, name) => {
  if (schema.wrapped) {
    return samplesOf(schema.wrapped, idsFor, name);
  }
  if (schema.entries) {
    return objectsFor(schema, idsFor);
  }
  switch (schema.type) {
    case 'variant':
      return schema.options.flatMap(option => {
        const all = samplesOf(option, idsFor);
        return [...new Set([all[0], all.at(-1)])];
      });
    case 'array':
      return [
        Array(
          schema.pipe?.find(({type}) => type === 'length')?.requirement ?? 1,
        ).fill(samplesOf(schema.item, idsFor, name)[0]),
      ];
    case 'picklist':
      return schema.options;
    case 'literal':
      return [schema.literal];
  }
  return isId(schema)
    ? idsFor(name)
    : [sampleText(name), ...GUESSES, true]
        .filter(guess => v.is(schema, guess))
        .slice(0, 1);
};

/** Values that a schema accepts. `idsFor` answers real ids for a field's name. */
export const samplesOf = (schema, idsFor, name = '') =>
  candidatesFor(schema, idsFor, name).filter(sample => v.is(schema, sample));

/** The path to every field, to every list and to its first item. */
export const pathsIn = (value, path = []) =>
  (typeof value === 'object' && value ? Object.keys(value) : [])
    .slice(0, Array.isArray(value) ? 1 : undefined)
    .flatMap(key => [[...path, key], ...pathsIn(value[key], [...path, key])]);

export const valueAt = (value, path) =>
  path.reduce((inner, key) => inner[key], value);

export const replaceAt = (value, [key, ...rest], replacement) =>
  Object.assign(Array.isArray(value) ? [...value] : {...value}, {
    [key]: rest.length ? replaceAt(value[key], rest, replacement) : replacement,
  });
