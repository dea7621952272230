import {
  ENTRY_TABLES,
  HISTORY_TABLES,
  type Debt,
  type EntryTable,
  type History,
} from '../records';

/** The kinds of entry that mean the same on any debt. Every other kind is one of a debt's figures. */
export const MOVABLE_TABLES: readonly EntryTable[] = [
  'contacts',
  'collectors',
  'evidence',
  'decisions',
];

export const countMovable = (history: History): number =>
  MOVABLE_TABLES.reduce((sum, table) => sum + history[table].records.length, 0);

/** Marking a blank balance or dispute "Needs review" leaves an entry that holds no figure. */
const holdsFigure = (entry: object): boolean =>
  !('needsReview' in entry && 'amount' in entry && !entry.amount);

/** Whether the debt can give its entries to another and go, with no figure and no unreadable entry lost. */
export function canMerge(debt: Debt, history: History): boolean {
  const { confirmedBalance, originalAmount, desiredMinPayment } = debt;
  return (
    [confirmedBalance, originalAmount, desiredMinPayment].every(
      amount => amount === null,
    ) &&
    HISTORY_TABLES.every(table => history[table].unreadable === 0) &&
    ENTRY_TABLES.every(
      table =>
        MOVABLE_TABLES.includes(table) ||
        !history[table].records.some(holdsFigure),
    )
  );
}
