// The payment sheet's question: toward how many later dates does the rest of a payment count?
import type { Debt, Payment } from '../records';
import { FIRST_DAY, type Day } from '../time/days';
import { dateAt, datesUpTo } from './calendar';
import { coverOf } from './cover';
import type { ScheduleRows } from './schedules';

/** As `countsUntil`, it says that a payment counts toward no later date. */
export const NO_LATER_DATE: Day = FIRST_DAY;

/** Two years of weekly dates. */
const MOST_OFFERED = 104;

export interface Ahead {
  /** The later dates that the payment could count toward. */
  dates: Day[];
  /** How many of them it does. */
  chosen: number;
  /** What to store with the payment. */
  countsUntil: Day | null;
}

/** Null where nothing of the payment is left for a later date. `paidFor` is the date whose "I paid" was tapped. */
export function aheadOf(
  debt: Debt,
  rows: ScheduleRows,
  payment: Payment,
  paidFor: Day | null,
): Ahead | null {
  const others = rows.payments.records.filter(({ id }) => id !== payment.id);
  const payments = { records: [...others, payment] };
  const cover = coverOf(debt, { agreements: rows.agreements, payments });
  const share = cover?.shares.get(payment.id);
  if (!cover || !share || debt.settled || cover.schedule.agreement?.endedOn) {
    return null;
  }
  const { schedule } = cover;
  const { fallen, usual, furthest } = share;
  const length = Math.min(furthest - fallen, MOST_OFFERED);
  if (length <= 0) {
    return null;
  }
  const tapped = paidFor ? datesUpTo(schedule, paidFor) : 0;
  const byTap = payment.countsUntil === null && tapped > usual;
  return {
    dates: Array.from({ length }, (_, at) => dateAt(schedule, fallen + at)),
    chosen: Math.min(length, (byTap ? tapped : share.allowed) - fallen),
    countsUntil: byTap ? paidFor : payment.countsUntil,
  };
}
