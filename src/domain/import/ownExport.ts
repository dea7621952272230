import type { TFunction } from 'i18next';
import { STATUSES } from '../records/debtState';
import type { AgreementDetails } from '../agreements/agreement';
import { FREQUENCIES, REPEATS, REVIEW_FIELDS, type Minor } from '../records';
import type { Day } from '../time/days';
import * as csv from '../export/csvColumns';
import { cleanText, fold } from '@/helper/text';
import { cellAt, excerpt, type Row } from './cells';
import { dayOfMonthIn } from './dates';
import type { ImportedDebt, Remark } from './entries';
import { FIELDS, type Field } from './fields';
import type { Sheet, SheetRow } from './sheet';

type Terms = Pick<
  AgreementDetails,
  'standing' | 'frequency' | 'count' | 'settles'
>;

/** What our own export says beyond the fields of any other file. */
export interface OwnFacts {
  state: Partial<ImportedDebt>;
  terms?: Terms;
  /** Cells that were edited into something that the export never writes. */
  remarks: Remark[];
}

/** What is left of an agreement, as one that starts on its next date. */
export function agreementLeft(
  terms: Terms,
  firstDate: Day,
  each: Minor,
  total: Minor | null,
): AgreementDetails {
  // After a part payment, what is left can take one payment fewer.
  const count =
    total && Math.min(terms.count ?? Infinity, Math.ceil(total / each));
  const amount = total && count === 1 ? total : each;
  const nothingElse = { evidenceId: null, note: '' };
  return { ...terms, ...nothingElse, firstDate, amount, count, total };
}

/** Someone may have added a title above the header. */
const TOP_ROWS = 5;

/** Our balance has had the payments taken off already. */
const OWN_FIELDS = FIELDS.filter(field => field !== 'totalPaid');

const columnOf = (field: Field) => (field === 'asOf' ? 'preparedOn' : field);

/** Our own export's header, in whichever language names most of its columns. */
function findHeader(rows: readonly Row[], languages: readonly TFunction[]) {
  const plain = (heading: string): string => fold(excerpt(heading));
  const tries = languages.flatMap(t => {
    const known = csv.CSV_COLUMNS.map(one => plain(t(csv.CSV_HEADINGS[one])));
    return rows.slice(0, TOP_ROWS).map(({ cells }, at) => {
      const order = cells.map(
        one => csv.CSV_COLUMNS[known.indexOf(plain(one))],
      );
      return { at, t, order, count: order.filter(Boolean).length };
    });
  });
  const [best] = tries.sort((a, b) => b.count - a.count);
  const has = (column: csv.CsvColumn): boolean => best?.order.includes(column);
  return (
    has('creditor') && REVIEW_FIELDS.map(csv.reviewColumn).some(has) && best
  );
}

/** Our own export, with one cell for each field, from its confirmed column or its review column. */
export function ownSheet(
  rows: readonly Row[],
  languages: readonly TFunction[],
): Sheet | undefined {
  const header = findHeader(rows, languages);
  if (!header) {
    return undefined;
  }
  const { t, order } = header;
  const words = <T>(all: readonly T[], name: (one: T) => string) =>
    new Map(all.map(one => [name(one).toLowerCase(), one]));
  const statuses = words(STATUSES, one => t(`terms.status.${one}`));
  const repeats = words(REPEATS, one => t(`terms.repeat.${one}`));
  const answers = words([true, false], yes =>
    t(`export.${yes ? 'yes' : 'no'}`),
  );
  const standings = words(['byPhone', 'inWriting'] as const, one =>
    t(`agreement.standing.${one}`),
  );
  const frequencies = words(FREQUENCIES, one => t(`schedule.every.${one}`));
  const isVersion1 = !order.includes('dueDayOfMonth');
  const unguard = isVersion1 ? csv.unguardVersion1 : csv.unguard;

  function ownRow(row: Row): SheetRow {
    const cell = (column: csv.CsvColumn): string =>
      cleanText(unguard(cellAt(row, order.indexOf(column))));
    const edited: csv.CsvColumn[] = [];
    function word<T>(column: csv.CsvColumn, known: Map<string, T>) {
      const text = cell(column).toLowerCase();
      edited.push(...(text && !known.has(text) ? [column] : []));
      return known.get(text);
    }
    const flags = REVIEW_FIELDS.filter(one => cell(csv.reviewColumn(one)));
    const cells = OWN_FIELDS.map(field => {
      const flagged = flags.find(flag => flag === field);
      const text = cell(flagged ? csv.reviewColumn(flagged) : columnOf(field));
      return flagged && text === csv.EMPTY_FLAGGED ? '' : text;
    });
    const state = {
      settled: word('status', statuses) === 'settled',
      reviewFlags: flags,
      repeat: word('repeat', repeats) ?? 'none',
      priority: !!word('priority', answers),
      dueDayOfMonth: dayOfMonthIn(cell('dueDayOfMonth')),
    };
    const standing = word('agreement', standings);
    const frequency = word('agreedFrequency', frequencies);
    const count = Math.max(0, parseInt(cell('agreedCount'), 10)) || null;
    const settles = !!word('agreedSettles', answers);
    const terms = standing &&
      frequency && { standing, frequency, count, settles };
    const remarks = [...edited, ...flags.filter(cell)].map((one): Remark => {
      const heading = t(csv.CSV_HEADINGS[one]);
      return { field: 'notes', problem: 'clash', heading, cell: cell(one) };
    });
    // A row that someone added below ours, such as a total, is read as in any other file.
    const isAdded = order.includes('status') && !cell('status') && !flags[0];
    return {
      ...row,
      cells,
      own: isAdded ? undefined : { state, terms, remarks },
    };
  }

  return {
    source: 'ownExport',
    headings: OWN_FIELDS.map(field => t(csv.CSV_HEADINGS[columnOf(field)])),
    rows: rows.slice(header.at + 1).map(ownRow),
    readings: [Object.fromEntries(OWN_FIELDS.map((field, at) => [field, at]))],
  };
}
