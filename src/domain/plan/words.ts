// The plan in words, the same on its screen and in an export.
import { isFlagged, undisputed } from '../records/debtState';
import type { Debt } from '../records';
import type { Wording } from '../wording';
import { belowDesired, type Plan, type PlanGroup, type PlanItem } from './plan';

/** The sums that follow from the budget, each as a label and an amount. */
export function planSteps(
  plan: Plan,
  { t, format }: Wording,
): [string, string][] {
  const steps = [
    'left',
    plan.priority.length > 0 && 'setAside',
    plan.shared.length > 0 && 'toShare',
    plan.spare > 0 && plan.spare < plan.left && 'spare',
  ] as const;
  return steps
    .filter(step => step !== false)
    .map(step => [t(`plan.step.${step}`), format.money(plan[step])]);
}

/** A sentence for each thing that the plan does not cover. */
export function shortfalls(plan: Plan, { t, format }: Wording): string[] {
  const unasked = plan.priority.filter(
    ({ debt }) => debt.desiredMinPayment === null,
  ).length;
  const below = plan.shared.filter(belowDesired).length;
  return [
    plan.costsShort > 0 &&
      t('plan.short.costs', { amount: format.money(plan.costsShort) }),
    plan.priorityShort > 0 &&
      t('plan.short.priority', { amount: format.money(plan.priorityShort) }),
    unasked > 0 && t('plan.short.unasked', { count: unasked }),
    below > 0 && t('plan.short.below', { count: below }),
  ].filter(sentence => sentence !== false);
}

interface ItemWords {
  /** Absent when the plan has no amount for the debt. */
  figure?: string;
  details: string[];
  /** The field of the debt that the plan is waiting for. */
  needs?: 'desiredMinPayment' | 'confirmedBalance';
}

function aboutDesired(debt: Debt, { t, format }: Wording): string[] {
  if (debt.desiredMinPayment === null) {
    return [t('plan.item.noDesired')];
  }
  const flagged = isFlagged(debt, 'desiredMinPayment');
  const desired = t(`plan.item.${flagged ? 'desiredToReview' : 'desired'}`, {
    amount: format.money(debt.desiredMinPayment),
  });
  const oftener = debt.repeat === 'weekly' || debt.repeat === 'fortnightly';
  return oftener ? [desired, t('plan.item.countedOnce')] : [desired];
}

function priority({ debt, amount }: PlanItem, wording: Wording): ItemWords {
  const details = aboutDesired(debt, wording);
  if (debt.desiredMinPayment === null) {
    return { details, needs: 'desiredMinPayment' };
  }
  if (amount < debt.desiredMinPayment) {
    details.push(wording.t('plan.item.wholeBalance'));
  }
  return { details, figure: wording.format.money(amount) };
}

function shared(item: PlanItem, wording: Wording): ItemWords {
  const { t, format } = wording;
  const details = [
    t('plan.item.owed', { amount: format.money(undisputed(item.debt)) }),
    ...aboutDesired(item.debt, wording),
  ];
  const below = belowDesired(item);
  if (below > 0) {
    details.push(t('plan.item.below', { amount: format.money(below) }));
  }
  return { details, figure: format.money(item.amount) };
}

function leftOut({ debt }: PlanItem, { t }: Wording): ItemWords {
  const needs = 'confirmedBalance';
  if (debt.confirmedBalance === null) {
    return { needs, details: [t('plan.reason.noBalance')] };
  }
  if (isFlagged(debt, needs)) {
    return { needs, details: [t('plan.reason.flagged')] };
  }
  const reason = debt.confirmedBalance === 0 ? 'zero' : 'disputed';
  return { details: [t(`plan.reason.${reason}`)] };
}

export const describeItem: Record<
  PlanGroup,
  (item: PlanItem, wording: Wording) => ItemWords
> = { priority, shared, leftOut };
