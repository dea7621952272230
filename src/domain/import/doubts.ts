// Why the user may not want a row.
import type { DebtDetails, Minor } from '../records';
import { fold } from '@/helper/text';
import { cellAt, filledCount } from './cells';
import { startsTicked, type ImportRow } from './entries';
import { fieldAt, type Columns } from './fields';
import { meaningsOf } from './headings';
import { ABOUT_DEBTS, BUDGET, PAID, PAID_OFF, TOTAL, YES } from './vocabulary';

const COMPANY_FORM = /[ ,]+(ltd|limited|plc|inc|llc|ltda|lda|s\.?[al])\.?$/;

const keyOf = (text: string): string =>
  text &&
  fold(text)
    .replace(COMPANY_FORM, '')
    .replace(/[\s.,'"&()/-]/g, '');

/** "Total owed" and "Deuda total", but not "Total Energies". */
const isCalledTotal = ({ debt: { creditor }, cells }: ImportRow): boolean =>
  TOTAL.test(creditor || cells.join()) && !meaningsOf(creditor).includes(null);

/**
 * The totals among the rows, and whether each adds up. Unless `trusting`, a round sum halfway
 * down, as in 100, 200, 300, 900, is taken for chance.
 */
function totalsAmong(
  rows: ImportRow[],
  amounts: Minor[],
  trusting: boolean,
): Map<ImportRow, boolean> {
  const totals = new Map<ImportRow, boolean>();
  const whole = { sum: 0, count: 0 };
  let group = { ...whole };
  rows.forEach((row, at) => {
    const isLabelled = TOTAL.test(row.debt.creditor);
    // Each figure above may have been rounded by half a minor unit.
    const isSum = [whole, group].some(
      ({ sum, count }) =>
        count > (isLabelled ? 0 : 1) &&
        Math.abs(sum - amounts[at]) <= count / 2,
    );
    const isRound = !/[1-9]\d\d+[1-9]/.test(String(amounts[at]));
    const mayBeDebt = row.debt.creditor && !isLabelled && rows[at + 1];
    if (isCalledTotal(row) || (isSum && (trusting || !isRound || !mayBeDebt))) {
      totals.set(row, isSum);
      group = { sum: 0, count: 0 };
      return;
    }
    for (const counted of [whole, group]) {
      counted.sum += amounts[at];
      counted.count += 1;
    }
  });
  return totals;
}

/** Marks section titles, lines of a budget, the rows of a table about something else, and totals. */
export function markOthers(
  rows: ImportRow[],
  amountOf: (row: ImportRow) => Minor,
): void {
  const end = rows.filter(amountOf).at(-1)?.line ?? Infinity;
  for (const row of rows) {
    const name = fold(row.debt.creditor);
    const isCaption =
      filledCount(row) === 1 &&
      (ABOUT_DEBTS.test(name) || /:|^[#*]/.test(name) || row.line > end + 1);
    if (row.role === 'otherTable' || isCaption || BUDGET.test(name)) {
      row.doubt = { kind: row.role === 'otherTable' ? row.role : 'aside' };
    }
  }
  const filled = rows.filter(row => !row.doubt && !row.role && amountOf(row));
  const amounts = filled.map(amountOf);
  // Subtotals with any label are believed when the last row adds up without them.
  const addsUp = !!totalsAmong(filled, amounts, true).get(
    filled[filled.length - 1],
  );
  const totals = totalsAmong(filled, amounts, addsUp);
  const [last] = [...totals].filter(([, isSum]) => isSum).at(-1) ?? [];
  const below = rows.slice(last ? rows.indexOf(last) + 1 : rows.length);
  // Under the last total, a label with one figure is part of the workings.
  const isShort = (row: ImportRow) =>
    filledCount(row) < Math.min(3, filledCount(filled[0]));
  for (const row of [...totals.keys(), ...rows.filter(isCalledTotal)]) {
    row.doubt ??= { kind: 'total' };
  }
  below.filter(isShort).forEach(row => (row.doubt ??= { kind: 'aside' }));
}

/** Pairs each earlier row of a debt with its latest. There are none unless a name repeats with another date. */
export function earlierRows(all: ImportRow[], columns: Columns): ImportRow[][] {
  const dates = ['asOf', 'dueDate', 'receivedDate'] as const;
  const field = dates.find(one => one in columns) ?? 'asOf';
  const rows = all.filter(({ debt, doubt }) => debt.creditor && !doubt);
  const keys = rows.map(({ debt }) =>
    keyOf(`${debt.reference}:${debt.creditor}`),
  );
  // A month that is not filled in yet says nothing.
  const rank = ({ debt }: ImportRow): string =>
    `${debt.confirmedBalance === null ? 0 : 1} ${debt[field] ?? ''}`;
  const latest = new Map<string, ImportRow>();
  rows.forEach((row, at) => {
    const rival = latest.get(keys[at]) ?? row;
    latest.set(keys[at], rank(row) >= rank(rival) ? row : rival);
  });
  const pairs = rows.map((row, at) => [row, latest.get(keys[at]) ?? row]);
  const dateIn = (row: ImportRow): string => cellAt(row, columns[field]);
  const areDated = pairs.some(([row, last]) => dateIn(row) !== dateIn(last));
  return pairs.filter(([row, last]) => areDated && row !== last);
}

/** Marks rows with "Paid" in a column that is not imported, or a yes under that heading. */
export function markPaid(
  rows: ImportRow[],
  names: string[],
  columns: Columns,
): void {
  const unused = [...names.keys()].filter(at => !fieldAt(columns, at));
  for (const row of rows) {
    const words = unused.map(at => cellAt(row, at).replace(YES, names[at]));
    const says = (what: RegExp): boolean => words.some(one => what.test(one));
    if (says(PAID_OFF) || says(PAID)) {
      row.doubt ??= { kind: says(PAID_OFF) ? 'paidOff' : 'paid' };
    }
  }
}

/** Marks debts whose creditor is saved already or stands higher up, unless the references differ. */
export function markDuplicates(
  rows: ImportRow[],
  saved: readonly DebtDetails[],
): void {
  const SAVED = 0;
  const lines = new Map<string, number>();
  function note(key: string, line: number): number | undefined {
    const first = lines.get(key);
    lines.set(key, first ?? line);
    return first;
  }
  /** Notes a debt, and gives the first line that could be the same one. */
  function meet(debt: DebtDetails, line: number): number | undefined {
    const [name, reference] = [debt.creditor, debt.reference].map(keyOf);
    const byName = note(name, line);
    const same = note(`${name},${reference}`, line);
    return reference ? (same ?? lines.get(`${name},`)) : byName;
  }

  saved.forEach(debt => meet(debt, SAVED));
  for (const row of rows.filter(startsTicked)) {
    const first = meet(row.debt, row.line);
    const twin = !row.own && note(`"${row.cells.join('"')}`, row.line);
    if (first !== undefined) {
      const kind = first === SAVED ? 'saved' : twin ? 'repeated' : 'sameName';
      row.doubt = { kind, line: twin || first };
    }
  }
}
