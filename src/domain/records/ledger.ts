import type { Day, Instant } from '../time/days';
import * as is from './shape';
import type { Minor, Shape } from './shape';

export interface Payment {
  id: string;
  debtId: string;
  amount: Minor;
  /** How much of it came off the balance; editing or deleting gives this back. */
  applied: Minor;
  /** How much came off the disputed portion with it. */
  disputedApplied: Minor;
  /** False when the balance already included it, or there was none. */
  lowersBalance: boolean;
  balanceRevision: number;
  paidOn: Day;
  note: string;
  createdAt: Instant;
}

export const paymentShape: Shape<Payment> = {
  id: is.id,
  debtId: is.id,
  amount: is.money,
  applied: is.money,
  disputedApplied: is.money,
  lowersBalance: is.flag,
  balanceRevision: is.count,
  paidOn: is.day,
  note: is.text,
  createdAt: is.instant,
};

/** The user typed a new balance over an earlier one. */
export interface BalanceChange {
  id: string;
  debtId: string;
  oldBalance: Minor | null;
  newBalance: Minor | null;
  createdAt: Instant;
}

export const balanceChangeShape: Shape<BalanceChange> = {
  id: is.id,
  debtId: is.id,
  oldBalance: is.optional(is.money),
  newBalance: is.optional(is.money),
  createdAt: is.instant,
};
