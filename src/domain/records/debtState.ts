import { dayOf, partsOf, type Day, type Instant } from '../time/days';
import type {
  Debt,
  DebtDetails,
  Minor,
  ReviewField,
  ScheduleCopy,
  TypedDueDate,
} from '.';

export const STATUSES = ['active', 'review', 'paused', 'settled'] as const;
export type Status = (typeof STATUSES)[number];

export const BLANK_DEBT: DebtDetails = {
  creditor: '',
  receivedDate: null,
  dueDate: null,
  originalAmount: null,
  confirmedBalance: null,
  disputedAmount: 0,
  desiredMinPayment: null,
  notes: '',
  reviewFlags: [],
  repeat: 'none',
  collector: '',
  reference: '',
  phone: '',
  priority: false,
  respondBy: null,
};

export function isFlagged(debt: DebtDetails, name: ReviewField): boolean {
  return debt.reviewFlags.includes(name);
}

/** A blank disputed portion is stored as 0. */
export function isBlank(debt: DebtDetails, name: ReviewField): boolean {
  return debt[name] === (name === 'disputedAmount' ? 0 : null);
}

export function statusOf(
  debt: Pick<Debt, 'settled' | 'pausedUntil' | 'reviewFlags'>,
  today: Day,
): Status {
  if (debt.settled) {
    return 'settled';
  }
  if (debt.pausedUntil !== null && today <= debt.pausedUntil) {
    return 'paused';
  }
  return debt.reviewFlags.length > 0 ? 'review' : 'active';
}

/** The last day of the pause, or null unless the debt is paused today. */
export function pauseEnd(debt: Debt, today: Day): Day | null {
  return statusOf(debt, today) === 'paused' ? debt.pausedUntil : null;
}

/** The balance when it is present and needs no review, otherwise null. */
export function trustedBalance(debt: DebtDetails): Minor | null {
  return isFlagged(debt, 'confirmedBalance') ? null : debt.confirmedBalance;
}

/** The balance less the disputed portion, stopping at 0. */
export function undisputed(debt: DebtDetails): Minor {
  return Math.max(0, (debt.confirmedBalance ?? 0) - debt.disputedAmount);
}

/** Whether it had been marked settled by that day. One with no such day always had. */
export const isSettledBy = (debt: Debt, day: Day): boolean =>
  debt.settled && day >= (debt.settledOn ?? '');

/** A settled debt shows no amount remaining and no next date, since either would read as an admission. */
export function asShown(debt: Debt): Debt {
  if (!debt.settled) {
    return debt;
  }
  const hadSchedule = !!debt.agreed || debt.repeat !== 'none';
  return {
    ...debt,
    confirmedBalance: null,
    disputedAmount: 0,
    disputedCharges: 0,
    dueDate: hadSchedule ? null : debt.dueDate,
    repeat: 'none',
    reviewFlags: debt.reviewFlags.filter(name =>
      name === 'dueDate'
        ? !hadSchedule
        : name !== 'confirmedBalance' && name !== 'disputedAmount',
    ),
  };
}

export const NOTHING_COVERED: Omit<ScheduleCopy, 'dueDate'> = {
  datesCovered: 0,
  partPaid: 0,
  agreed: null,
  agreedAmount: 0,
  agreedTotal: null,
  agreedLeft: null,
};

/** A due date that is typed `today`. */
export function startingOn(
  day: Day | null,
  today: Day,
): Omit<TypedDueDate, 'scheduleNumber'> & ScheduleCopy {
  return {
    ...NOTHING_COVERED,
    dueDate: day,
    typedDueDate: day,
    dueTypedOn: today,
    dueDayOfMonth: day ? partsOf(day)[2] : null,
    skippedDates: [],
  };
}

/** Save it with `addingDebts`, which adds the entries behind its figures. `dueDayOfMonth` may give a month-end anchor. */
export function newDebt(
  id: string,
  details: DebtDetails & Partial<Debt>,
  now: Instant,
): Debt {
  const blank: Debt = {
    ...BLANK_DEBT,
    ...startingOn(details.dueDate, dayOf(now)),
    scheduleNumber: 1,
    id,
    settled: false,
    settledOn: null,
    pausedUntil: null,
    overpaid: 0,
    disputedCharges: 0,
    paid: 0,
    owedAgainOn: null,
    lastEvidenceNumber: 0,
    waits: [],
    earlierCollectors: '',
    createdAt: now,
    updatedAt: now,
  };
  const dueDayOfMonth = details.dueDayOfMonth ?? blank.dueDayOfMonth;
  return { ...blank, ...details, dueDayOfMonth, updatedAt: now };
}
