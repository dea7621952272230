// The copy of the schedule's state that a debt's row holds. It does not depend on today's date.
import type { Debt, ScheduleCopy } from '../records';
import { NOTHING_COVERED, undisputed } from '../records/debtState';
import { dateAt, dateCount } from './calendar';
import { coverOf, type Cover } from './cover';
import { countOf, totalOf, type ScheduleRows } from './schedules';

function copyOf(debt: Debt, cover: Cover | undefined): ScheduleCopy {
  if (!cover || cover.schedule.agreement?.endedOn) {
    return { ...NOTHING_COVERED, dueDate: null };
  }
  const { schedule, datesCovered, part, paid } = cover;
  const { agreement } = schedule;
  const next =
    datesCovered < dateCount(schedule) ? dateAt(schedule, datesCovered) : null;
  const isCleared = debt.confirmedBalance === 0;
  if (agreement) {
    const { id, standing, frequency, dayOfMonth, settles, skipped } = agreement;
    const count = countOf(agreement);
    const total = totalOf(agreement);
    const agreedLeft = total && Math.max(0, total - paid);
    return {
      dueDate: (total ? agreedLeft === 0 : isCleared) ? null : next,
      datesCovered,
      partPaid: part,
      agreed: { id, standing, frequency, dayOfMonth, count, settles, skipped },
      agreedAmount: agreement.amount,
      agreedTotal: total,
      agreedLeft,
    };
  }
  if (schedule.frequency !== 'once') {
    const dueDate = isCleared && datesCovered > 0 ? null : next;
    return { ...NOTHING_COVERED, dueDate, datesCovered };
  }
  const isPaid =
    next === null ||
    (part > 0 && debt.confirmedBalance !== null && undisputed(debt) === 0);
  return {
    ...NOTHING_COVERED,
    dueDate: schedule.firstDate,
    ...(isPaid ? { datesCovered: 1 } : { partPaid: part }),
  };
}

/** The debt must have its balance already. */
export function withSchedule(debt: Debt, rows: ScheduleRows): Debt {
  return { ...debt, ...copyOf(debt, coverOf(debt, rows)) };
}
