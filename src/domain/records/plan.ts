import * as is from './shape';
import type { Minor, Shape } from './shape';

export const TIMES_A_YEAR = {
  weekly: 52,
  fortnightly: 26,
  twiceMonthly: 24,
  fourWeekly: 13,
  monthly: 12,
  quarterly: 4,
  yearly: 1,
} as const;
export type Period = keyof typeof TIMES_A_YEAR;
export const PERIODS = Object.keys(TIMES_A_YEAR) as Period[];

export const USUAL_COSTS = ['housing', 'bills', 'food', 'travel'] as const;
export type UsualCost = (typeof USUAL_COSTS)[number];

/** One line of the monthly plan: an income, or an essential cost. */
export interface PlanLine {
  id: string;
  kind: 'income' | 'cost';
  /** The user's own name for it. Empty where the app names it, so that the name follows the language. */
  label: string;
  usual: UsualCost | null;
  amount: Minor;
  period: Period;
  position: number;
}

export const planLineShape: Shape<PlanLine> = {
  id: is.id,
  kind: is.oneOf(['income', 'cost']),
  label: is.text,
  usual: is.optional(is.oneOf(USUAL_COSTS)),
  amount: is.money,
  period: is.oneOf(PERIODS),
  position: is.count,
};
