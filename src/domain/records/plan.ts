import * as is from './shape';
import type { Minor, Shape } from './shape';

/** One line of the monthly plan: the income, or an essential cost. */
export interface PlanLine {
  id: string;
  kind: 'income' | 'cost';
  label: string;
  amount: Minor;
  position: number;
}

export const planLineShape: Shape<PlanLine> = {
  id: is.id,
  kind: is.oneOf(['income', 'cost']),
  label: is.text,
  amount: is.money,
  position: is.count,
};
