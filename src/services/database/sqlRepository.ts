import { createQueue, ignoreFailure } from '@/domain/queue';
import { debtShape, photoName } from '@/domain/records';
import { DatabaseOpenError, type Repository } from '../repository';
import type { SqlDriver, SqlRow, Statement } from './driver';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import {
  selectDebtsMentioning,
  selectPaidSince,
  selectPhotoNames,
  selectRows,
} from './queries';
import { toRecords } from './rows';
import { statementsFor } from './writes';

/** SQLite forgets these when a connection closes. */
const PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Without it iOS may reorder writes, and a flat battery could damage the file.
  'PRAGMA fullfsync = ON',
];

/** A journal that outlives its write would keep deleted text. Changing it can write to the file. */
const JOURNAL_MODE = 'PRAGMA journal_mode = DELETE';

/** SQLite's words for a bad file. The phone's library passes on no result code. */
const DAMAGE = /malformed|not a database|unsupported file format/;

function toOpenError(error: unknown): DatabaseOpenError {
  if (error instanceof DatabaseOpenError) {
    return error;
  }
  const failure = DAMAGE.test(String(error)) ? 'damaged' : 'unavailable';
  return new DatabaseOpenError(failure, error);
}

export function createSqlRepository(driver: SqlDriver): Repository {
  // One job at a time, so that none meets a half-opened, half-saved or closing file.
  const inTurn = createQueue();

  const onceClosed = <T>(job: () => Promise<T>): Promise<T> =>
    inTurn(() => driver.close().then(job));

  const query = (statement: Statement): Promise<SqlRow[]> =>
    inTurn(() => driver.query(statement));

  async function connect(): Promise<{ created: boolean }> {
    try {
      await driver.close();
      await driver.open(PRAGMAS);
      const result = await migrate(driver, MIGRATIONS);
      await driver.query({ sql: JOURNAL_MODE });
      return result;
    } catch (error) {
      // Closed, a refused file cannot be written to. The first error is the one to report.
      await driver.close().catch(ignoreFailure);
      throw toOpenError(error);
    }
  }

  return {
    open: () => inTurn(connect),

    async read(table, filter) {
      const rows = await query(selectRows(table, filter));
      return toRecords(table, rows);
    },

    async write(changes) {
      const statements = statementsFor(changes);
      if (statements.length > 0) {
        await inTurn(() => driver.transact(statements));
      }
    },

    async paidSince(day) {
      const [row] = await query(selectPaidSince(day));
      return { total: Number(row.total), unreadable: Number(row.unreadable) };
    },

    async searchHistory(folded) {
      const rows = await query(selectDebtsMentioning(folded));
      return rows.map(row => row.debtId).filter(debtShape.id.accepts);
    },

    async photoNames(debtId) {
      const rows = await query(selectPhotoNames(debtId));
      // Callers delete these files, so a damaged name must not pass as a path.
      return rows.map(row => row.photoPath).filter(photoName.accepts);
    },

    setAside: () => onceClosed(() => driver.setAside()),

    destroy: () => onceClosed(() => driver.destroy()),
  };
}
