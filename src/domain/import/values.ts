// Reads each matched column as a whole, since one cell can settle the format of the rest.
import { amountProblemText } from '../forms/fields';
import type { Minor } from '../records';
import type { Wording } from '../wording';
import { readAmounts } from './amounts';
import { excerpt, isPlaceholder } from './cells';
import { CURRENCY_WORD, currencyInAmount, isOurCurrency } from './currency';
import { readDates } from './dates';
import { AMOUNT_FIELDS, DATE_FIELDS, isAmong, type Field } from './fields';
import { cellAt } from './rows';
import type { SheetRow } from './sheet';

export interface ReadingContext extends Wording {
  /** The chosen currency's name in each language. */
  currencyNames: readonly string[];
}

interface Value {
  /** Words as they are written, a day, or an amount's minor units. */
  text: string;
  amount?: Minor | null;
  problem?: string;
  /** The currency that the cell names, if it names one. */
  currency?: { name: string; isOurs: boolean };
}

export interface ColumnValues {
  values: Value[];
  /** How the column was read, where that is not plain to see. */
  remark?: 'negatives' | 'shortened';
  /** A cell that could be read in more than one way, and the ways. */
  doubt?: { cell: string; options: { value: string; label: string }[] };
}

/** What a spreadsheet makes of a long account number. Its last digits are gone. */
const SCIENTIFIC = /^\d([.,]\d+)?E\+\d\d$/;

function foreign(name: string, { t, format }: Wording): Value {
  const found = excerpt(name);
  const { currency } = format.amounts.unit;
  return {
    text: '',
    problem: t('import.cell.otherCurrency', { found, currency }),
    currency: { name: found, isOurs: false },
  };
}

function amountValues(
  cells: string[],
  answer: string | undefined,
  context: ReadingContext,
): ColumnValues {
  const { t, format, currencyNames } = context;
  const { rules } = format.amounts;
  const coded = cells.map(cell =>
    cell.replace(CURRENCY_WORD, word =>
      isOurCurrency(word, rules, currencyNames) ? rules.currency : word,
    ),
  );
  const { amounts, negative, doubt } = readAmounts(coded, rules, answer);
  const values = amounts.map((read, at): Value => {
    const name = currencyInAmount(cells[at]);
    if (read.ok) {
      const currency = name ? { name, isOurs: true } : undefined;
      return {
        text: String(read.amount ?? ''),
        amount: read.amount,
        currency,
      };
    }
    if (read.problem === 'otherCurrency' || CURRENCY_WORD.test(coded[at])) {
      return foreign(name, context);
    }
    const problem =
      read.problem === 'otherSign'
        ? t(negative ? 'import.cell.positive' : 'import.cell.negative')
        : amountProblemText(context, read.problem);
    return { text: '', problem };
  });
  const options = (['thousands', 'decimals'] as const).map(value => ({
    value,
    label: t(`import.question.${value}`),
  }));
  return {
    values,
    remark: negative ? 'negatives' : undefined,
    doubt: doubt ? { cell: doubt, options } : undefined,
  };
}

function dateValues(
  cells: string[],
  answer: string | undefined,
  { t, format }: Wording,
): ColumnValues {
  const { days, doubt } = readDates(cells, answer);
  const problem = t('import.cell.notADate');
  return {
    values: days.map((day, at) =>
      day || !cells[at] ? { text: day ?? '' } : { text: '', problem },
    ),
    doubt: doubt && {
      cell: doubt.cell,
      options: doubt.options.map(({ order, day }) => ({
        value: order,
        label: t(`import.question.${order}`, { date: format.day(day) }),
      })),
    },
  };
}

function currencyValue(name: string, context: ReadingContext): Value {
  if (!name) {
    return { text: '' };
  }
  return isOurCurrency(
    name,
    context.format.amounts.rules,
    context.currencyNames,
  )
    ? { text: '', currency: { name, isOurs: true } }
    : foreign(name, context);
}

export function columnValues(
  rows: readonly SheetRow[],
  { field, column, answer }: { field: Field; column: number; answer?: string },
  context: ReadingContext,
): ColumnValues {
  const isText = ['creditor', 'collector', 'reference', 'notes'].includes(
    field,
  );
  const cells = rows.map(row => {
    const cell = cellAt(row, column);
    // "Unknown" says something as a name or a note.
    const isMeant = isText && (row.own || /\w{3}/.test(cell));
    return !isMeant && isPlaceholder(cell) ? '' : cell;
  });
  if (isAmong(AMOUNT_FIELDS, field)) {
    // Our own export never groups, so its 1.234 dinars need no question.
    const isDecimal =
      context.format.amounts.unit.exponent === 3 && rows.every(row => row.own);
    return isDecimal
      ? { ...amountValues(cells, 'decimals', context), doubt: undefined }
      : amountValues(cells, answer, context);
  }
  if (isAmong(DATE_FIELDS, field)) {
    return dateValues(cells, answer, context);
  }
  const isCut = (cell: string, at: number): boolean =>
    !rows[at].own && SCIENTIFIC.test(cell);
  if (field === 'reference' && cells.some(isCut)) {
    const values = cells.map((cell, at) => ({
      text: isCut(cell, at) ? '' : cell,
    }));
    return { values, remark: 'shortened' };
  }
  return {
    values: cells.map(text =>
      isText ? { text } : currencyValue(text, context),
    ),
  };
}
