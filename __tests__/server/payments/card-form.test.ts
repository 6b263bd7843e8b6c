import {checkInput} from '@vairolar/core/check-input';
import {cardForm} from '@vairolar/core/fields/card';
import {TYPED_CARD} from './paid-table';

const check = changes =>
  checkInput(cardForm('2027-01-31'), {...TYPED_CARD, ...changes}, 'en');

test.each([
  ['Visa with spaces', ' 4111 1111 1111 1111 ', '4111111111111111'],
  ['Mastercard with dots', '5555.5555.5555.4444', '5555555555554444'],
  [
    'a paste from a messenger',
    '\u202a4111\u00a01111-1111-1111\u202c',
    '4111111111111111',
  ],
  ['American Express', '3782 822463 10005', '378282246310005'],
  ['Elo', '6362 9700 0045 7013', '6362970000457013'],
  ['Hipercard', '6062 8256 2425 4001', '6062825624254001'],
  ['Hipercard of 19 digits', '3841 0011 1122 2233 334', '3841001111222233334'],
])('the number may be %s', (_, typed, number) => {
  expect(check({number: typed})).toMatchObject({value: {number}});
});

test.each([
  '08/31',
  '8/31',
  '0831',
  '08 / 31',
  '08-31',
  '08.31',
  '08/2031',
  '082031',
])('the expiry %j is August 2031', expiry => {
  expect(check({expiry})).toMatchObject({
    value: {expiryMonth: 8, expiryYear: 2031},
  });
});

test('a card is good to the last day of its month', () => {
  expect(check({expiry: '01/27'}).ok).toBe(true);
});

test.each([
  ['number', '', /Type the card number/],
  ['number', '4111 1111 1111 1112', /wrong or missing/],
  ['number', '4111 1111 1111 111', /wrong or missing/],
  ['number', '4111 1111 1111 111l', /wrong or missing/],
  ['expiry', '12/26', /expired/],
  ['expiry', '13/31', /month and year/],
  ['expiry', '12/3', /month and year/],
  ['expiry', '131', /month and year/],
  ['securityCode', '12', /3 or 4 digits/],
  ['holder', '  ', /empty/],
])('%s %j is refused with its cause', (field, typed, cause) => {
  expect(check({[field]: typed}).fields).toEqual({
    [field]: expect.stringMatching(cause),
  });
});
