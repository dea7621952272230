import {
  TIMES_A_YEAR,
  type Minor,
  type Period,
  type PlanLine,
} from '../records';

export type BudgetLine = Pick<
  PlanLine,
  'label' | 'usual' | 'amount' | 'period'
>;
export type LineKind = PlanLine['kind'];

export const LINE_KINDS: readonly LineKind[] = ['income', 'cost'];

/** What the user enters. The rest of the plan is worked out, never stored. */
export type Budget = Record<LineKind, BudgetLine[]>;

/** As debt advisers do it: times the number in a year, divided by 12, rounded half up. */
export function monthly(amount: Minor, period: Period): Minor {
  const rounded = amount * TIMES_A_YEAR[period] + 6;
  return (rounded - (rounded % 12)) / 12;
}

/** Each line is rounded first, so that the lines add up on the page. Null if there are none. */
export function monthlySum(lines: readonly BudgetLine[]): Minor | null {
  return lines.length > 0
    ? lines.reduce((sum, line) => sum + monthly(line.amount, line.period), 0)
    : null;
}

export function budgetOf(lines: readonly PlanLine[]): Budget {
  const of = (wanted: LineKind): BudgetLine[] =>
    lines
      .filter(({ kind }) => kind === wanted)
      .sort((a, b) => a.position - b.position)
      .map(({ label, usual, amount, period }) => ({
        label,
        usual,
        amount,
        period,
      }));
  return { income: of('income'), cost: of('cost') };
}

export function planLinesOf(budget: Budget, newId: () => string): PlanLine[] {
  return LINE_KINDS.flatMap(kind =>
    budget[kind].map(line => ({ ...line, kind })),
  ).map((line, position) => ({ ...line, id: newId(), position }));
}
