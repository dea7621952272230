// What is due on any day, from a debt's row alone.
import type { Debt, Minor, Terms } from '../records';
import { undisputed } from '../records/debtState';
import { LIMITS } from '../records/limits';
import { FIRST_DAY, LAST_DAY, plusDays, type Day } from '../time/days';
import { dateAt, dateCount, datesUpTo, type Calendar } from './calendar';
import { isAmountInDoubt, ownCalendar } from './schedules';

/** One date that is not covered, or all the overdue ones together. */
export interface Due {
  /** The earliest of them. */
  day: Day;
  dates: number;
  /** Null where no figure can be trusted, or all that is left is disputed. */
  amount: Minor | null;
  /** The 4 of "4 of 12". */
  number: number;
}

/** The agreement, until it is paid, ended or replaced. */
export const termsInForce = (debt: Debt): Terms | null =>
  debt.dueDate && !debt.settled ? debt.agreed : null;

/** The oldest date that is not covered. Unlike `dueDate`, it is null once nothing is due. */
export function oldestDue(debt: Debt): Day | null {
  const isOver =
    !debt.agreed &&
    (debt.confirmedBalance === 0 ||
      (debt.repeat === 'none' && debt.datesCovered > 0));
  return debt.settled || isOver ? null : debt.dueDate;
}

function calendarFrom(debt: Debt, firstDate: Day): Calendar {
  const { agreed } = debt;
  return agreed
    ? {
        ...agreed,
        firstDate,
        skipped: agreed.skipped.filter(day => day > firstDate),
      }
    : ownCalendar(debt, firstDate);
}

const datesLeftIn = ({ agreed, datesCovered }: Debt): number =>
  (agreed?.count ?? Infinity) - datesCovered;

const eachOf = (debt: Debt): Minor | null =>
  debt.agreed ? debt.agreedAmount : debt.desiredMinPayment || null;

/** How many dates it takes to pay what is left. */
function openCount(debt: Debt, calendar: Calendar): number {
  const left = debt.agreedLeft ?? debt.confirmedBalance ?? Infinity;
  const each = eachOf(debt);
  return Math.min(
    each ? Math.ceil((left + debt.partPaid) / each) : Infinity,
    datesLeftIn(debt),
    dateCount(calendar),
  );
}

/** What the oldest `dates` that are not covered come to. */
function owedFor(debt: Debt, dates: number): Minor {
  const { agreed, agreedLeft, confirmedBalance: balance, partPaid } = debt;
  const each = eachOf(debt);
  if (dates === 0 || (!agreed && isAmountInDoubt(debt))) {
    return 0;
  }
  if (each === null) {
    return debt.repeat === 'none' ? undisputed(debt) : 0;
  }
  const owed = agreed || balance === null ? balance : undisputed(debt);
  const most = agreedLeft ?? owed ?? LIMITS.amount;
  // The last payment takes up any rounding.
  return dates >= datesLeftIn(debt)
    ? most
    : Math.min(most, dates * each - partPaid);
}

/** The first date on or after `from` that is not covered. */
export function nextDueFrom(debt: Debt, from: Day): Day | null {
  const oldest = oldestDue(debt);
  if (oldest === null || oldest >= from) {
    return oldest;
  }
  const calendar = calendarFrom(debt, oldest);
  const passed = datesUpTo(calendar, plusDays(from, -1));
  return passed < openCount(debt, calendar) ? dateAt(calendar, passed) : null;
}

/** The first few dates on or after `from` that are not covered. */
export function openDates(debt: Debt, from: Day, most: number): Day[] {
  const day = most > 0 ? nextDueFrom(debt, from) : null;
  return day ? [day, ...openDates(debt, plusDays(day, 1), most - 1)] : [];
}

/** The dates from `from` to `to` that are not covered, together. */
export function dueBetween(debt: Debt, from: Day, to: Day): Due | null {
  const oldest = oldestDue(debt);
  if (oldest === null) {
    return null;
  }
  const calendar = calendarFrom(debt, oldest);
  const start = datesUpTo(calendar, plusDays(from, -1));
  const end = Math.min(datesUpTo(calendar, to), openCount(debt, calendar));
  return start < end
    ? {
        day: dateAt(calendar, start),
        dates: end - start,
        amount: owedFor(debt, end) - owedFor(debt, start) || null,
        number: debt.datesCovered + start + 1,
      }
    : null;
}

export function overdueOn(debt: Debt, today: Day): Due | null {
  return dueBetween(debt, debt.dueDate ?? today, plusDays(today, -1));
}

export function upcomingOn(debt: Debt, today: Day): Due | null {
  const day = nextDueFrom(debt, today);
  return day === null ? null : dueBetween(debt, day, day);
}

/** The date that pays what is left. Null if no date does, or that is not known. */
export function lastDue(debt: Debt): Due | null {
  const all = dueBetween(debt, FIRST_DAY, LAST_DAY);
  if (
    !all?.amount ||
    all.amount !== (debt.agreedLeft ?? debt.confirmedBalance)
  ) {
    return null;
  }
  const day = dateAt(calendarFrom(debt, all.day), all.dates - 1);
  return dueBetween(debt, day, day);
}

/** A date that comes only once cannot be skipped. */
export const repeats = ({ agreed, repeat }: Debt): boolean =>
  agreed ? agreed.frequency !== 'once' : repeat !== 'none';

/** What the agreement in force asks for its oldest date. The quorum starts with it. */
export function agreedPayment(debt: Debt): Minor | null {
  const day = termsInForce(debt) && debt.dueDate;
  return (day && dueBetween(debt, day, day)?.amount) || null;
}

/** What there is left to decide once the payments have run out. */
export function closingStep(debt: Debt): 'settle' | 'newDate' | null {
  const { agreed, agreedLeft, confirmedBalance: balance } = debt;
  if (debt.settled) {
    return null;
  }
  if (agreedLeft === 0) {
    return agreed?.settles || !balance ? 'settle' : 'newDate';
  }
  return balance === 0 && debt.paid > 0 ? 'settle' : null;
}
