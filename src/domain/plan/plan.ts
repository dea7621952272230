import { trustedBalance, undisputed } from '../records/debtState';
import { sumOf } from '../money/sum';
import { compare } from '@/helper/order';
import type { Debt, Minor } from '../records';
import { apportion } from './apportion';
import type { Budget } from './budget';

export const PLAN_GROUPS = ['priority', 'shared', 'leftOut'] as const;
export type PlanGroup = (typeof PLAN_GROUPS)[number];

type GroupedDebts = Record<PlanGroup, Debt[]>;

export interface PlanItem {
  debt: Debt;
  amount: Minor;
}

/** No figure is negative: what is lacking is in the two `Short` ones. */
export interface Plan extends Record<PlanGroup, PlanItem[]> {
  essentials: Minor;
  left: Minor;
  setAside: Minor;
  toShare: Minor;
  /** What remains of `toShare` when it covers every balance in full. */
  spare: Minor;
  costsShort: Minor;
  priorityShort: Minor;
}

const hasDesired = (debt: Debt): boolean => debt.desiredMinPayment !== null;

function groupOf(debt: Debt): PlanGroup {
  if (debt.priority) {
    return 'priority';
  }
  return trustedBalance(debt) !== null && undisputed(debt) > 0
    ? 'shared'
    : 'leftOut';
}

/** Unsettled debts, largest first. The order is total, so a tie always goes the same way. */
export function groupDebts(debts: readonly Debt[]): GroupedDebts {
  const groups: GroupedDebts = { priority: [], shared: [], leftOut: [] };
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
  groups.priority.sort((a, b) => Number(hasDesired(a)) - Number(hasDesired(b)));
  return groups;
}

/** There is no plan until the income is given. */
export function planOf(
  { income, costs }: Budget,
  debts: GroupedDebts,
): Plan | null {
  if (income === null) {
    return null;
  }
  const priority = debts.priority.map(debt => ({
    debt,
    amount: Math.min(
      debt.desiredMinPayment ?? 0,
      trustedBalance(debt) ?? Infinity,
    ),
  }));
  const essentials = sumOf(costs);
  const left = Math.max(0, income - essentials);
  const setAside = sumOf(priority);
  const toShare = Math.max(0, left - setAside);
  const shared = apportion(toShare, debts.shared.map(undisputed)).map(
    (amount, index) => ({ debt: debts.shared[index], amount }),
  );
  return {
    essentials,
    left,
    setAside,
    toShare,
    spare: toShare - sumOf(shared),
    costsShort: Math.max(0, essentials - income),
    priorityShort: Math.max(0, setAside - left),
    priority,
    shared,
    leftOut: debts.leftOut.map(debt => ({ debt, amount: 0 })),
  };
}

/** How far a share falls below the desired minimum. One that clears the debt lacks nothing. */
export function belowDesired({ debt, amount }: PlanItem): Minor {
  const wanted = Math.min(debt.desiredMinPayment ?? 0, undisputed(debt));
  return Math.max(0, wanted - amount);
}
