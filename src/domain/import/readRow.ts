import { BLANK_DEBT } from '../records/debtState';
import { LIMITS } from '../records/limits';
import { REVIEW_FIELDS, type Minor } from '../records';
import { inOneLine } from '@/helper/text';
import { cellAt, isPlaceholder, startOf } from './cells';
import type { CellProblem, ImportedDebt, ImportRow } from './entries';
import {
  FIELD_TYPES,
  hasTotalAndPaid,
  type Columns,
  type Field,
} from './fields';
import { agreementLeft } from './ownExport';
import type { SheetRow } from './sheet';
import type { SheetValues, Value } from './values';

/** What a spreadsheet makes of a long account number. Its last digits are gone. */
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/i;

/** Makes a debt of a row. No cell can lose it: what can't be read goes to the notes, under its column's name. */
export function readRow(
  row: SheetRow,
  columns: Columns,
  names: readonly string[],
  values: SheetValues,
): ImportRow {
  const { role, own } = row;
  const remarks = [...(own?.remarks ?? [])];
  function remark(field: Field, problem: CellProblem, ...more: string[]): void {
    const cell = inOneLine([cellAt(row, columns[field]), ...more]);
    remarks.push({ field, problem, cell, heading: names[columns[field] ?? 0] });
  }

  function valueOf(field: Field): Value {
    const [cell, type] = [cellAt(row, columns[field]), FIELD_TYPES[field]];
    // "Unknown" says something as a name or a note.
    const isMeant = type === 'text' && (own || /\w{3}/.test(cell));
    if (!cell || role === 'title' || (!isMeant && isPlaceholder(cell))) {
      return {};
    }
    if (type !== 'text') {
      return (type === 'date' ? values.dayIn : values.amountIn)(row, field);
    }
    const value = field === 'notes' ? cell : startOf(cell, LIMITS.name).trim();
    return field === 'reference' && !own && SHORTENED_NUMBER.test(cell)
      ? { problem: 'cutDigits' }
      : { value, problem: value === cell ? undefined : 'tooLong' };
  }

  const read: ImportedDebt & { totalPaid?: Minor } = {
    ...BLANK_DEBT,
    settled: false,
    pausedUntil: null,
    ...own?.state,
  };
  const fields = role === 'misfit' ? ['creditor'] : Object.keys(columns);
  for (const field of fields.filter(one => one !== 'currency') as Field[]) {
    const { value, problem, dayOfMonth } = valueOf(field);
    const monthly = dayOfMonth && {
      repeat: 'monthly',
      dueDayOfMonth: dayOfMonth,
    };
    Object.assign(read, value !== undefined && { [field]: value }, monthly);
    if (problem) {
      const isForeign = problem === 'otherCurrency';
      remark(field, problem, isForeign ? cellAt(row, columns.currency) : '');
    }
  }
  const { totalPaid = 0, agreedAmount, agreedLeft, ...debt } = read;
  const { originalAmount: total, dueDate, receivedDate } = debt;
  const flags: Field[] = [...debt.reviewFlags];

  if (role === 'misfit') {
    remark('creditor', role, ...row.cells.filter(one => one !== debt.creditor));
    flags.push('confirmedBalance');
  } else if (
    hasTotalAndPaid(columns) &&
    !cellAt(row, columns.confirmedBalance)
  ) {
    const doubts = remarks.filter(one => /original|totalPaid/.test(one.field));
    if (total !== null && doubts.every(one => one.problem === 'rounded')) {
      debt.confirmedBalance = Math.max(0, total - totalPaid);
    }
    if (doubts.length > 0 || totalPaid > (total ?? 0)) {
      flags.push('confirmedBalance');
    }
  }
  if (own?.terms && agreedAmount && dueDate) {
    const left = agreedLeft || null;
    debt.agreement = agreementLeft(own.terms, dueDate, agreedAmount, left);
  } else if (agreedAmount) {
    remark('agreedAmount', 'clash');
  }
  // The Debt form would refuse these pairs, so the one that matters less gives way.
  if (!own && dueDate && receivedDate && dueDate < receivedDate) {
    debt.receivedDate = null;
    remark('receivedDate', 'clash');
  }
  if (!own && debt.disputedAmount > (total ?? Infinity)) {
    debt.originalAmount = null;
    remark('originalAmount', 'clash');
  }

  const unread = remarks.filter(({ problem }) => problem !== 'rounded');
  const lines = [
    ...unread.map(one => `${one.heading}: ${one.cell}`),
    debt.notes,
  ];
  const notes = lines.join('\n').trim();
  debt.notes = startOf(notes, LIMITS.notes);
  if (debt.notes !== notes) {
    remark('notes', 'tooLong');
  }
  debt.settledOn = debt.settled ? (debt.settledOn ?? null) : null;
  flags.push(...remarks.map(({ field }) => field));
  debt.reviewFlags = REVIEW_FIELDS.filter(field => flags.includes(field));
  return { ...row, debt, remarks };
}
