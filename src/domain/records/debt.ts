import type { Day, Instant } from '../time/days';
import { termsShape, type Terms } from './agreement';
import { waitShape, type Wait } from './contact';
import * as is from './shape';
import type { Field, Minor, Shape } from './shape';

/** The fields that can be marked "Needs review", in the order they are shown. */
export const REVIEW_FIELDS = [
  'confirmedBalance',
  'disputedAmount',
  'dueDate',
  'desiredMinPayment',
  'originalAmount',
  'receivedDate',
] as const;
export type ReviewField = (typeof REVIEW_FIELDS)[number];

export const REPEATS = ['none', 'weekly', 'fortnightly', 'monthly'] as const;
type Repeat = (typeof REPEATS)[number];

/** What the user says about a debt, in the form or in an imported row. */
export interface DebtDetails {
  creditor: string;
  receivedDate: Day | null;
  dueDate: Day | null;
  originalAmount: Minor | null;
  /** Includes the disputed portion. */
  confirmedBalance: Minor | null;
  disputedAmount: Minor;
  desiredMinPayment: Minor | null;
  notes: string;
  reviewFlags: ReviewField[];
  repeat: Repeat;
  collector: string;
  reference: string;
  phone: string;
  priority: boolean;
  respondBy: Day | null;
}

/** A copy of what the debt's ledger comes to. Only `writeToDebt` changes it. */
export interface DebtFigures extends Pick<
  DebtDetails,
  'confirmedBalance' | 'disputedAmount'
> {
  overpaid: Minor;
  /** The part of the disputed portion that comes from charges. */
  disputedCharges: Minor;
  paid: Minor;
  /** The last day on which the balance came back after it had stood at 0. */
  owedAgainOn: Day | null;
}

/** The due date as the user last typed it, from which a repeating one runs. */
export interface TypedDueDate {
  typedDueDate: Day | null;
  dueTypedOn: Day;
  /** So that 31 January, 28 February leads to 31 March. */
  dueDayOfMonth: number | null;
  /** Its place among the debt's schedules. Payments with a lower number were recorded before it. */
  scheduleNumber: number;
  /** Earliest first. */
  skippedDates: Day[];
}

/** A copy of how the debt's schedule stands, enough to say what is due on any day. Only `writeToDebt` changes it. */
export interface ScheduleCopy {
  /** The oldest date that is not covered. One that does not repeat stays here. */
  dueDate: Day | null;
  datesCovered: number;
  /** Toward `dueDate`. */
  partPaid: Minor;
  /** The agreement that the schedule comes from. Its money is in the next fields, which follow the currency. */
  agreed: Terms | null;
  agreedAmount: Minor;
  agreedTotal: Minor | null;
  agreedLeft: Minor | null;
}

/** What Home, reminders and pickers need of a debt's contacts. Only `writeContacts` changes it. */
export interface ContactFacts {
  waits: Wait[];
  /** A line for each, the latest first: name, reference and phone number. */
  earlierCollectors: string;
}

/** Status is not stored: `statusOf` derives it. */
export interface Debt
  extends DebtDetails, DebtFigures, ContactFacts, TypedDueDate, ScheduleCopy {
  id: string;
  settled: boolean;
  /** Null too for a settled debt from version 1 or from a spreadsheet. */
  settledOn: Day | null;
  pausedUntil: Day | null;
  /** The highest number that its evidence has had, so that a deleted item's is not used again. */
  lastEvidenceNumber: number;
  createdAt: Instant;
  updatedAt: Instant;
}

/** A sum of amounts, which may pass the limit for one. */
const total: Field<Minor> = { ...is.count, storage: 'money' };

export const debtShape: Shape<Debt> = {
  id: is.id,
  creditor: is.filledText,
  receivedDate: is.optional(is.day),
  dueDate: is.optional(is.day),
  originalAmount: is.optional(is.money),
  confirmedBalance: is.optional(is.money),
  disputedAmount: is.money,
  desiredMinPayment: is.optional(is.money),
  notes: is.text,
  reviewFlags: is.listOf(is.oneOf(REVIEW_FIELDS)),
  repeat: is.oneOf(REPEATS),
  collector: is.text,
  reference: is.text,
  phone: is.text,
  waits: is.listOf(is.shaped(waitShape)),
  earlierCollectors: is.text,
  priority: is.flag,
  respondBy: is.optional(is.day),
  settled: is.flag,
  settledOn: is.optional(is.day),
  pausedUntil: is.optional(is.day),
  typedDueDate: is.optional(is.day),
  dueTypedOn: is.day,
  dueDayOfMonth: is.optional(is.integer(1, 31)),
  scheduleNumber: is.count,
  skippedDates: is.listOf(is.day),
  datesCovered: is.count,
  partPaid: total,
  agreed: is.optional(is.shaped(termsShape)),
  agreedAmount: is.money,
  agreedTotal: is.optional(total),
  agreedLeft: is.optional(total),
  overpaid: total,
  disputedCharges: is.money,
  paid: total,
  owedAgainOn: is.optional(is.day),
  lastEvidenceNumber: is.count,
  createdAt: is.instant,
  updatedAt: is.instant,
};
