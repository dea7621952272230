import { LIMITS } from '../records/limits';
import type { DebtDetails } from '../records';
import type { Wording } from '../wording';
import { excerpt } from './cells';
import {
  codeFor,
  currencyInHeading,
  currencyInTitle,
  isOurCurrency,
} from './currency';
import { markDuplicates, type ImportRow } from './entries';
import { AMOUNT_FIELDS, FIELDS, isAmong, type Columns } from './fields';
import { leftOut, readEntries, type ReadColumn } from './readEntries';
import { cellAt, type Row } from './rows';
import type { FileProblem, Sheet, SheetRow } from './sheet';
import { isHeadingRow, isRuledLine, totalLabel } from './skipped';
import { columnValues, type ReadingContext } from './values';

/** The user's answer about each column's format, by column. */
export type Answers = Record<number, string | undefined>;

interface Question {
  column: number;
  text: string;
  options: { value: string; label: string }[];
}

interface Preview {
  /** Why nothing can be imported with these columns. */
  refusal?: string;
  /** Answered ones stay, so that an answer can be changed. */
  questions: Question[];
  /** How the file was read, where that is not plain to see. */
  remarks: string[];
  /** Every row that holds anything, the header aside. None while a question is open. */
  entries: ImportRow[];
}

interface PreviewContext extends ReadingContext {
  saved: readonly DebtDetails[];
}

export function fileProblemText(
  { t, format }: Wording,
  problem: FileProblem,
): string {
  return t(`import.refused.${problem}`, { limit: format.count(LIMITS.debts) });
}

export function columnName(
  { t }: Wording,
  sheet: Sheet,
  column: number,
): string {
  return (
    excerpt(sheet.headings[column]) ||
    t('import.columns.numbered', { number: column + 1 })
  );
}

type Skip = 'title' | 'heading' | 'total';

function sortRows(sheet: Sheet, columns: Columns): [SheetRow[], [Row, Skip][]] {
  const rows: SheetRow[] = [];
  const skipped = sheet.titles.map((row): [Row, Skip] => [row, 'title']);
  sheet.rows.forEach((row, at) => {
    if (row.own) {
      rows.push(row);
    } else if (
      isRuledLine(row) ||
      isHeadingRow(row, at, sheet.headings, columns)
    ) {
      skipped.push([row, 'heading']);
    } else if (totalLabel(row, columns) === 'plain') {
      skipped.push([row, 'total']);
    } else {
      rows.push(row);
    }
  });
  return [rows, skipped];
}

/**
 * Another currency that the whole file is in. Sheets often put the sign on one row only, so
 * bare figures count as ours beside a foreign one only if some cell or heading names ours too.
 */
function foreignCurrency(
  read: readonly ReadColumn[],
  skipped: readonly [Row, Skip][],
  { format, currencyNames }: ReadingContext,
): string | undefined {
  const named = (name: string | undefined) =>
    name
      ? [
          {
            name,
            isOurs: isOurCurrency(name, format.amounts.rules, currencyNames),
          },
        ]
      : [];
  const amounts = read.filter(({ field }) => isAmong(AMOUNT_FIELDS, field));
  const inHeadings = amounts.flatMap(({ name }) =>
    named(currencyInHeading(name)),
  );
  const all = [
    ...inHeadings,
    ...read.flatMap(({ values }) => values.flatMap(one => one.currency ?? [])),
    ...skipped.flatMap(([row, why]) =>
      named(
        why === 'title'
          ? currencyInTitle(row.cells.map(excerpt).join(' '))
          : currencyInHeading(
              amounts
                .map(({ column }) => excerpt(cellAt(row, column)))
                .join(' '),
            ),
      ),
    ),
  ];
  const decisive = all.some(({ isOurs }) => isOurs) ? inHeadings : all;
  return decisive.find(({ isOurs }) => !isOurs)?.name;
}

/** What importing the sheet would do, with these columns and answers. */
export function previewOf(
  sheet: Sheet,
  columns: Columns,
  answers: Answers,
  context: PreviewContext,
): Preview {
  const { t, format } = context;
  const nothing = { questions: [], remarks: [], entries: [] };
  if (columns.creditor === undefined) {
    return { ...nothing, refusal: t('import.refused.noCreditor') };
  }
  const [rows, skipped] = sortRows(sheet, columns);
  if (rows.filter(row => cellAt(row, columns.creditor)).length > LIMITS.debts) {
    return { ...nothing, refusal: fileProblemText(context, 'tooMany') };
  }

  const fitting = rows.filter(row => !row.misfit);
  const read = FIELDS.flatMap((field): ReadColumn | [] => {
    const column = columns[field];
    if (column === undefined) {
      return [];
    }
    const source = { field, column, answer: answers[column] };
    const name = columnName(context, sheet, column);
    return { field, column, name, ...columnValues(fitting, source, context) };
  });
  const found = foreignCurrency(read, skipped, context);
  if (found) {
    const { currency } = format.amounts.unit;
    const refusal = t('import.refused.otherCurrency', {
      found: codeFor(found),
      currency,
    });
    return { ...nothing, refusal };
  }

  const questions = read.flatMap(({ column, name, doubt }): Question | [] =>
    doubt
      ? {
          column,
          text: t('import.question.text', {
            column: name,
            cell: excerpt(doubt.cell),
          }),
          options: doubt.options,
        }
      : [],
  );
  const isAnswered = ({ column, options }: Question): boolean =>
    options.some(({ value }) => value === answers[column]);
  if (!questions.every(isAnswered)) {
    return { ...nothing, questions };
  }

  const entries = [
    ...skipped.map(([row, why]) =>
      leftOut('skipped', row, [t(`import.skipped.${why}`)]),
    ),
    ...rows.flatMap(row =>
      row.misfit
        ? leftOut('unreadable', row, [t(`import.row.${row.misfit}`)])
        : [],
    ),
    ...markDuplicates(
      readEntries(fitting, read, { ...sheet, columns }, context),
      context.saved,
    ),
  ];
  return {
    questions,
    remarks: [
      ...(columns.confirmedBalance === undefined
        ? [t('import.noBalance')]
        : []),
      ...read.flatMap(({ remark, name }) =>
        remark ? t(`import.${remark}`, { column: name }) : [],
      ),
    ],
    entries: entries.sort((a, b) => a.line - b.line),
  };
}
