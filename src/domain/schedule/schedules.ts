// An agreement and a typed due date become the same thing here, so that one set of rules serves both.
import type { Agreement, Debt, Minor, Payment } from '../records';
import { isFlagged } from '../records/debtState';
import { partsOf, type Day } from '../time/days';
import type { Calendar } from './calendar';

/** The part of a debt's history that decides what is due. */
export interface ScheduleRows {
  agreements: { records: readonly Agreement[] };
  payments: { records: readonly Payment[] };
}

export interface Schedule extends Calendar {
  scheduleNumber: number;
  enteredOn: Day;
  /** Absent for a typed due date. */
  agreement?: Agreement;
  /** What it takes to cover one date, and all of them. A schedule with no end has Infinity. */
  each: number;
  total: number;
  count: number;
  /** How much of `each` a payment provides. */
  worth: (amount: Minor) => number;
}

type Size = Pick<Agreement, 'amount' | 'frequency' | 'count' | 'total'>;

/** The number of payments, typed or not. Null if the agreement has no end. */
export function countOf({
  amount,
  frequency,
  count,
  total,
}: Size): number | null {
  return frequency === 'once'
    ? 1
    : (count ?? (total && Math.ceil(total / amount)));
}

export function totalOf(size: Size): Minor | null {
  const count = countOf(size);
  return size.total ?? (count && count * size.amount);
}

/** With no agreement, no amount is named while a figure behind it needs review. */
export const isAmountInDoubt = (debt: Debt): boolean =>
  isFlagged(debt, 'desiredMinPayment') ||
  isFlagged(debt, 'confirmedBalance') ||
  isFlagged(debt, 'disputedAmount');

/** The dates of the debt's own due date, from `firstDate` on. */
export const ownCalendar = (debt: Debt, firstDate: Day): Calendar => ({
  firstDate,
  frequency: debt.repeat === 'none' ? 'once' : debt.repeat,
  dayOfMonth: debt.dueDayOfMonth ?? partsOf(firstDate)[2],
  skipped: debt.skippedDates.filter(day => day >= firstDate),
});

function ofAgreement(agreement: Agreement): Schedule {
  return {
    ...agreement,
    agreement,
    each: agreement.amount,
    total: totalOf(agreement) ?? Infinity,
    count: countOf(agreement) ?? Infinity,
    worth: amount => amount,
  };
}

function ofDueDate(debt: Debt, firstDate: Day): Schedule {
  const minimum = debt.desiredMinPayment || Infinity;
  const dates = {
    ...ownCalendar(debt, firstDate),
    scheduleNumber: debt.scheduleNumber,
    enteredOn: debt.dueTypedOn,
  };
  if (debt.repeat !== 'none') {
    // A desired minimum is only a wish, so this counts dates and not money.
    const worth = (amount: Minor) => Math.max(1, Math.floor(amount / minimum));
    return { ...dates, each: 1, total: Infinity, count: Infinity, worth };
  }
  const isBlank =
    isAmountInDoubt(debt) ||
    (minimum === Infinity && debt.confirmedBalance === null);
  // Any payment covers a date that names no amount.
  const each = isBlank ? 1 : Math.min(minimum, Number.MAX_SAFE_INTEGER);
  return { ...dates, each, total: each, count: 1, worth: amount => amount };
}

/** In the order in which they began. `coverOf` says which one applies. */
export function schedulesOf(debt: Debt, rows: ScheduleRows): Schedule[] {
  return rows.agreements.records
    .filter(({ standing }) => standing !== 'offered')
    .map(ofAgreement)
    .concat(debt.typedDueDate ? ofDueDate(debt, debt.typedDueDate) : [])
    .sort((a, b) => a.scheduleNumber - b.scheduleNumber);
}

/** A new payment takes this number, and a new schedule the next. That orders them whatever the clock says. */
export function lastScheduleNumber(debt: Debt, rows: ScheduleRows): number {
  return [...rows.agreements.records, ...rows.payments.records].reduce(
    (last, { scheduleNumber }) => Math.max(last, scheduleNumber),
    debt.scheduleNumber,
  );
}
