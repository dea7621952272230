import type { TFunction } from 'i18next';
import { STATUSES } from '../records/debtState';
import { REPEATS, REVIEW_FIELDS, type Debt } from '../records';
import {
  CSV_COLUMNS,
  CSV_HEADINGS,
  EMPTY_FLAGGED,
  reviewColumn,
  unguard,
  type CsvColumn,
} from '../export/csvColumns';
import { fold } from '@/helper/text';
import { isDay } from '../time/days';
import { FIELDS } from './fields';
import { cellAt, type Row } from './rows';

/** What our own export says about a debt, beyond the fields of any other file. */
interface OwnFacts {
  state: Pick<
    Debt,
    'reviewFlags' | 'repeat' | 'priority' | 'settled' | 'settledOn'
  >;
  /** A cell that was edited into something that the export never writes. */
  edited?: { heading: string; cell: string };
}

export type OwnRow = Row & { own?: OwnFacts };

export interface OwnHeader {
  /** Its index among the file's rows. */
  at: number;
  /** The language that the file is written in. */
  t: TFunction;
  places: Map<CsvColumn, number>;
}

/** Someone may have added a title above it. */
const TOP_ROWS = 5;

/** Finds our own export's header, in whichever language names most of its columns. */
export function findOwnHeader(
  rows: readonly Row[],
  languages: readonly TFunction[],
): OwnHeader | undefined {
  const top = rows.slice(0, TOP_ROWS).map(({ cells }) => cells.map(fold));
  return languages
    .flatMap(t => {
      const headings = CSV_COLUMNS.map(column => fold(t(CSV_HEADINGS[column])));
      return top.map((cells, at) => {
        const found = CSV_COLUMNS.map(
          (column, index) => [column, cells.indexOf(headings[index])] as const,
        );
        return {
          at,
          t,
          places: new Map(found.filter(([, place]) => place >= 0)),
        };
      });
    })
    .filter(
      ({ places }) =>
        places.has('creditor') &&
        REVIEW_FIELDS.some(field => places.has(reviewColumn(field))),
    )
    .sort((a, b) => b.places.size - a.places.size)[0];
}

/** Gives each row one cell for each of `FIELDS`, from its confirmed column or its review column. */
export function ownRowReader({ t, places }: OwnHeader): (row: Row) => OwnRow {
  const words = <T>(blank: T, pairs: [string, T][]): Map<string, T> =>
    new Map(pairs.map(([word, value]) => [fold(word), value])).set('', blank);
  const statuses = words(
    'active',
    STATUSES.map(status => [t(`terms.status.${status}`), status]),
  );
  const repeats = words<Debt['repeat']>(
    'none',
    REPEATS.map(repeat => [t(`terms.repeat.${repeat}`), repeat]),
  );
  const answers = words(false, [
    [t('export.yes'), true],
    [t('export.no'), false],
  ]);

  return row => {
    const cell = (column: CsvColumn): string =>
      unguard(cellAt(row, places.get(column)));
    const reviewFlags = REVIEW_FIELDS.filter(field =>
      cell(reviewColumn(field)),
    );
    const cells = FIELDS.map(field => {
      const flagged = reviewFlags.find(flag => flag === field);
      const text = cell(flagged ? reviewColumn(flagged) : field);
      return flagged && text === EMPTY_FLAGGED ? '' : text;
    });
    const status = statuses.get(fold(cell('status')));
    const repeat = repeats.get(fold(cell('repeat')));
    const priority = answers.get(fold(cell('priority')));
    const settledOn = cell('settledOn');

    const suspects: [CsvColumn, boolean][] = [
      ['status', !status || (status === 'paused' && !cell('pausedUntil'))],
      ['repeat', !repeat],
      ['priority', priority === undefined],
    ];
    const edited =
      reviewFlags.find(cell) ?? suspects.find(([, wrong]) => wrong)?.[0];
    const own: OwnFacts = {
      state: {
        reviewFlags,
        repeat: repeat ?? 'none',
        priority: !!priority,
        settled: status === 'settled',
        // A spreadsheet may have rewritten the day in its own order, and none is guessed.
        settledOn: status === 'settled' && isDay(settledOn) ? settledOn : null,
      },
      edited: edited && {
        heading: t(CSV_HEADINGS[edited]),
        cell: cell(edited),
      },
    };
    // A row that someone added below ours, such as a total, is read as in any other file.
    const isAdded =
      places.has('status') && !cell('status') && reviewFlags.length === 0;
    return { ...row, cells, own: isAdded ? undefined : own };
  };
}
