import * as v from 'valibot';
import {problem} from '../language';
import {formatCents} from '../rules/money';
import {tidy} from './text';

const MAX_PRICE_CENTS = 200_000;

// A mark before exactly three digits groups thousands; before one or two it starts the cents.
const AMOUNT = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:[.,](\d{0,2}))?$/;
const CURRENCY = /^r?\$|(?:r?\$|reais|real)$/gi;

const belowZero = problem(
  'O valor não pode ser menor que zero.',
  'The amount cannot be below zero.',
);
const fractionOfCent = problem(
  'Não há fração de centavo: use até duas casas decimais.',
  'There are no fractions of a cent: use at most two decimals.',
);

const toCents = (amount: string) => {
  const [, reais = '', , cents = ''] = AMOUNT.exec(amount) ?? [];
  return Number(reais.replace(/\D/g, '') + cents.padEnd(2, '0'));
};

/** Reais as people type them, such as "R$ 1.200,50" or "49.9", to whole cents. */
export const typedAmount = v.pipe(
  v.string(),
  v.transform(typed =>
    tidy(typed).replace(CURRENCY, '').replace(/\s+/g, ' ').trim(),
  ),
  v.check(text => !/^[-−–]/.test(text), belowZero),
  v.check(
    text => AMOUNT.test(text) || !/[.,]\d{3,}$/.test(text),
    fractionOfCent,
  ),
  v.check(
    text => /\d/.test(text) && AMOUNT.test(text),
    problem('Digite um valor como 49,90.', 'Type an amount like 49.90.'),
  ),
  v.transform(toCents),
);

export const priceCents = v.pipe(
  v.number(),
  v.minValue(0, belowZero),
  v.maxValue(
    MAX_PRICE_CENTS,
    problem(
      `O preço não pode passar de ${formatCents(MAX_PRICE_CENTS, 'pt')}.`,
      `The price cannot be above ${formatCents(MAX_PRICE_CENTS, 'en')}.`,
    ),
  ),
  v.integer(fractionOfCent),
);

export const typedPrice = v.pipe(typedAmount, priceCents);
