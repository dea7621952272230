import { plusDays, type Day } from '../time/days';
import { deadlineFrom } from '../schedule/deadlines';
import type { Debt } from '../records';
import type { Wording } from '../wording';

/** Why waiting may cost more for this debt, or '' if nothing says so. It never changes the outcome. */
export function describeStakes(
  debt: Debt,
  pauseDays: number,
  today: Day,
  { t, format }: Wording,
): string {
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
