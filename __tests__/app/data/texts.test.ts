import {en} from '~/data/texts/en';
import {pt} from '~/data/texts/pt';
import {$language, chooseLanguage} from '~/store/language';
import {
  formatDuration,
  formatInstant,
  formatRelative,
  toCalendar,
} from '~/utils/dates';
import {formatDistance, formatPrice} from '~/utils/labels';
import {slotName} from '~/utils/week';
import {startDataLayer} from './start-data-layer';

/** Each key, with the values that its text takes. */
const keysOf = (texts: object, prefix = ''): string[] =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [prefix + key, ...new Set(text.match(/{{(?!count)\w+/g)?.sort())].join(
          ' ',
        )
      : keysOf(text, `${prefix}${key}.`),
  );

test('every text exists in both languages, with the same values in it', () => {
  expect(keysOf(en).sort()).toEqual(keysOf(pt).sort());
});

test.each([
  ['en-GB', 'en'],
  ['pt-BR', 'pt'],
  ['es-AR', 'pt'],
])(
  'until a language is chosen, a phone in %s gets %s',
  async (locale, language) => {
    await startDataLayer();
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValueOnce({locale});

    chooseLanguage(null);

    expect($language.get()).toBe(language);
  },
);

describe('in Portuguese', () => {
  const start = '2027-01-16T01:00:00Z';

  beforeEach(async () => {
    await startDataLayer();
    chooseLanguage('pt');
  });

  test('Friday at 22:00 in São Paulo is 20:00 in Rio Branco', () => {
    expect(formatInstant(start, -180)).toBe('Sex, 15 de jan às 22:00');
    expect(toCalendar(start, -300)).toEqual({
      date: '2027-01-15',
      time: '20:00',
    });
    expect(slotName(14)).toBe('Sexta à noite');
  });

  test('a deadline never looks later than it is', () => {
    expect(formatRelative(start, new Date('2027-01-15T23:10:00Z'))).toBe(
      'em 1 hora',
    );
    expect(formatRelative(start, new Date('2027-01-14T12:00:00Z'))).toBe(
      'em 37 horas',
    );
  });

  test('prices, distances and lengths read as people write them', () => {
    expect([0, 4990].map(formatPrice)).toEqual(['Grátis', 'R$\u00a049,90']);
    expect([0.01, 3.24, 41.6].map(formatDistance)).toEqual([
      '0,1\u00a0km',
      '3,2\u00a0km',
      '42\u00a0km',
    ]);
    expect([30, 180, 210].map(formatDuration)).toEqual([
      '30 min',
      '3 h',
      '3 h 30 min',
    ]);
  });
});
