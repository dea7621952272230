import { ValidationError } from 'yup';
import { isWithinDayLimits } from '../time/days';
import { BLANK_DEBT } from '../records/debtState';
import { debtSchema } from '../debts/form';
import type { MoneyFormat } from '../money/format';
import type { Wording } from '../wording';
import { excerpt } from './cells';
import type {
  DebtEntry,
  ImportRow,
  ImportedDebt,
  LeftOutEntry,
} from './entries';
import { AMOUNT_FIELDS, isAmong, type Field } from './fields';
import { cellAt, filledCells, type Row } from './rows';
import type { Sheet, SheetRow } from './sheet';
import { isAside, isCalledPaid, runningSums, totalLabel } from './skipped';
import type { ColumnValues } from './values';

export interface ReadColumn extends ColumnValues {
  field: Field;
  column: number;
  name: string;
}

export function leftOut(
  type: LeftOutEntry['type'],
  row: Row,
  reasons: string[],
): LeftOutEntry {
  const text = excerpt(filledCells(row).join(' · '));
  return { type, line: row.line, text, reasons };
}

/** Makes a function that gives a row's debt by the form's own rules, or every reason against it. */
function debtReader(
  read: readonly ReadColumn[],
  { t, format }: Wording,
): (row: SheetRow, at: number) => ImportedDebt | string[] {
  // The amounts were read by the file's own marks, so the phone's must not be applied to them.
  const amounts: MoneyFormat = {
    ...format.amounts,
    parse: minor => ({ ok: true, amount: minor ? Number(minor) : null }),
  };
  // Validation is most of the work, so fields that the file leaves blank are spared it.
  const schema = debtSchema({ t, format: { ...format, amounts } }).pick(
    read.flatMap(({ field, values }) =>
      field !== 'currency' &&
      field !== 'pausedUntil' &&
      values.some(({ text }) => text)
        ? field
        : [],
    ),
  );
  const about = (column: string, cell: string, reason: string): string =>
    t('import.cell.about', { column, cell: excerpt(cell), reason });

  return (row, at) => {
    const typed: Partial<Record<Field, string>> = {};
    const reasons: string[] = [];
    for (const { field, column, name, values } of read) {
      const { text, problem } = values[at];
      typed[field] = text;
      if (problem) {
        reasons.push(about(name, cellAt(row, column), problem));
      } else if (field === 'pausedUntil' && text && !isWithinDayLimits(text)) {
        reasons.push(about(name, text, t('import.cell.edited')));
      }
    }
    if (!typed.creditor) {
      reasons.unshift(t('import.row.noCreditor'));
    }
    if (row.own?.edited) {
      const { heading, cell } = row.own.edited;
      reasons.push(about(heading, cell, t('import.cell.edited')));
    }
    if (reasons.length > 0) {
      return reasons;
    }
    try {
      return {
        ...BLANK_DEBT,
        ...schema.validateSync(typed, {
          abortEarly: false,
          stripUnknown: true,
        }),
        settled: false,
        settledOn: null,
        pausedUntil: typed.pausedUntil || null,
        ...row.own?.state,
      };
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      return read.flatMap(({ field, column, name }) =>
        error.inner
          .filter(({ path }) => path === field)
          .map(({ message }) => about(name, cellAt(row, column), message)),
      );
    }
  };
}

/** One entry for each row. `read` holds the values of those same rows. */
export function readEntries(
  rows: readonly SheetRow[],
  read: readonly ReadColumn[],
  { columns, headings }: Pick<Sheet, 'columns' | 'headings'>,
  wording: Wording,
): ImportRow[] {
  const debtIn = debtReader(read, wording);
  const summed = read.find(({ field }) => isAmong(AMOUNT_FIELDS, field));
  const sums = runningSums();

  return rows.map((row, at): ImportRow => {
    const amount = summed?.values[at].amount ?? 0;
    const label = !row.own && sums.includes(amount) && totalLabel(row, columns);
    if (label === 'blank') {
      return leftOut('skipped', row, [wording.t('import.skipped.total')]);
    }
    if (!label) {
      sums.add(amount);
    }
    const debt = debtIn(row, at);
    if (Array.isArray(debt)) {
      return leftOut('unreadable', row, debt);
    }
    const entry: DebtEntry = {
      type: 'debt',
      line: row.line,
      debt,
      keepsFlags: !!row.own,
    };
    if (row.own) {
      return entry;
    }
    if (label || isAside(row, columns)) {
      return { ...entry, doubt: { kind: label ? 'total' : 'aside' } };
    }
    if (!isCalledPaid(row, headings, columns)) {
      return entry;
    }
    // With a balance left, "Paid" may mean only this month's instalment.
    return debt.confirmedBalance
      ? { ...entry, doubt: { kind: 'paid' } }
      : { ...entry, debt: { ...debt, settled: true } };
  });
}
