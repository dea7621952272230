// Which dates the payments cover. docs/rules.md has the rules.
import { compare } from '@/helper/order';
import type { Debt, Payment } from '../records';
import { daysBetween, LAST_DAY, plusDays, type Day } from '../time/days';
import { dateAt, dateCount, datesUpTo } from './calendar';
import { schedulesOf, type Schedule, type ScheduleRows } from './schedules';

/** A payment counts toward the next date, unasked, if that is no further off than this. */
const DAYS_AHEAD = 14;
/** An agreement counts the payments already recorded from this long before its first date. */
const DAYS_EARLY = 7;

/** What one payment does. Each figure is a number of dates, counted from the schedule's first. */
interface Share {
  /** Covered before it. */
  before: number;
  /** Covered before it, or fallen by its day. Any other date is a later one. */
  fallen: number;
  /** How far it would count if the user said nothing. */
  usual: number;
  /** How far it does count. */
  allowed: number;
  /** How far its amount could go. */
  furthest: number;
  /** Whether any of it goes toward a date. */
  counts: boolean;
  /** Whether any of it goes toward what was left of the total. */
  needed: boolean;
}

export interface Cover {
  schedule: Schedule;
  datesCovered: number;
  /** Toward the oldest date that is not covered. */
  part: number;
  /** Toward the total, which extra payments shorten even where they cover no date. */
  paid: number;
  /** By payment id, for those that belong to the schedule. */
  shares: Map<string, Share>;
}

/** What it takes to cover that many dates. */
const neededFor = ({ each, total, count }: Schedule, dates: number): number =>
  dates >= count ? total : dates * each;

/** How many dates that much covers. */
const coveredBy = (
  { each, total, count }: Schedule,
  counted: number,
): number =>
  counted >= total ? count : Math.min(Math.floor(counted / each), count - 1);

/** A schedule that a balance of 0 ended starts again with no arrears. By `day`, this much then counts as paid. */
function countedOnRestart(
  schedule: Schedule,
  { owedAgainOn }: Debt,
  day: Day,
): number {
  const endsAtZero = !schedule.agreement || schedule.total === Infinity;
  return endsAtZero &&
    owedAgainOn &&
    schedule.enteredOn < owedAgainOn &&
    owedAgainOn <= day
    ? neededFor(schedule, datesUpTo(schedule, owedAgainOn))
    : 0;
}

function cover(
  debt: Debt,
  schedule: Schedule,
  payments: readonly Payment[],
): Cover {
  const { each, enteredOn, firstDate } = schedule;
  const last = Math.min(schedule.count, dateCount(schedule));
  const early = plusDays(firstDate, -DAYS_EARLY);
  const shares = new Map<string, Share>();
  // Skipping a date takes no payment out of the total.
  const unskipped =
    schedule.skipped.length > 0
      ? cover(debt, { ...schedule, skipped: [] }, payments)
      : null;
  // Toward dates. It is less than `paid` where a payment was more than its dates needed.
  let counted = 0;
  let paid = 0;
  for (const { id, amount, paidOn, countsUntil } of payments) {
    counted = Math.max(counted, countedOnRestart(schedule, debt, paidOn));
    const worth = schedule.worth(amount);
    const before = coveredBy(schedule, counted);
    const fallen = Math.max(before, datesUpTo(schedule, paidOn));
    const reachesNext =
      fallen < last &&
      ((fallen === 0 && paidOn >= enteredOn) ||
        daysBetween(paidOn, dateAt(schedule, fallen)) <= DAYS_AHEAD);
    const usual = fallen + Number(reachesNext);
    const allowed = countsUntil
      ? Math.max(fallen, datesUpTo(schedule, countsUntil))
      : usual;
    const useful = Math.max(0, Math.min(worth, schedule.total - paid));
    const furthest = Math.min(last, Math.ceil((counted + useful) / each));
    const room = Math.max(0, neededFor(schedule, allowed) - counted);
    const counts = room > 0 && useful > 0;
    const inTotal =
      counts ||
      !!unskipped?.shares.get(id)?.counts ||
      paidOn >= enteredOn ||
      paidOn >= early;
    const needed = inTotal && useful > 0;
    shares.set(id, {
      before,
      fallen,
      usual,
      allowed,
      furthest,
      counts,
      needed,
    });
    counted += Math.min(useful, room);
    paid += inTotal ? worth : 0;
  }
  counted = Math.max(counted, countedOnRestart(schedule, debt, LAST_DAY));
  const datesCovered = coveredBy(schedule, counted);
  const part = counted - neededFor(schedule, datesCovered);
  return { schedule, datesCovered, part, paid, shares };
}

/**
 * Whether a payment from before an agreement's first date was made for an earlier schedule. It was
 * if that schedule repeats and was still the one to follow. Otherwise the nearer date decides.
 */
function wasMadeForEarlier(
  earlier: readonly Cover[],
  { id, paidOn }: Payment,
  { firstDate, enteredOn }: Schedule,
): boolean {
  // A payment belongs to the latest schedule that counted it.
  const holder = earlier.filter(({ shares }) => shares.has(id)).at(-1);
  const share = holder?.shares.get(id);
  if (!holder || !share?.counts) {
    return false;
  }
  const { schedule } = holder;
  if (dateAt(schedule, share.before) >= firstDate) {
    return false;
  }
  const repeats = !!schedule.agreement || schedule.frequency !== 'once';
  if (repeats && enteredOn <= firstDate) {
    return true;
  }
  const datesBefore = datesUpTo(schedule, plusDays(firstDate, -1));
  const lastDate = dateAt(schedule, datesBefore - 1);
  return daysBetween(lastDate, paidOn) <= daysBetween(paidOn, firstDate);
}

/** An agreement with a total holds until that is paid or the user ends it, even against a date typed after it. */
const holdsUntilPaid = ({ schedule }: Cover): boolean =>
  !!schedule.agreement &&
  !schedule.agreement.endedOn &&
  schedule.total < Infinity;

/** The payments that count toward a schedule, given how the earlier schedules stand. */
function paymentsToward(
  schedule: Schedule,
  payments: readonly Payment[],
  earlier: readonly Cover[],
): Payment[] {
  const { agreement, firstDate, enteredOn } = schedule;
  const early = plusDays(firstDate, -DAYS_EARLY);
  const holding = earlier.slice(-1).find(holdsUntilPaid);
  return payments.filter(payment => {
    const { paidOn, scheduleNumber } = payment;
    const recordedSince = scheduleNumber >= schedule.scheduleNumber;
    if (!agreement) {
      return recordedSince && !holding?.shares.get(payment.id)?.needed;
    }
    return (
      paidOn >= firstDate ||
      (recordedSince && paidOn >= enteredOn) ||
      ((recordedSince || paidOn >= early) &&
        !wasMadeForEarlier(earlier, payment, schedule))
    );
  });
}

/** How the schedule that applies stands. Absent if the debt has none. */
export function coverOf(debt: Debt, rows: ScheduleRows): Cover | undefined {
  const payments = [...rows.payments.records].sort(
    (a, b) => compare(a.paidOn, b.paidOn) || a.sequence - b.sequence,
  );
  const covers: Cover[] = [];
  for (const schedule of schedulesOf(debt, rows)) {
    covers.push(
      cover(debt, schedule, paymentsToward(schedule, payments, covers)),
    );
  }
  const last = covers.pop();
  const holding = covers.slice(-1).find(holdsUntilPaid);
  const isShort = !!holding && holding.paid < holding.schedule.total;
  return isShort && !last?.schedule.agreement ? holding : last;
}
