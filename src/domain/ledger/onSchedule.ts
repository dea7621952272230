import type { Debt } from '../records';
import { aheadOf, type Ahead } from '../schedule/ahead';
import { lastScheduleNumber, type ScheduleRows } from '../schedule/schedules';
import type { MovementDetails, MovementItem } from './movement';

/** Ties a proposed payment to the debt's schedule. A charge or a credit covers no date. */
export function onSchedule(
  debt: Debt,
  rows: ScheduleRows,
  item: MovementItem,
  { countsUntil, paidFor }: MovementDetails,
): { item: MovementItem; ahead: Ahead | null } {
  if (item.table !== 'payments') {
    return { item, ahead: null };
  }
  const entry = { ...item.entry, countsUntil };
  if (!rows.payments.records.some(({ id }) => id === entry.id)) {
    entry.scheduleNumber = lastScheduleNumber(debt, rows);
  }
  const ahead = aheadOf(debt, rows, entry, paidFor);
  entry.countsUntil = ahead ? ahead.countsUntil : countsUntil;
  return { item: { ...item, entry }, ahead };
}
