import fc from 'fast-check';
import { LIMITS } from '../records/limits';
import { apportion } from './apportion';

const total = amounts => amounts.reduce((sum, one) => sum + BigInt(one), 0n);

test.each([
  [10000, [50000, 100000, 23300, 20000], [2587, 5173, 1205, 1035]],
  [
    70000,
    [750000, 500000, 250000, 250000, 250000],
    [26250, 17500, 8750, 8750, 8750],
  ],
  [101, [500, 500, 500], [34, 34, 33]],
  [900, [100, 200], [100, 200]],
  [0, [100, 200], [0, 0]],
  [50, [], []],
])('%d over %j gives %j', (money, owed, shares) => {
  expect(apportion(money, owed)).toEqual(shares);
});

test('the most debts at the largest amount still add up', () => {
  const owed = Array.from(
    { length: LIMITS.debts },
    (_, i) => LIMITS.amount - i,
  );
  expect(total(apportion(LIMITS.amount, owed))).toBe(BigInt(LIMITS.amount));
});

test('shares add up, stay within what is owed, and round up by largest remainder', () => {
  const amount = fc.oneof(
    fc.nat(5),
    fc.nat(1_000_000),
    fc.integer({ min: 0, max: LIMITS.amount }),
    fc.integer({ min: LIMITS.amount - 5, max: LIMITS.amount }),
  );
  const debts = fc.array(amount, { minLength: 1 }).filter(total);

  fc.assert(
    fc.property(amount, debts, (money, owed) => {
      const shares = apportion(money, owed);
      const allOwed = total(owed);
      const shared = money < allOwed ? BigInt(money) : allOwed;
      expect(String(total(shares))).toBe(String(shared));
      expect(shares.filter((share, i) => share > owed[i])).toEqual([]);

      // Ranked by remainder and then by place, those rounded up come first.
      const roundedUp = owed
        .map((one, i) => ({
          remainder: (BigInt(one) * shared) % allOwed,
          extra: BigInt(shares[i]) - (BigInt(one) * shared) / allOwed,
        }))
        .sort((a, b) => Number(b.remainder - a.remainder))
        .map(({ extra }) => extra);
      expect(roundedUp.join('')).toMatch(/^1*0*$/);
    }),
    { seed: 20270308, numRuns: 1000 },
  );
});
