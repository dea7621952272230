import { sumOf } from '../money/sum';
import type { Minor } from '../records';

/**
 * Shares `money` in proportion to what is owed, by largest remainder: each share is
 * rounded down, and the units left over go to those that lost most. A tie goes to the
 * earlier one. No share is more than is owed.
 */
export function apportion(money: Minor, owed: readonly Minor[]): Minor[] {
  const allOwed = owed.reduce((sum, amount) => sum + amount, 0);
  if (money >= allOwed) {
    return [...owed];
  }
  // The products can pass 2^53. Quotients and remainders cannot.
  const factor = BigInt(money);
  const divisor = BigInt(allOwed);
  const shares = owed.map((amount, index) => {
    const product = BigInt(amount) * factor;
    const lost = Number(product % divisor);
    return { index, amount: Number(product / divisor), lost };
  });
  [...shares]
    .sort((a, b) => b.lost - a.lost || a.index - b.index)
    .slice(0, money - sumOf(shares))
    .forEach(share => (share.amount += 1));
  return shares.map(({ amount }) => amount);
}
