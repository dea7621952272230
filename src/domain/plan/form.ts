import { array, object, string, type ObjectSchema } from 'yup';
import type { Formatter } from '../wording/formatter';
import { LIMITS } from '../records/limits';
import type { Budget, Cost } from './budget';
import type { Minor } from '../records';
import type { Wording } from '../wording';
import { amount, amountText, requiredAmount, text } from '../forms/fields';

/** Offered blank while the plan has no costs. */
const USUAL_COSTS = ['housing', 'bills', 'food', 'travel'] as const;

interface BudgetFields<Amount> {
  income: Amount;
  costs: { label: string; amount: Amount }[];
}

export type PlanValues = BudgetFields<string>;
export type PlanAnswers = BudgetFields<Minor | null>;

export function planSchema(wording: Wording): ObjectSchema<PlanAnswers> {
  return object({
    income: amount(wording),
    costs: array(
      object({ label: string().defined(), amount: amount(wording) }),
    ).defined(),
  });
}

export function costSchema(wording: Wording): ObjectSchema<Cost> {
  return object({
    label: text(wording, LIMITS.name).required(
      wording.t('plan.cost.nameRequired'),
    ),
    amount: requiredAmount(wording),
  });
}

export function costValues(
  cost: Cost,
  format: Formatter,
): PlanValues['costs'][number] {
  return { label: cost.label, amount: format.money(cost.amount) };
}

export function planValues(
  { income, costs }: Budget,
  { t, format }: Wording,
): PlanValues {
  return {
    income: amountText(format, income),
    costs:
      costs.length > 0
        ? costs.map(cost => costValues(cost, format))
        : USUAL_COSTS.map(id => ({ label: t(`plan.usual.${id}`), amount: '' })),
  };
}

/** A cost that is left blank is no cost. */
export function answeredBudget({ income, costs }: PlanAnswers): Budget {
  return {
    income,
    costs: costs.flatMap(cost =>
      cost.amount === null ? [] : { label: cost.label, amount: cost.amount },
    ),
  };
}

/** The budget as it is being typed, or null while an amount cannot be read. */
export function typedBudget(
  values: PlanValues,
  schema: ObjectSchema<PlanAnswers>,
): Budget | null {
  return schema.isValidSync(values)
    ? answeredBudget(schema.cast(values))
    : null;
}
