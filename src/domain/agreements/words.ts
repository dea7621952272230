// What screens and exports both say about an agreement.
import { inOneLine } from '@/helper/text';
import { leftForDebts, setAsideForAll } from '../plan/plan';
import type { Budget } from '../plan/budget';
import type { Agreement, Debt, Terms } from '../records';
import { countOf, totalOf, type ScheduleRows } from '../schedule/schedules';
import { rateText } from '../schedule/words';
import type { Wording } from '../wording';
import { stageOf } from './agreement';

/** "$40.00 monthly · 2 of 12 paid". */
export function progressText(
  { agreedAmount, agreedLeft, datesCovered }: Debt,
  { frequency, count }: Terms,
  wording: Wording,
): string {
  const { t, format } = wording;
  const progress =
    agreedLeft === 0
      ? t('agreement.stage.paid')
      : Number(count) > 1 &&
        t('agreement.paidOf', {
          number: format.count(datesCovered),
          total: format.count(Number(count)),
        });
  return inOneLine([rateText(agreedAmount, frequency, wording), progress]);
}

function plainTerms(
  agreement: Agreement,
  { t, format }: Wording,
): (string | false)[] {
  const { standing, frequency, firstDate, settles, skipped } = agreement;
  const count = Number(countOf(agreement));
  const date = format.day(firstDate);
  return [
    t(`agreement.standing.${standing}`),
    frequency === 'once' ? date : t('agreement.from', { date }),
    count > 1 &&
      t('agreement.inAll', {
        amount: format.money(Number(totalOf(agreement))),
        payments: t('schedule.payments', { count }),
      }),
    settles && t('agreement.settlesDebt'),
    ...skipped.map(day => t('schedule.skipped', { date: format.day(day) })),
  ];
}

/** Everything about an agreement but the amount and how often it is paid. */
export function termsOf(
  agreement: Agreement,
  debt: Debt,
  wording: Wording,
): (string | false)[] {
  const { t, format } = wording;
  const stage = stageOf(agreement, debt);
  return [
    ...plainTerms(agreement, wording),
    stage !== 'offered' &&
      t(`agreement.stage.${stage}`, {
        date: agreement.endedOn && format.day(agreement.endedOn),
      }),
  ];
}

/** The agreement that a debt's dates come from, in one line. */
export function agreementText(
  debt: Debt,
  { agreements }: ScheduleRows,
  wording: Wording,
): string {
  const { agreed } = debt;
  const row = agreements.records.find(({ id }) => id === agreed?.id);
  return inOneLine([
    !!agreed && progressText(debt, agreed, wording),
    ...(row ? plainTerms(row, wording) : []),
  ]);
}

/** What the monthly plan has left, or lacks, with `debt` as it would be. Null while there is no plan. */
export function planText(
  budget: Budget,
  debts: readonly Debt[],
  debt: Debt,
  { t, format }: Wording,
): { text: string; lacks: boolean } | null {
  const left = leftForDebts(budget);
  if (left === null) {
    return null;
  }
  const all = debts.map(other => (other.id === debt.id ? debt : other));
  const rest = left - setAsideForAll(all);
  const subject = debt.agreed && debt.dueDate ? 'with' : 'without';
  const sentences = [
    t('agreement.plan.leaves', { amount: format.money(Math.max(0, left)) }),
    (subject === 'with' || rest !== left) &&
      t(`agreement.plan.${subject}.${rest < 0 ? 'lacks' : 'left'}`, {
        amount: format.money(Math.abs(rest)),
      }),
  ];
  return { text: sentences.filter(Boolean).join(' '), lacks: rest < 0 };
}
