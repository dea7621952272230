import type { Debt, DebtDetails } from '../records';
import { startingOn } from '../records/debtState';
import { partsOf, type Day } from '../time/days';
import { withSchedule } from './copy';
import { oldestDue } from './due';
import { lastScheduleNumber, type ScheduleRows } from './schedules';

/** What to write, beside `typed` itself, when the Debt form is saved. */
export function scheduleAfterEdit(
  debt: Debt,
  rows: ScheduleRows,
  typed: Partial<DebtDetails>,
  today: Day,
): Partial<Debt> {
  const restart = (day: Day | null): Partial<Debt> => ({
    ...startingOn(day, today),
    scheduleNumber: lastScheduleNumber(debt, rows) + 1,
  });
  if (debt.agreed && debt.dueDate) {
    // A draft from before the agreement may still hold a date.
    return { dueDate: debt.dueDate };
  }
  if (typed.dueDate !== undefined) {
    return restart(typed.dueDate);
  }
  if (debt.agreed || debt.dueDate === null) {
    return {};
  }
  // A new frequency or minimum applies from the date that is due, and reopens no date that was paid.
  if (typed.repeat !== undefined && debt.dueDate !== debt.typedDueDate) {
    return restart(debt.dueDate);
  }
  if (typed.repeat !== undefined) {
    return { skippedDates: [], dueDayOfMonth: partsOf(debt.dueDate)[2] };
  }
  const { desiredMinPayment = debt.desiredMinPayment } = typed;
  const movesWhatIsDue =
    desiredMinPayment !== debt.desiredMinPayment &&
    oldestDue(withSchedule({ ...debt, desiredMinPayment }, rows)) !==
      oldestDue(debt);
  if (!movesWhatIsDue) {
    return {};
  }
  if (debt.repeat === 'none') {
    // A single date has no next one to start from, so it is passed over.
    return debt.datesCovered > 0 ? { skippedDates: [debt.dueDate] } : {};
  }
  const { dueDayOfMonth, skippedDates } = debt;
  return { ...restart(debt.dueDate), dueDayOfMonth, skippedDates };
}
