// The copy of the ledger's results that a debt's row holds, so that start-up reads no history.
import {
  differ,
  LEDGER_TABLES,
  REVIEW_FIELDS,
  type Debt,
  type DebtFigures,
  type History,
  type ReviewField,
} from '../records';
import { LIMITS } from '../records/limits';
import { withSchedule } from '../schedule/copy';
import { owedAgainOn } from './lines';
import { ledgerOf, type Ledger } from './replay';

function flagsWith(
  { reviewFlags }: Debt,
  flags: Partial<Record<ReviewField, boolean>>,
): ReviewField[] {
  return REVIEW_FIELDS.filter(
    name => flags[name] ?? reviewFlags.includes(name),
  );
}

export function figuresOf(ledger: Ledger): DebtFigures {
  const { balance, dispute, totals, lines } = ledger;
  return {
    confirmedBalance: balance === null ? null : Math.max(0, balance),
    overpaid: Math.max(0, -(balance ?? 0)),
    disputedAmount: dispute.portion + dispute.charges,
    disputedCharges: dispute.charges,
    paid: totals.payments,
    owedAgainOn: owedAgainOn(lines),
  };
}

export function withFigures(debt: Debt, ledger: Ledger): Debt {
  return {
    ...debt,
    ...figuresOf(ledger),
    reviewFlags: flagsWith(debt, {
      confirmedBalance: !!ledger.stated?.needsReview,
      disputedAmount: !!ledger.dispute.stated?.needsReview,
    }),
  };
}

/** For when a payment or an agreement cannot be read: the last stored due date stands, and needs review. */
export const dueInDoubt = (debt: Debt): Debt => ({
  ...debt,
  reviewFlags: flagsWith(debt, { dueDate: true }),
});

/** For when an entry cannot be read: the last stored figures stand, and need review. */
export function inDoubt(debt: Debt): Debt {
  const reviewFlags = flagsWith(debt, {
    confirmedBalance: true,
    ...(debt.disputedAmount > 0 && { disputedAmount: true }),
  });
  return { ...debt, reviewFlags };
}

export const hasUnreadable = (history: History): boolean =>
  LEDGER_TABLES.some(table => history[table].unreadable > 0);

/** False when the debt's figures came from an entry that is not in this ledger. */
export const explains = (ledger: Ledger, debt: Debt): boolean =>
  !differ<DebtFigures>(debt, figuresOf(ledger));

export const isScheduleFrozen = ({ agreements, payments }: History): boolean =>
  agreements.unreadable + payments.unreadable > 0;

/** Marks for review whatever depends on an entry that cannot be read. */
export function withDoubts(debt: Debt, history: History): Debt {
  const marked = hasUnreadable(history) ? inDoubt(debt) : debt;
  // A date that no entry has moved is just what the user typed.
  const isMoved = !!debt.agreed || debt.datesCovered + debt.partPaid > 0;
  return isMoved && isScheduleFrozen(history) ? dueInDoubt(marked) : marked;
}

/** The debt's row as its history makes it. Whatever else follows from the history belongs here too. */
export function debtFrom(debt: Debt, history: History): Debt {
  const figured = hasUnreadable(history)
    ? debt
    : withFigures(debt, ledgerOf(history));
  return withDoubts(
    isScheduleFrozen(history) ? figured : withSchedule(figured, history),
    history,
  );
}

export const exceedsLimit = (figures: DebtFigures): boolean =>
  Math.max(figures.confirmedBalance ?? 0, figures.disputedAmount) >
  LIMITS.amount;
