import { logFailure } from '@/helper/log';
import { createQueue } from '@/helper/queue';
import {
  debtShape,
  fileName,
  USER_TABLES,
  type Rows,
  type Table,
  type Tables,
} from '@/domain/records';
import {
  commitTo,
  inSlices,
  stopIfCancelled,
  type Progress,
} from '@/helper/progress';
import {
  DamagedFileError,
  DatabaseOpenError,
  type Repository,
  type RowFilter,
} from '../repository';
import { PRAGMAS, type SqlDriver, type SqlRow, type Statement } from './driver';
import { migrate } from './migrate';
import {
  ROWS_AT_ONCE,
  selectDebtsMentioning,
  selectPaidSince,
  selectRows,
  selectRowsAfter,
  selectSize,
} from './queries';
import { toRecords } from './rows';
import { ifDamaged, isDamage, isSound, queryOf, salvage } from './salvage';
import { statementsFor } from './writes';

/** A journal that outlives its write would keep deleted text. Changing it can write to the file. */
const JOURNAL_MODE = 'PRAGMA journal_mode = DELETE';

function toOpenError(error: unknown): DatabaseOpenError {
  if (error instanceof DatabaseOpenError) {
    return error;
  }
  const failure = isDamage(error) ? 'damaged' : 'unavailable';
  return new DatabaseOpenError(failure, error);
}

export function createSqlRepository(driver: SqlDriver): Repository {
  // One job at a time, so that none meets a half-opened, half-saved or closing file.
  const inTurn = createQueue();

  const onceClosed = <T>(job: () => Promise<T>): Promise<T> =>
    inTurn(() => driver.close().then(job));

  const query = (statement: Statement): Promise<SqlRow[]> =>
    inTurn(() => queryOf(driver)(statement));

  async function connect(upgrading?: Progress): Promise<void> {
    try {
      await driver.close();
      await driver.open(PRAGMAS);
      await migrate(driver, upgrading);
      await driver.query({ sql: JOURNAL_MODE });
    } catch (error) {
      // Closed, a refused file cannot be written to. The first error is the one to report.
      await driver.close().catch(logFailure('database.close'));
      throw toOpenError(error);
    }
  }

  async function readGradually<T extends Table>(
    table: T,
    filter: RowFilter | undefined,
    progress: Progress,
  ): Promise<Rows<Tables[T]>> {
    const all: Rows<Tables[T]> = { records: [], unreadable: 0 };
    let rows: SqlRow[] = [];
    do {
      stopIfCancelled(progress);
      const place = Number(rows.at(-1)?.rowPlace ?? 0);
      rows = await query(selectRowsAfter(place, table, filter));
      const { records, unreadable } = toRecords(table, rows);
      all.records.push(...records);
      all.unreadable += unreadable;
    } while (rows.length === ROWS_AT_ONCE);
    return all;
  }

  return {
    open: upgrading => inTurn(() => connect(upgrading)),

    read(table, filter, progress) {
      const reading = progress
        ? readGradually(table, filter, progress)
        : query(selectRows(table, filter)).then(rows => toRecords(table, rows));
      return reading.catch(ifDamaged(() => salvage(query, table, filter)));
    },

    async unreadableRows(table, debtId) {
      const rows = await query(
        selectRows(table, { debtId }, ['rowid AS rowPlace']),
      ).catch(ifDamaged(() => Promise.reject(new DamagedFileError())));
      return rows
        .filter(row => toRecords(table, [row]).unreadable > 0)
        .map(({ rowPlace, id }) => ({
          place: Number(rowPlace),
          id: debtShape.id.accepts(id) ? id : null,
        }));
    },

    write: (changes, progress = {}) =>
      inTurn(async () => {
        const statements = await inSlices(statementsFor(changes), progress);
        commitTo(progress);
        if (statements.length > 0) {
          await driver.transact(statements);
        }
      }).catch(ifDamaged(() => Promise.reject(new DamagedFileError()))),

    async paidSince(day) {
      const [row] = await query(selectPaidSince(day)).catch(
        ifDamaged(() => [{ total: 0, unreadable: 1 }]),
      );
      return { total: Number(row.total), unreadable: Number(row.unreadable) };
    },

    async searchHistory(folded) {
      const rows = await query(selectDebtsMentioning(folded));
      return rows.map(row => row.debtId).filter(debtShape.id.accepts);
    },

    async fileNames() {
      const rows = await query({ sql: 'SELECT name FROM attachments' });
      // Callers delete these files, so a damaged name must not pass as a path.
      return rows.map(row => row.name).filter(fileName.accepts);
    },

    async measure() {
      // One trip to SQLite, since the first save after a start waits for it.
      const sizes = USER_TABLES.map(selectSize);
      const together = sizes.map(({ sql }) => sql).join(' UNION ALL ');
      const tables = await query({ sql: together }).catch(
        ifDamaged(() =>
          Promise.all(
            sizes.map(size => query(size).catch(ifDamaged(() => []))),
          ),
        ),
      );
      const sumOf = (name: string): number =>
        tables.flat().reduce((sum, row) => sum + Number(row[name]), 0);
      return { entries: sumOf('entries'), textBytes: sumOf('textBytes') };
    },

    isSound: () => isSound(query),

    setAside: () => onceClosed(() => driver.setAside()),

    moveAsideTo: folder => inTurn(() => driver.moveAsideTo(folder)),

    destroy: () => onceClosed(() => driver.destroy()),
  };
}
