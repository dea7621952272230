import type { TFunction } from 'i18next';
import type { Day } from '../time/days';
import type { Formatter } from './formatter';
import { LIMITS } from '../records/limits';
import type { Minor, MoneyUnit } from '../records';

/** What it takes to put facts into the user's words and formats. */
export interface Wording {
  t: TFunction;
  format: Formatter;
}

/** An amount or a day, or that none was entered. */
export function valueText(
  value: Minor | Day | null,
  { t, format }: Wording,
  unit?: MoneyUnit,
): string {
  if (value === null) {
    return t('terms.notEntered');
  }
  return typeof value === 'number'
    ? format.money(value, unit)
    : format.day(value);
}

export function debtLimitText({ t, format }: Wording): string {
  return t('debts.limit', { limit: format.count(LIMITS.debts) });
}
