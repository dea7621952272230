import { dayOf, type Day } from '../time/days';
import { compare } from '@/helper/order';
import type { BalanceChange, Payment } from '../records';

export type LedgerEntry = { day: Day } & (
  ({ kind: 'payment' } & Payment) | ({ kind: 'balance' } & BalanceChange)
);

/** Payments and typed balances in date order, newest first. */
export function ledgerOf(
  payments: readonly Payment[],
  balanceChanges: readonly BalanceChange[],
): LedgerEntry[] {
  const entries = [
    ...balanceChanges.map((change): LedgerEntry => ({
      ...change,
      kind: 'balance',
      day: dayOf(change.createdAt),
    })),
    ...payments.map((payment): LedgerEntry => ({
      ...payment,
      kind: 'payment',
      day: payment.paidOn,
    })),
  ];
  return entries
    .sort((a, b) => compare(a.day, b.day) || a.createdAt - b.createdAt)
    .reverse();
}
