import { sumOf } from '../money/sum';
import type { Minor, PlanLine } from '../records';

export type Cost = Pick<PlanLine, 'label' | 'amount'>;

/** What the user enters. The rest of the plan is worked out, never stored. */
export interface Budget {
  income: Minor | null;
  costs: Cost[];
}

export function budgetOf(lines: readonly PlanLine[]): Budget {
  const incomes = lines.filter(({ kind }) => kind === 'income');
  return {
    income: incomes.length > 0 ? sumOf(incomes) : null,
    costs: lines
      .filter(({ kind }) => kind === 'cost')
      .sort((a, b) => a.position - b.position)
      .map(({ label, amount }) => ({ label, amount })),
  };
}

export function planLinesOf(
  { income, costs }: Budget,
  newId: () => string,
): PlanLine[] {
  const incomes = income === null ? [] : [{ label: '', amount: income }];
  return [
    ...incomes.map(line => ({ ...line, kind: 'income' as const })),
    ...costs.map(line => ({ ...line, kind: 'cost' as const })),
  ].map((line, position) => ({ ...line, id: newId(), position }));
}
