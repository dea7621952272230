import { compare } from '@/helper/order';
import { sumOf } from '../money/sum';
import type { Debt, Minor } from '../records';
import { trustedBalance, undisputed } from '../records/debtState';
import { termsInForce } from '../schedule/due';
import { apportion } from './apportion';
import { monthly, monthlySum, type Budget } from './budget';

export const PLAN_GROUPS = ['priority', 'agreed', 'shared', 'leftOut'] as const;
export type PlanGroup = (typeof PLAN_GROUPS)[number];

type GroupedDebts = Record<PlanGroup, Debt[]>;

export interface PlanItem {
  debt: Debt;
  amount: Minor;
}

/** Every figure is for a month, and none is negative: what is lacking is in the `Short` ones. */
export interface Plan extends Record<PlanGroup, PlanItem[]> {
  income: Minor;
  essentials: Minor;
  left: Minor;
  toShare: Minor;
  /** What remains of `toShare` when it covers every balance in full. */
  spare: Minor;
  costsShort: Minor;
  priorityShort: Minor;
  agreedShort: Minor;
}

/** The rest of such a debt's balance is not owed, whether or not it is marked settled yet. */
export const isSettlementPaid = (debt: Debt): boolean =>
  !!debt.agreed?.settles && debt.agreedLeft === 0;

/** Whether the plan knows what to set aside for the debt. */
export const hasPayment = (debt: Debt): boolean =>
  !!termsInForce(debt) || debt.desiredMinPayment !== null;

const desiredEachMonth = ({ desiredMinPayment, repeat }: Debt): Minor =>
  monthly(desiredMinPayment ?? 0, repeat === 'none' ? 'monthly' : repeat);

/** The agreed payment, or else the desired minimum. It never passes what is left to pay. */
function setAsideFor(debt: Debt): Minor {
  const terms = termsInForce(debt);
  if (!terms) {
    return Math.min(desiredEachMonth(debt), trustedBalance(debt) ?? Infinity);
  }
  const period = terms.frequency === 'once' ? 'monthly' : terms.frequency;
  return Math.min(
    monthly(debt.agreedAmount, period),
    debt.agreedLeft ?? debt.confirmedBalance ?? Infinity,
  );
}

function groupOf(debt: Debt): PlanGroup {
  if (isSettlementPaid(debt)) {
    return 'leftOut';
  }
  if (debt.priority || termsInForce(debt)) {
    return debt.priority ? 'priority' : 'agreed';
  }
  return trustedBalance(debt) !== null && undisputed(debt) > 0
    ? 'shared'
    : 'leftOut';
}

/** Unsettled debts, largest first. The order is total, so a tie always goes the same way. */
export function groupDebts(debts: readonly Debt[]): GroupedDebts {
  const groups: GroupedDebts = {
    priority: [],
    agreed: [],
    shared: [],
    leftOut: [],
  };
  debts
    .filter(debt => !debt.settled)
    .sort(
      (a, b) =>
        undisputed(b) - undisputed(a) ||
        a.createdAt - b.createdAt ||
        compare(a.creditor, b.creditor) ||
        compare(a.id, b.id),
    )
    .forEach(debt => groups[groupOf(debt)].push(debt));
  // Those that the plan has to ask about lead, so that a long list cannot hide them.
  groups.priority.sort((a, b) => Number(hasPayment(a)) - Number(hasPayment(b)));
  return groups;
}

/** The income less the essential costs, which can be below 0. Null until an income is given. */
export function leftForDebts({ income, cost }: Budget): number | null {
  const sum = monthlySum(income);
  return sum === null ? null : sum - (monthlySum(cost) ?? 0);
}

/** What priority debts and agreements take each month. */
export function setAsideForAll(debts: readonly Debt[]): Minor {
  return debts
    .filter(
      debt => !debt.settled && ['priority', 'agreed'].includes(groupOf(debt)),
    )
    .reduce((sum, debt) => sum + setAsideFor(debt), 0);
}

/** There is no plan until an income is given. */
export function planOf(budget: Budget, debts: GroupedDebts): Plan | null {
  const income = monthlySum(budget.income);
  if (income === null) {
    return null;
  }
  const item = (debt: Debt): PlanItem => ({ debt, amount: setAsideFor(debt) });
  const priority = debts.priority.map(item);
  const agreed = debts.agreed.map(item);
  const essentials = monthlySum(budget.cost) ?? 0;
  const left = Math.max(0, income - essentials);
  const afterPriority = Math.max(0, left - sumOf(priority));
  const toShare = Math.max(0, afterPriority - sumOf(agreed));
  const shared = apportion(toShare, debts.shared.map(undisputed)).map(
    (amount, index) => ({ debt: debts.shared[index], amount }),
  );
  return {
    income,
    essentials,
    left,
    toShare,
    spare: toShare - sumOf(shared),
    costsShort: Math.max(0, essentials - income),
    priorityShort: Math.max(0, sumOf(priority) - left),
    agreedShort: Math.max(0, sumOf(agreed) - afterPriority),
    priority,
    agreed,
    shared,
    leftOut: debts.leftOut.map(debt => ({ debt, amount: 0 })),
  };
}

/** How far a share falls below a month of the desired minimum. One that clears the debt lacks nothing. */
export function belowDesired({ debt, amount }: PlanItem): Minor {
  const wanted = Math.min(desiredEachMonth(debt), undisputed(debt));
  return Math.max(0, wanted - amount);
}
