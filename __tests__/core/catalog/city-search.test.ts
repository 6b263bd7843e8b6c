import {allCities} from '../../../server/src/catalog/cities';
import {searchCities} from '../../../server/src/catalog/city-search';
import {
  CITY_NICKNAMES,
  WELL_KNOWN_CITIES,
} from '../../../server/src/catalog/well-known-cities';

const label = city => `${city.name}/${city.state}`;
const found = typed => searchCities(typed).map(label);

test.each([
  ['sao paulo', 'São Paulo/SP'],
  ['SÃO PAULO - SP', 'São Paulo/SP'],
  ['saopaulo', 'São Paulo/SP'],
  ['sao pa', 'São Paulo/SP'],
  ['Sa\u0303o Lui\u0301s', 'São Luís/MA'],
  ['santa barbara doeste', "Santa Bárbara d'Oeste/SP"],
  ['Santa Bárbara d’Oeste', "Santa Bárbara d'Oeste/SP"],
  ['santa barbara d´oeste', "Santa Bárbara d'Oeste/SP"],
  ['ji parana', 'Ji-Paraná/RO'],
  ['mogi-mirim', 'Mogi Mirim/SP'],
  ['bom jesus/pi', 'Bom Jesus/PI'],
  ['campinas sp', 'Campinas/SP'],
  ['campinas s', 'Campinas/SP'],
  ['Palmas (PR)', 'Palmas/PR'],
  ['Niterói, RJ', 'Niterói/RJ'],
  ['Sto. André', 'Santo André/SP'],
  ['sta maria rs', 'Santa Maria/RS'],
  ['pres. prudente', 'Presidente Prudente/SP'],
  ['S. Paulo', 'São Paulo/SP'],
  ['sampa', 'São Paulo/SP'],
  ['BH', 'Belo Horizonte/MG'],
  ['bh mg', 'Belo Horizonte/MG'],
  ['poa', 'Porto Alegre/RS'],
  ['poa sp', 'Poá/SP'],
  ['floripa', 'Florianópolis/SC'],
  ['rio', 'Rio de Janeiro/RJ'],
  ['bsb', 'Brasília/DF'],
  ['belem', 'Belém/PA'],
  ['campo grande', 'Campo Grande/MS'],
  ['noronha', 'Fernando de Noronha/PE'],
])('%j finds %s first', (typed, city) => {
  expect(found(typed)[0]).toBe(city);
});

test('lists every Bom Jesus before the longer names', () => {
  expect(found('bom jesus').slice(0, 5).sort()).toEqual(
    ['PB', 'PI', 'RN', 'RS', 'SC'].map(state => `Bom Jesus/${state}`),
  );
});

test('puts a capital before its namesake', () => {
  expect(found('rio branco').slice(0, 2)).toEqual([
    'Rio Branco/AC',
    'Rio Branco/MT',
  ]);
});

test('orders by whole name, start of the name, start of a word, then any part', () => {
  expect(found('lapa')).toEqual([
    'Lapa/PR',
    'Lapão/BA',
    'Bom Jesus da Lapa/BA',
    'São José da Lapa/MG',
    'Virgem da Lapa/MG',
    'Vila Pavão/ES',
  ]);
});

test('suggests the big capitals before anything is typed', () => {
  expect(found(' ').slice(0, 3)).toEqual([
    'São Paulo/SP',
    'Rio de Janeiro/RJ',
    'Brasília/DF',
  ]);
});

test.each(['a', 'sao p'])('%j gives twenty different towns', typed => {
  expect(found(typed)).toHaveLength(20);
  expect(new Set(found(typed)).size).toBe(20);
});

test.each(['valkaria', 'curitiba ba', '%', '.*', '🎲'])(
  '%j finds nothing',
  typed => {
    expect(found(typed)).toEqual([]);
  },
);

test('every town comes first for its own name and state', () => {
  const labels = allCities().map(label);
  expect(labels.filter(each => found(each)[0] !== each)).toEqual([]);
});

test('the well-known and nicknamed towns all exist', () => {
  const labels = new Set(allCities().map(label));
  expect(
    [...WELL_KNOWN_CITIES, ...Object.keys(CITY_NICKNAMES)].filter(
      each => !labels.has(each),
    ),
  ).toEqual([]);
});
