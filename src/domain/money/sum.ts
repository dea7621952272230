import type { Minor } from '../records';

export function sumOf(items: readonly { amount: Minor }[]): Minor {
  return items.reduce((sum, { amount }) => sum + amount, 0);
}
