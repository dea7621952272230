import type { DebtDetails } from '../records';
import type { Day } from '../time/days';
import { valueText, type Wording } from '../wording';
import { inOneLine } from '@/helper/text';
import { excerpt } from './cells';
import { earlierRows, markDuplicates, markOthers, markPaid } from './doubts';
import { startsTicked, totalOf, type ImportRow } from './entries';
import { hasTotalAndPaid, type Columns } from './fields';
import { FILE_LIMITS, fileProblemText } from './limits';
import { readRow } from './readRow';
import type { Sheet } from './sheet';
import { sheetValues } from './values';
import { eachInTurn, mapping, partOfWork, type Work } from '@/helper/progress';

type Topic = 'balance' | 'marks' | 'order' | 'repeats' | 'sign';
type Reading = 'separate' | 'latest' | 'positive' | 'negative';
export type Answers = Partial<Record<Topic, string>>;

interface Question {
  about: Topic;
  /** The cell that it is about. */
  cell?: string;
  /** `detail` says what that answer would give. */
  options: { value: string; label: string; detail: string }[];
  answer?: string;
}

export interface PreviewContext extends Wording {
  /** The chosen currency's names in every language. */
  currencyNames: string;
  today: Day;
  saved: readonly DebtDetails[];
}

export interface Preview {
  columns: Columns;
  /** One for each column. */
  names: string[];
  /** Why nothing can be imported with these columns. */
  refusal?: string;
  /** Up to the first that is open. Answered ones stay, so that an answer can be changed. */
  questions: Question[];
  /** How the balance was read, where that is not plain to see. */
  remark?: 'noBalance' | 'negatives';
  /** Every row that holds anything, the header aside. None while a question is open. */
  rows: ImportRow[];
}

/** What importing the sheet would do. `byHand` is given once the user has matched a column. */
export function* previewOf(
  sheet: Sheet,
  { answers, byHand }: { answers: Answers; byHand?: Columns },
  context: PreviewContext,
): Work<Preview> {
  const { t, format } = context;
  const readings = byHand ? [byHand] : sheet.readings;
  const columns = readings[Number(answers.balance)] ?? readings.at(-1);
  const names = sheet.headings.map(
    (name, at) =>
      excerpt(name) || t('import.columns.numbered', { number: at + 1 }),
  );
  const questions: Question[] = [];
  const none = { columns, names, questions, rows: [] };
  if (columns.creditor === undefined) {
    const problem = sheet.problem ?? 'noCreditor';
    return { ...none, refusal: fileProblemText(context, problem) };
  }

  function* read(
    matched: Columns,
    change: Answers = {},
    saved = context.saved,
  ) {
    const said = { ...answers, ...change };
    const values = sheetValues(sheet, matched, said, context);
    yield 0.3;
    const rows = yield* partOfWork(
      mapping(sheet.rows, row => readRow(row, matched, names, values)),
      0.3,
      0.7,
    );
    // A debt in our own export is a debt, whatever its name.
    const others = rows.filter(({ own, role }) => !own && role !== 'title');
    markOthers(others, row => values.signed(row));
    yield 0.8;
    const earlier = earlierRows(others, matched);
    for (const [row, { line }] of said.repeats === 'latest' ? earlier : []) {
      row.doubt = { kind: 'earlier', line };
    }
    markPaid(others, names, matched);
    yield 0.9;
    markDuplicates(rows, saved);
    return { ...values, rows, hasRepeats: earlier.length > 0 };
  }
  function* outcome(matched: Columns, change?: Answers): Work<string> {
    // How many outcomes will be needed is not known beforehand, so the bar stands still.
    const { rows } = yield* partOfWork(read(matched, change, []), 0.9, 0.9);
    const ticked = rows.filter(startsTicked);
    const debts = t('common.debtCount', { count: ticked.length });
    return inOneLine([debts, format.money(totalOf(ticked))]);
  }

  const outcomes = (about: Topic, values: readonly Reading[]) =>
    eachInTurn(values, function* (value) {
      const detail = yield* outcome(columns, { [about]: value });
      return { value, label: t(`import.question.${value}`), detail };
    });
  function ask(question: Question): void {
    const given = question.options.find(
      one => one.value === answers[question.about],
    );
    questions.push({ answer: given?.value, ...question });
  }

  const { rows, foreign, doubts, ...found } = yield* partOfWork(
    read(columns),
    0,
    0.9,
  );
  if (foreign) {
    const both = { found: foreign, currency: format.amounts.unit.currency };
    return { ...none, refusal: t('import.refused.otherCurrency', both) };
  }
  if (readings.length > 1) {
    const options = yield* eachInTurn(readings, function* (one) {
      const [total, paid] = [
        names[one.originalAmount ?? -1],
        names[one.totalPaid ?? -1],
      ];
      const label =
        names[one.confirmedBalance ?? -1] ??
        t(`import.question.${paid ? 'less' : 'none'}`, { total, paid });
      return {
        value: String(readings.indexOf(one)),
        label,
        detail: yield* outcome(one),
      };
    });
    ask({ about: 'balance', options });
  }
  for (const about of ['marks', 'order'] as const) {
    const options = doubts[about]?.options.map(([value, meaning]) => ({
      value,
      label: t(`import.question.${value}`),
      detail: valueText(meaning, context),
    }));
    if (options) {
      ask({ about, cell: doubts[about]?.cell, options });
    }
  }
  if (found.hasRepeats) {
    ask({
      about: 'repeats',
      options: yield* outcomes('repeats', ['separate', 'latest']),
    });
  }
  if (found.hasBothSigns) {
    const options = yield* outcomes('sign', ['positive', 'negative']);
    ask({
      about: 'sign',
      options,
      answer: found.isNegative ? 'negative' : 'positive',
    });
  }
  const open = questions.findIndex(({ answer }) => !answer);
  if (open >= 0) {
    return { ...none, questions: questions.slice(0, open + 1) };
  }
  if (rows.filter(startsTicked).length > FILE_LIMITS.debts) {
    return { ...none, refusal: fileProblemText(context, 'debts') };
  }
  const hasBalance = 'confirmedBalance' in columns || hasTotalAndPaid(columns);
  const sign = found.isNegative ? 'negatives' : undefined;
  return { ...none, rows, remark: hasBalance ? sign : 'noBalance' };
}
