import { LIMITS } from '../records/limits';
import type { Wording } from '../wording';
import type { Row } from './cells';

export const MEGABYTE = 1e6;

/** The most debts, with every text full of four-byte characters, come to less than this. */
export const OWN_EXPORT_BYTES = 50 * MEGABYTE;

/** Sizes are in megabytes. */
export const FILE_LIMITS = {
  fileSize: 5,
  unpackedSize: 20,
  workbookCells: 1_000_000,
  /** Leaves room for a title and a subtotal around every debt. */
  rows: 3 * LIMITS.debts,
  columns: 256,
  cellLength: 2 * LIMITS.notes,
  debts: LIMITS.debts,
};

type Limit = keyof typeof FILE_LIMITS;
export type FileProblem =
  Limit | 'notOpened' | 'otherFormat' | 'empty' | 'noCreditor';

export function limitPassedBy(rows: readonly Row[]): Limit | undefined {
  const isLong = (cell: string) => cell.length > FILE_LIMITS.cellLength;
  const passed = {
    rows: rows.length > FILE_LIMITS.rows,
    columns: rows.some(({ cells }) => cells.length > FILE_LIMITS.columns),
    cellLength: rows.some(({ cells }) => cells.some(isLong)),
  };
  return (['rows', 'columns', 'cellLength'] as const).find(one => passed[one]);
}

export function fileProblemText(words: Wording, problem: FileProblem): string {
  const limit = words.format.count(FILE_LIMITS[problem as Limit] ?? 0);
  return words.t(`import.refused.${problem}`, { limit });
}
