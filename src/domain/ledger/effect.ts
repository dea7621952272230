// What recording, editing or deleting a payment does to a debt's figures.
import type { Instant } from '../time/days';
import { LIMITS } from '../records/limits';
import type { Debt, Minor, Payment } from '../records';
import { answerTo, type Answer, type PaymentQuestion } from './questions';

export type PaymentDetails = Pick<Payment, 'amount' | 'paidOn' | 'note'>;

export interface Account {
  debt: Debt;
  payments: readonly Payment[];
}

/** The debt afterwards, and the payments to write with it. */
export interface Effect {
  debt: Debt;
  changed: Payment[];
}

/** A balance typed after the payment is the user's later word, and stands. */
export function isSuperseded(payment: Payment, debt: Debt): boolean {
  return payment.balanceRevision !== debt.balanceRevision;
}

export function exceedsLimit({ debt }: Effect): boolean {
  return (
    Math.max(debt.confirmedBalance ?? 0, debt.disputedAmount) > LIMITS.amount
  );
}

/** The original amount may have been lowered since, and still caps the disputed portion. */
function disputedWithout(payment: Payment, debt: Debt): Minor {
  return Math.min(
    debt.disputedAmount + payment.disputedApplied,
    debt.originalAmount ?? Infinity,
  );
}

/** Other payments that had stopped at 0 take up the balance that `payment` leaves. */
function takeUp(
  { debt, payments }: Account,
  payment: Payment,
  left: Minor,
): { balance: Minor; others: Payment[] } {
  let balance = left;
  const others: Payment[] = [];
  for (const other of payments) {
    const counts =
      other.id !== payment.id &&
      other.lowersBalance &&
      !isSuperseded(other, debt);
    const extra = Math.min(other.amount - other.applied, balance);
    if (counts && extra > 0) {
      balance -= extra;
      others.push({ ...other, applied: other.applied + extra });
    }
  }
  return { balance, others };
}

export function effectOfDeleting(account: Account, payment: Payment): Effect {
  const { debt } = account;
  if (debt.confirmedBalance === null || isSuperseded(payment, debt)) {
    return { debt, changed: [] };
  }
  const owed = debt.confirmedBalance + payment.applied;
  const { balance, others } = takeUp(account, payment, owed);
  let disputedAmount = disputedWithout(payment, debt);
  if (others.length > 0) {
    // What another payment now covers does not become disputed again.
    const uncovered = Math.max(balance, debt.disputedAmount);
    const covered = Math.max(0, disputedAmount - uncovered);
    others[0].disputedApplied += covered;
    disputedAmount -= covered;
  }
  return {
    debt: { ...debt, confirmedBalance: balance, disputedAmount },
    changed: others,
  };
}

/** Takes `payment` off `owed`, the balance as it would be without it. */
function lower(
  account: Account,
  payment: Payment,
  owed: Minor,
  answers: readonly Answer[],
): Effect | PaymentQuestion {
  const { amount } = payment;
  const excess: PaymentQuestion = { about: 'excess', balance: owed, amount };
  if (amount > owed && !answerTo(excess, answers)) {
    return excess;
  }
  const applied = Math.min(amount, owed);
  const { balance, others } = takeUp(account, payment, owed - applied);

  const disputed = disputedWithout(payment, account.debt);
  const dispute: PaymentQuestion = { about: 'dispute', balance, disputed };
  const still =
    applied > 0 && disputed > balance ? answerTo(dispute, answers) : disputed;
  if (typeof still !== 'number') {
    return dispute;
  }
  const disputedApplied = disputed - still;
  return {
    debt: { ...account.debt, confirmedBalance: balance, disputedAmount: still },
    changed: [
      { ...payment, applied, disputedApplied, lowersBalance: true },
      ...others,
    ],
  };
}

/** A payment that has not touched the debt yet. */
export function newPayment(
  id: string,
  debt: Debt,
  details: PaymentDetails,
  now: Instant,
): Payment {
  return {
    ...details,
    id,
    debtId: debt.id,
    applied: 0,
    disputedApplied: 0,
    lowersBalance: false,
    balanceRevision: debt.balanceRevision,
    createdAt: now,
  };
}

/** For a new payment, or a stored one with new details. A question means that there is no effect yet. */
export function effectOfSaving(
  account: Account,
  payment: Payment,
  answers: readonly Answer[],
): Effect | PaymentQuestion {
  const { debt, payments } = account;
  const onlyRecorded = { debt, changed: [payment] };
  if (debt.confirmedBalance === null || isSuperseded(payment, debt)) {
    return onlyRecorded;
  }
  const stored = payments.find(({ id }) => id === payment.id);
  const owed = debt.confirmedBalance + payment.applied;

  let lowers = true;
  const typedOn = debt.balanceTypedOn;
  if (typedOn !== null && payment.paidOn < typedOn) {
    const question: PaymentQuestion = {
      about: 'included',
      balance: owed,
      typedOn,
    };
    const included =
      stored && stored.paidOn < typedOn
        ? !stored.lowersBalance
        : answerTo(question, answers);
    if (included === undefined) {
      return question;
    }
    lowers = !included;
  }

  if (stored?.amount === payment.amount && stored.lowersBalance === lowers) {
    return onlyRecorded;
  }
  if (lowers) {
    return lower(account, payment, owed, answers);
  }
  const undone = effectOfDeleting(account, payment);
  const untied = newPayment(payment.id, debt, payment, payment.createdAt);
  return { debt: undone.debt, changed: [untied, ...undone.changed] };
}
