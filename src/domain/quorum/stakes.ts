import { plusDays, type Day } from '../time/days';
import { deadlinesOf } from '../schedule/deadlines';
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
    day >= today &&
    (day <= plusDays(today, pauseDays) || day <= (debt.pausedUntil ?? today));
  const stakes = [
    ...(debt.priority ? [t('quorum.stakes.priority')] : []),
    ...deadlinesOf([debt])
      .filter(({ day }) => insidePause(day))
      .map(({ kind, day }) =>
        t(`quorum.stakes.${kind}`, { date: format.shortDay(day, today) }),
      ),
  ];
  return stakes.length > 0
    ? [...stakes, t('quorum.stakes.advice')].join(' ')
    : '';
}
