import fc from 'fast-check';
import {priceCents, typedAmount, typedPrice} from '@vairolar/core/fields/money';
import {formatCents} from '@vairolar/core/rules/money';
import {cleaned, expectRefusal} from './checking';

const tooHigh = {pt: /passar de R\$\s2\.000,00/, en: /above R\$2,000\.00/};
const belowZero = {pt: /menor que zero/, en: /below zero/};
const fraction = {pt: /fração de centavo/, en: /fractions of a cent/};
const notAnAmount = {pt: /valor como 49,90/, en: /amount like 49\.90/};

describe('a typed price', () => {
  test.each([
    ['50', 5000],
    ['49,90', 4990],
    ['49.9', 4990],
    ['49,9', 4990],
    ['R$\u00a019,99', 1999],
    ['r$50', 5000],
    ['50 R$', 5000],
    ['$50', 5000],
    ['50 reais', 5000],
    ['1 real', 100],
    ['50,', 5000],
    [',50', 50],
    ['050', 5000],
    ['1.200', 120_000],
    ['1.200,50', 120_050],
    ['1,200.50', 120_050],
    ['1 200,50', 120_050],
    ['1200,5', 120_050],
    ['2.000,00', 200_000],
    ['0', 0],
    ['0,00', 0],
    ['\u202aR$ 35,00\u202c\n', 3500],
  ])('%j is %i cents', (typed, cents) => {
    expect(cleaned(typedPrice, typed)).toBe(cents);
  });

  test.each([
    ['2.000,01', tooHigh],
    ['1.000.000', tooHigh],
    ['99999999999999999999', tooHigh],
    ['-5', belowZero],
    ['R$ -5', belowZero],
    ['-R$ 5,00', belowZero],
    ['–5', belowZero],
    ['12,3456', fraction],
    ['0,005', fraction],
    ['1.200,505', fraction],
    ['', notAnAmount],
    ['R$', notAnAmount],
    [',', notAnAmount],
    ['cinquenta', notAnAmount],
    ['30 a 50', notAnAmount],
    ['49 90', notAnAmount],
    ['49,,90', notAnAmount],
    ['1e3', notAnAmount],
    ['2 mil', notAnAmount],
    ['5R$0', notAnAmount],
  ])('%j is refused with its cause', (typed, cause) => {
    expectRefusal(typedPrice, typed, cause);
  });
});

test.each([
  [200_001, tooHigh],
  [-1, belowZero],
  [49.9, fraction],
])('a price of %d cents is refused with its cause', (cents, cause) => {
  expectRefusal(priceCents, cents, cause);
});

const plainly = mark => cents =>
  `${Math.floor(cents / 100)}${mark}${String(cents % 100).padStart(2, '0')}`;

test.each([
  ['as shown in Portuguese', cents => formatCents(cents, 'pt')],
  ['as shown in English', cents => formatCents(cents, 'en')],
  ['with only a comma', plainly(',')],
  ['with only a point', plainly('.')],
  ['without trailing zeros', cents => String(cents / 100)],
])('any amount written %s reads back to the cent', (_, write) => {
  fc.assert(
    fc.property(fc.oneof(fc.nat(200_000), fc.nat(2_000_000_000)), cents => {
      expect(cleaned(typedAmount, write(cents))).toBe(cents);
    }),
    {seed: 20, numRuns: 500},
  );
});
