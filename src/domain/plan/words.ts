// The plan in words, the same on its screen and in an export.
import { sumOf } from '../money/sum';
import type { Minor } from '../records';
import { isFlagged, undisputed } from '../records/debtState';
import { lastDue, termsInForce } from '../schedule/due';
import { rateText } from '../schedule/words';
import type { Wording } from '../wording';
import type { BudgetLine } from './budget';
import {
  belowDesired,
  hasPayment,
  isSettlementPaid,
  type Plan,
  type PlanGroup,
  type PlanItem,
} from './plan';

/** Only the first income has no name at all. */
export function lineName(
  { label, usual }: Pick<BudgetLine, 'label' | 'usual'>,
  { t }: Wording,
): string {
  return label || t(usual ? `plan.usual.${usual}` : 'plan.part.income');
}

export interface Part {
  name: 'essentials' | 'priority' | 'agreed' | 'shared' | 'spare';
  amount: Minor;
}

/** Where the income goes, in the order in which it is set aside. */
export function partsOfPlan(plan: Plan): Part[] {
  const groups = (['priority', 'agreed', 'shared'] as const)
    .filter(name => plan[name].length > 0)
    .map(name => ({ name, amount: sumOf(plan[name]) }));
  return [
    { name: 'essentials', amount: plan.essentials },
    ...groups,
    ...(plan.spare > 0 ? [{ name: 'spare', amount: plan.spare } as const] : []),
  ];
}

/** A sentence for each thing that the plan does not cover. */
export function shortfalls(plan: Plan, { t, format }: Wording): string[] {
  const unasked = plan.priority.filter(({ debt }) => !hasPayment(debt)).length;
  const below = plan.shared.filter(belowDesired).length;
  const lacks = (what: 'costs' | 'priority' | 'agreed') =>
    plan[`${what}Short`] > 0 &&
    t(`plan.short.${what}`, { amount: format.money(plan[`${what}Short`]) });
  return [
    lacks('costs'),
    lacks('priority'),
    lacks('agreed'),
    unasked > 0 && t('plan.short.unasked', { count: unasked }),
    below > 0 && t('plan.short.below', { count: below }),
  ].filter(sentence => sentence !== false);
}

interface ItemWords {
  /** Absent when the plan has no amount for the debt. */
  figure?: string;
  details: (string | false)[];
  /** The field of the debt that the plan is waiting for. */
  needs?: 'desiredMinPayment' | 'confirmedBalance';
}

function setAside({ debt, amount }: PlanItem, wording: Wording): ItemWords {
  const { t, format } = wording;
  const { desiredMinPayment: desired, repeat } = debt;
  const terms = termsInForce(debt);
  const figure = format.money(amount);
  const isAll = amount === (debt.agreedLeft ?? debt.confirmedBalance);
  if (terms) {
    const last = terms.frequency !== 'once' && lastDue(debt);
    const details = [
      rateText(debt.agreedAmount, terms.frequency, wording),
      !!last && t('plan.item.until', { date: format.day(last.day) }),
    ];
    return { figure, details };
  }
  if (desired === null) {
    return { details: [t('plan.item.noDesired')], needs: 'desiredMinPayment' };
  }
  const details = [
    repeat === 'none'
      ? t('plan.item.desired', { amount: format.money(desired) })
      : rateText(desired, repeat, wording),
    isFlagged(debt, 'desiredMinPayment') && t('terms.needsReview'),
    isAll && t('schedule.whole'),
  ];
  return { figure, details };
}

function shared(item: PlanItem, { t, format }: Wording): ItemWords {
  const below = belowDesired(item);
  const details = [
    t('plan.item.owed', { amount: format.money(undisputed(item.debt)) }),
    below > 0 && t('plan.item.below', { amount: format.money(below) }),
  ];
  return { details, figure: format.money(item.amount) };
}

function leftOut({ debt }: PlanItem, { t }: Wording): ItemWords {
  const needs = 'confirmedBalance';
  if (isSettlementPaid(debt)) {
    return { details: [t('plan.reason.settlement')] };
  }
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
> = { priority: setAside, agreed: setAside, shared, leftOut };
