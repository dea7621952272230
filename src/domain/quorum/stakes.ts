import { plusDays, type Day } from '../time/days';
import { deadlineFrom } from '../schedule/deadlines';
import type { Debt } from '../records';
import type { Wording } from '../wording';

/** What to weigh beside the outcome, which it never changes: that the debt is settled, or why waiting may cost more. */
export function describeStakes(
  debt: Debt,
  pauseDays: number,
  today: Day,
  { t, format }: Wording,
): string {
  if (debt.settled) {
    return t('quorum.stakes.settled');
  }
  // A pause that is running may outlast a new one, if the period was shortened since.
  const insidePause = (day: Day): boolean =>
    day <= plusDays(today, pauseDays) || day <= (debt.pausedUntil ?? today);
  const stakes = [
    ...(debt.priority ? [t('quorum.stakes.priority')] : []),
    ...(['respondBy', 'due'] as const).flatMap(kind => {
      const day = deadlineFrom(debt, kind, today)?.day;
      return day && insidePause(day)
        ? t(`quorum.stakes.${kind}`, { date: format.shortDay(day, today) })
        : [];
    }),
  ];
  return stakes.length > 0
    ? [...stakes, t('quorum.stakes.advice')].join(' ')
    : '';
}
