// What screens and exports both say about a schedule.
import type { Debt, Frequency, Minor, Period } from '../records';
import type { Day } from '../time/days';
import type { Wording } from '../wording';
import type { Due } from './due';

/** "$20.00 weekly". */
export function rateText(
  amount: Minor,
  every: Frequency | Period,
  { t, format }: Wording,
): string {
  return t(`schedule.rate.${every}`, { amount: format.money(amount) });
}

export function respondByText(
  day: Day,
  today: Day,
  { t, format }: Wording,
): string {
  return t(`schedule.respondBy.${day < today ? 'passed' : 'ahead'}`, {
    date: format.shortDay(day, today),
  });
}

/** What an amount due stands for: "4 of 12", "2 payments" or "whole balance". */
export function dueRemark(
  debt: Debt,
  { amount, dates, number }: Due,
  { t, format }: Wording,
): string | false {
  const count = debt.agreed?.count ?? 0;
  if (dates > 1) {
    return t('schedule.payments', { count: dates });
  }
  if (count > 1) {
    return t('schedule.numberOf', {
      number: format.count(number),
      total: format.count(count),
    });
  }
  return !!amount && amount === debt.confirmedBalance && t('schedule.whole');
}
