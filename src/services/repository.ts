import type { RecordSize } from '@/domain/records/size';
import type { OpenFailure } from '@/domain/safety/lifeCycle';
import type { Day } from '@/domain/time/days';
import type {
  Change,
  EntryTable,
  Minor,
  Rows,
  Table,
  Tables,
} from '@/domain/records';
import type { Progress } from '@/helper/progress';

/** The database would not open. Its file is as it was found. */
export class DatabaseOpenError extends Error {
  name = 'DatabaseOpenError';
  readonly failure: OpenFailure;

  constructor(failure: OpenFailure, cause?: unknown) {
    super(`The database is ${failure}`, { cause });
    this.failure = failure;
  }
}

/** The database opens, but a page that a write needs is damaged. */
export class DamagedFileError extends Error {
  name = 'DamagedFileError';
}

export type RowFilter = { id: string } | { debtId: string };

interface UnreadableRow {
  /** Where it is in its table. */
  place: number;
  id: string | null;
}

export interface Repository {
  /** Opens or creates the database and migrates it. Rejects with a DatabaseOpenError, and may be called again. */
  open(upgrading?: Progress): Promise<void>;

  /**
   * Rows in the order they were inserted. One that fits no shape, or lies on a damaged page, is counted and stays.
   * Given a `progress`, it reads a few at a time and can be cancelled.
   */
  read<T extends Table>(
    table: T,
    filter?: RowFilter,
    progress?: Progress,
  ): Promise<Rows<Tables[T]>>;

  /** A debt's rows that `read` only counts. Rejects with a DamagedFileError if one lies on a damaged page. */
  unreadableRows(table: EntryTable, debtId: string): Promise<UnreadableRow[]>;

  /** Applies every change in order, or none. Rejects with a DamagedFileError if it meets damage. */
  write(changes: readonly Change[], progress?: Progress): Promise<void>;

  /** The sum of payments dated `day` or later, and how many payments it could not count. */
  paidSince(day: Day): Promise<{ total: Minor; unreadable: number }>;

  /** Ids of debts with an entry whose text holds `word`, which comes from `searchWords`. */
  searchHistory(word: string): Promise<string[]>;

  /** The name in every attachment, whether or not the rest of its row can be read. */
  fileNames(): Promise<string[]>;

  /** The size of the user's record. A table with a damaged page is left out. */
  measure(): Promise<RecordSize>;

  /** Reads the whole file, and says whether every page of it is undamaged. */
  isSound(): Promise<boolean>;

  /** Closes the database and renames its file, so that the next `open` starts empty. */
  setAside(): Promise<void>;

  /** Moves any files that were set aside into `folder`, where `Files` can reach them. */
  moveAsideTo(folder: string): Promise<void>;

  /** Closes the database and deletes its file, with any that were set aside. */
  destroy(): Promise<void>;
}
