import { trustedBalance, undisputed } from '../records/debtState';
import type { Debt, Minor } from '../records';

/** Sums over unsettled debts. 2,000 debts at the amount limit stay below 2^53. */
export interface Totals {
  /** Balances that need no review, disputed portions included. */
  confirmed: Minor;
  /** The part of `confirmed` that nobody disputes. */
  undisputed: Minor;
  /** Every disputed portion, whether or not it or its balance needs review. */
  disputed: Minor;
  /** Balances marked "Needs review". */
  unconfirmed: Minor;
  reviewCount: number;
}

export function totalsOf(debts: readonly Debt[]): Totals {
  const totals: Totals = {
    confirmed: 0,
    undisputed: 0,
    disputed: 0,
    unconfirmed: 0,
    reviewCount: 0,
  };
  for (const debt of debts) {
    if (debt.settled) {
      continue;
    }
    const balance = trustedBalance(debt);
    if (balance === null) {
      totals.unconfirmed += debt.confirmedBalance ?? 0;
    } else {
      totals.confirmed += balance;
      totals.undisputed += undisputed(debt);
    }
    totals.disputed += debt.disputedAmount;
    if (debt.reviewFlags.length > 0) {
      totals.reviewCount += 1;
    }
  }
  return totals;
}
