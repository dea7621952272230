// What the preview says about each row of a file.
import { REVIEW_FIELDS, type Debt, type DebtDetails } from '../records';
import { fold } from '@/helper/text';

export type ImportedDebt = DebtDetails &
  Pick<Debt, 'settled' | 'settledOn' | 'pausedUntil'>;

/** Why the user may not want a row that was read well. */
interface Doubt {
  kind: 'saved' | 'repeated' | 'sameName' | 'total' | 'aside' | 'paid';
  /** The earlier line that it resembles. */
  line?: number;
}

export interface DebtEntry {
  type: 'debt';
  line: number;
  debt: ImportedDebt;
  /** The row is from our own export, which says what needs review. */
  keepsFlags: boolean;
  doubt?: Doubt;
}

export interface LeftOutEntry {
  type: 'unreadable' | 'skipped';
  line: number;
  /** The start of the row as it is written. */
  text: string;
  reasons: string[];
}

export type ImportRow = DebtEntry | LeftOutEntry;

/** The user's own ticks, by line. */
export type RowTicks = Record<number, boolean | undefined>;

const COMPANY_FORM = /[ ,]+(ltd|limited|plc|inc|llc|ltda|lda|s\.?[al])\.?$/;

const keyOf = (text: string): string =>
  text &&
  fold(text)
    .replace(COMPANY_FORM, '')
    .replace(/[\s.,'"&()/-]/g, '');

/** Marks debts whose creditor is saved already or stands higher up, unless the references differ. */
export function markDuplicates(
  entries: readonly ImportRow[],
  saved: readonly DebtDetails[],
): ImportRow[] {
  const SAVED = 0;
  const lines = new Map<string, number>();

  /** Notes a debt, and gives the earliest lines that had its name, and its name and balance. */
  function meet(debt: DebtDetails, line: number): (number | undefined)[] {
    const name = keyOf(debt.creditor);
    const reference = keyOf(debt.reference);
    return [name, `${name} ${debt.confirmedBalance}`].map(key => {
      const same = `${key},${reference}`;
      const met = reference
        ? (lines.get(same) ?? lines.get(`${key},`))
        : lines.get(key);
      lines.set(key, lines.get(key) ?? line).set(same, lines.get(same) ?? line);
      return met;
    });
  }

  saved.forEach(debt => meet(debt, SAVED));
  return entries.map(entry => {
    if (entry.type !== 'debt' || entry.doubt) {
      return entry;
    }
    const [byName, byBalance] = meet(entry.debt, entry.line);
    if (byName === undefined) {
      return entry;
    }
    const kind = byBalance && !entry.keepsFlags ? 'repeated' : 'sameName';
    const doubt: Doubt =
      byName === SAVED
        ? { kind: 'saved' }
        : { kind, line: byBalance || byName };
    return { ...entry, doubt };
  });
}

/** What may not be owed, or would be counted twice, starts unticked. A second debt to one creditor does not. */
export function isTicked({ line, doubt }: DebtEntry, ticks: RowTicks): boolean {
  return ticks[line] ?? (!doubt || doubt.kind === 'sameName');
}

/** The debt as it will be saved. Unless `confirmed`, each figure and date that it has needs review. */
export function debtOf(
  { debt, keepsFlags }: DebtEntry,
  confirmed: boolean,
): ImportedDebt {
  if (keepsFlags || confirmed) {
    return debt;
  }
  const reviewFlags = REVIEW_FIELDS.filter(field =>
    field === 'disputedAmount' ? debt[field] > 0 : debt[field] !== null,
  );
  return { ...debt, reviewFlags };
}

export function tickedEntries(
  entries: readonly ImportRow[],
  ticks: RowTicks,
): DebtEntry[] {
  return entries
    .filter(entry => entry.type === 'debt')
    .filter(entry => isTicked(entry, ticks));
}

/** Puts what needs the user's eye first, since the end of a long list is out of sight. */
export function byAttention(entries: readonly ImportRow[]): ImportRow[] {
  const place = (entry: ImportRow): number =>
    entry.type === 'unreadable' ? 0 : 'doubt' in entry && entry.doubt ? 1 : 2;
  return [...entries].sort((a, b) => place(a) - place(b) || a.line - b.line);
}
