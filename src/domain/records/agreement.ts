import type { Day, Instant } from '../time/days';
import { LIMITS } from './limits';
import * as is from './shape';
import type { Minor, Shape } from './shape';

export const STANDINGS = ['offered', 'byPhone', 'inWriting'] as const;
type Standing = (typeof STANDINGS)[number];

export const FREQUENCIES = [
  'once',
  'weekly',
  'fortnightly',
  'fourWeekly',
  'monthly',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The terms that are not money, which a debt's row copies as they are. */
export interface Terms {
  id: string;
  standing: Standing;
  frequency: Frequency;
  /** Kept apart from the first date, so that terms which take over on 28 February can go on to 31 March. */
  dayOfMonth: number;
  /** How many payments there are. */
  count: number | null;
  /** Whether paying the total settles the debt. */
  settles: boolean;
  /** Earliest first. */
  skipped: Day[];
}

export const termsShape: Shape<Terms> = {
  id: is.id,
  standing: is.oneOf(STANDINGS),
  frequency: is.oneOf(FREQUENCIES),
  dayOfMonth: is.integer(1, 31),
  count: is.optional(is.integer(1, LIMITS.amount)),
  settles: is.flag,
  skipped: is.listOf(is.day),
};

/** What was offered or agreed. `count` and `total` are as typed: either follows from the other. */
export interface Agreement extends Terms {
  debtId: string;
  /** Of each payment. */
  amount: Minor;
  total: Minor | null;
  firstDate: Day;
  /** Its place among the debt's schedules, of which the last applies. An offer has 0. */
  scheduleNumber: number;
  /** The day it was entered, or on which an offer became agreed. */
  enteredOn: Day;
  endedOn: Day | null;
  evidenceId: string | null;
  note: string;
  createdAt: Instant;
}

const positiveMoney = is.field<Minor>(
  'money',
  value => is.money.accepts(value) && value > 0,
);

export const agreementShape: Shape<Agreement> = {
  ...termsShape,
  debtId: is.id,
  amount: positiveMoney,
  total: is.optional(positiveMoney),
  firstDate: is.day,
  scheduleNumber: is.count,
  enteredOn: is.day,
  endedOn: is.optional(is.day),
  evidenceId: is.optional(is.id),
  note: is.text,
  createdAt: is.instant,
};
