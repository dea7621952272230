import { isDiskFull } from '@/helper/errors';
import { compare } from '@/helper/order';
import type { Rows, Table, Tables } from '@/domain/records';
import type { RowFilter } from '../repository';
import type { SqlDriver } from './driver';
import { selectPlaces, selectRowAt } from './queries';
import { toRecords } from './rows';

/** By SQLite's words for a bad file. The phone's library passes on no result code. */
export function isDamage(error: unknown): boolean {
  return /malformed|not a database|unsupported file format/.test(String(error));
}

export function ifDamaged<T>(instead: () => T): (error: unknown) => T {
  return error => {
    if (!isDamage(error)) {
      throw error;
    }
    return instead();
  };
}

export type Query = SqlDriver['query'];

/** Reads the whole file, and says whether every page of it is undamaged. */
export const isSound = (query: Query): Promise<boolean> =>
  query({ sql: 'PRAGMA quick_check(1)' }).then(
    ([row]) => Object.values(row)[0] === 'ok',
    ifDamaged(() => false),
  );

/** The driver's `query`. An older SQLite reports a full disk when a damaged page points past any file's end. */
export const queryOf =
  (driver: SqlDriver): Query =>
  statement =>
    driver.query(statement).catch(async error => {
      const damaged = isDiskFull(error) && !(await isSound(driver.query));
      throw damaged ? new Error('database disk image is malformed') : error;
    });

/** One damaged page fails a whole query, so this reads row by row. */
export async function salvage<T extends Table>(
  query: Query,
  table: T,
  filter?: RowFilter,
): Promise<Rows<Tables[T]>> {
  const listed = await query(selectPlaces(table, filter)).catch(
    ifDamaged(() => []),
  );
  const rows = [];
  for (const place of listed.map(row => Number(row.place)).sort(compare)) {
    const found = query(selectRowAt(table, place)).catch(ifDamaged(() => []));
    rows.push(...(await found));
  }
  const { records } = toRecords(table, rows);
  // With the index damaged the number is unknown, but something is missing.
  const unreadable = listed.length > 0 ? listed.length - records.length : 1;
  return { records, unreadable };
}
