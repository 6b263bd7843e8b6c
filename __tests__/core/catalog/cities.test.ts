import {tzOffset} from '@date-fns/tz';
import {distanceKm} from '@vairolar/core/rules/geo';
import {UTC_OFFSETS} from '@vairolar/core/rules/slots';
import {allCities, cityById} from '../../../server/src/catalog/cities';

const town = label =>
  allCities().find(city => `${city.name}/${city.state}` === label);

test('holds all 5,571 towns, each under its own IBGE code', () => {
  expect(allCities()).toHaveLength(5571);
  expect(
    allCities().filter(
      city => !/^\d{7}$/.test(city.id) || cityById(city.id) !== city,
    ),
  ).toEqual([]);
});

test('finds a town by its code, and nothing by an unknown one', () => {
  expect(cityById('3550308')).toEqual({
    id: '3550308',
    name: 'São Paulo',
    state: 'SP',
    lat: expect.closeTo(-23.55, 1),
    lng: expect.closeTo(-46.63, 1),
    timeZone: 'America/Sao_Paulo',
  });
  expect(cityById('0000000')).toBeUndefined();
});

test.each(['2027-01-15', '2027-07-15'])(
  "on %s the towns are at Brazil's four offsets",
  date => {
    const zones = [...new Set(allCities().map(city => city.timeZone))];
    expect(new Set(zones.map(zone => tzOffset(zone, new Date(date))))).toEqual(
      new Set(UTC_OFFSETS),
    );
  },
);

test.each([
  ['Fernando de Noronha/PE', '23:00'],
  ['São Paulo/SP', '22:00'],
  ['Recife/PE', '22:00'],
  ['Manaus/AM', '21:00'],
  ['Cuiabá/MT', '21:00'],
  ['Tabatinga/AM', '20:00'],
  ['Tabatinga/SP', '22:00'],
  ['Rio Branco/AC', '20:00'],
])('at 01:00 UTC the clocks of %s show %s', (label, time) => {
  const clock = new Intl.DateTimeFormat('pt-BR', {
    timeZone: town(label).timeZone,
    timeStyle: 'short',
  });
  expect(clock.format(new Date('2027-01-16T01:00Z'))).toBe(time);
});

test('only Brasília and an island have no town of their state nearby', () => {
  const sparseStates = ['AC', 'AM', 'AP', 'MS', 'MT', 'PA', 'RO', 'RR'];
  const strays = allCities().filter((city, _, cities) => {
    const farKm = sparseStates.includes(city.state) ? 300 : 110;
    return !cities.some(
      other =>
        other.state === city.state &&
        other !== city &&
        distanceKm(city, other) < farKm,
    );
  });
  expect(strays.map(city => city.name)).toEqual([
    'Brasília',
    'Fernando de Noronha',
  ]);
});

test('no two towns share a point', () => {
  expect(new Set(allCities().map(({lat, lng}) => `${lat} ${lng}`)).size).toBe(
    allCities().length,
  );
});

test.each([
  ['Jutaí/AM', 'Fonte Boa/AM', 100],
  ['Ingazeira/PE', 'Tabira/PE', 20],
  ['São Bento/PB', 'Paulista/PB', 30],
  ['Campo Grande/AL', 'Girau do Ponciano/AL', 20],
])(
  '%s is beside %s, not at a village of the same name',
  (label, neighbour, km) => {
    expect(distanceKm(town(label), town(neighbour))).toBeLessThan(km);
  },
);
