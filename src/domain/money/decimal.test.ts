import { LIMITS } from '../records/limits';
import { rescale, toDecimal } from './decimal';

test.each([
  [0, 0, '0'],
  [0, 2, '0.00'],
  [5, 3, '0.005'],
  [123450, 2, '1234.50'],
  [1999999999999999, 4, '199999999999.9999'],
])('%d with %d decimals is %s', (amount, exponent, expected) => {
  expect(toDecimal(amount, exponent)).toBe(expected);
});

test.each([
  [1999, 2, 2, { ok: true, amount: 1999 }],
  [1999, 2, 3, { ok: true, amount: 19990 }],
  [50000, 2, 0, { ok: true, amount: 500 }],
  [0, 4, 0, { ok: true, amount: 0 }],
  [9999999999, 0, 2, { ok: true, amount: 999999999900 }],
  [LIMITS.amount, 3, 3, { ok: true, amount: LIMITS.amount }],
  [1999, 2, 0, { ok: false, problem: 'wouldRound' }],
  [1, 3, 2, { ok: false, problem: 'wouldRound' }],
  [10000000000, 0, 2, { ok: false, problem: 'tooLarge' }],
  [LIMITS.amount, 0, 4, { ok: false, problem: 'tooLarge' }],
])('%d from %d decimals to %d gives %j', (amount, from, to, expected) => {
  expect(rescale(amount, from, to)).toEqual(expected);
});
