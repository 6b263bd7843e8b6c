import {feeFor} from '@vairolar/core/rules/money';

test.each([
  [5000, 500],
  [4999, 499],
  [10, 1],
  [9, 0],
  [200_000, 20_000],
])('the fee on %i cents is %i, and nothing for a founder', (amount, fee) => {
  expect(feeFor(amount, {isFounder: false})).toBe(fee);
  expect(feeFor(amount, {isFounder: true})).toBe(0);
});
