import type { Day, Instant } from '../time/days';
import * as is from './shape';
import type { Minor, Shape } from './shape';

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
export type Repeat = (typeof REPEATS)[number];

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
  priority: boolean;
  respondBy: Day | null;
}

/** Status is not stored: `statusOf` derives it. */
export interface Debt extends DebtDetails {
  id: string;
  settled: boolean;
  pausedUntil: Day | null;
  /** The day of the month last typed, so that 31 January, 28 February leads to 31 March. */
  dueDayOfMonth: number | null;
  /** Rises with each typed balance. A payment reverses only within its own revision. */
  balanceRevision: number;
  balanceTypedOn: Day | null;
  /** The highest number that its evidence has had, so that a deleted item's is not used again. */
  lastEvidenceNumber: number;
  createdAt: Instant;
  updatedAt: Instant;
}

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
  priority: is.flag,
  respondBy: is.optional(is.day),
  settled: is.flag,
  pausedUntil: is.optional(is.day),
  dueDayOfMonth: is.optional(is.integer(1, 31)),
  balanceRevision: is.count,
  balanceTypedOn: is.optional(is.day),
  lastEvidenceNumber: is.count,
  createdAt: is.instant,
  updatedAt: is.instant,
};
