import { array, mixed, object, string, type ObjectSchema } from 'yup';
import { amount, choice, requiredAmount, text } from '../forms/fields';
import { PERIODS, USUAL_COSTS, type Minor, type UsualCost } from '../records';
import { LIMITS } from '../records/limits';
import type { Wording } from '../wording';
import type { Formatter } from '../wording/formatter';
import type { Budget, BudgetLine, LineKind } from './budget';

type LineWith<Amount> = Omit<BudgetLine, 'amount'> & { amount: Amount };

export type LineValues = LineWith<string>;
export type PlanValues = Record<LineKind, LineValues[]>;
export type PlanAnswers = Record<LineKind, LineWith<Minor | null>[]>;

export const BLANK_LINE: LineValues = {
  label: '',
  usual: null,
  amount: '',
  period: 'monthly',
};

const lineFields = () => ({
  usual: mixed<UsualCost>().defined().nullable(),
  period: choice(PERIODS),
});

export function planSchema(wording: Wording): ObjectSchema<PlanAnswers> {
  const lines = array(
    object({
      ...lineFields(),
      label: string().defined(),
      amount: amount(wording),
    }),
  ).defined();
  return object({ income: lines, cost: lines });
}

export function lineSchema(wording: Wording): ObjectSchema<BudgetLine> {
  return object({
    ...lineFields(),
    label: text(wording, LIMITS.name).required(wording.t('plan.nameRequired')),
    amount: requiredAmount(wording),
  });
}

export function lineValues(line: BudgetLine, format: Formatter): LineValues {
  return { ...BLANK_LINE, ...line, amount: format.money(line.amount) };
}

/** With no lines yet, one income and the usual costs are offered blank. */
export function planValues(budget: Budget, format: Formatter): PlanValues {
  const shown = (lines: BudgetLine[], blank: LineValues[]): LineValues[] =>
    lines.length > 0 ? lines.map(line => lineValues(line, format)) : blank;
  return {
    income: shown(budget.income, [{ ...BLANK_LINE }]),
    cost: shown(
      budget.cost,
      USUAL_COSTS.map(usual => ({ ...BLANK_LINE, usual })),
    ),
  };
}

/** A line that is left blank is no line. */
export function answeredBudget(answers: PlanAnswers): Budget {
  const filled = (kind: LineKind): BudgetLine[] =>
    answers[kind].flatMap(({ label, usual, amount: typed, period }) =>
      typed === null ? [] : { label, usual, amount: typed, period },
    );
  return { income: filled('income'), cost: filled('cost') };
}
