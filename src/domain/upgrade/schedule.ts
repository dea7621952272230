import { NOTHING_COVERED } from '../records/debtState';
import * as is from '../records/shape';
import { dayOf, FIRST_DAY } from '../time/days';
import type { Step } from './step';

/** A version 1 due date was the next one due, so it counts as typed after every payment so far. */
export const withSchedules: Step = ({ debts, payments, reminders }) => {
  const byId = new Map(debts.map(debt => [debt.id, debt]));
  return {
    agreements: [],
    debts: debts.map(debt => ({
      ...debt,
      ...NOTHING_COVERED,
      typedDueDate: debt.dueDate,
      dueTypedOn: is.instant.accepts(debt.updatedAt)
        ? dayOf(debt.updatedAt)
        : FIRST_DAY,
      scheduleNumber: 1,
      skippedDates: [],
    })),
    payments: payments.map(payment => ({
      ...payment,
      scheduleNumber: 0,
      countsUntil: null,
    })),
    // A reminder's id now names its date, so that a date which has had its reminder gets no second.
    reminders: reminders.map(row => {
      const field = row.kind === 'due' ? 'dueDate' : 'respondBy';
      const day = byId.get(row.debtId)?.[field];
      return day ? { ...row, id: `${row.id}:${day}` } : row;
    }),
  };
};
