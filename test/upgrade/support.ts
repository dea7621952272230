// Version 1 databases, as the released app left them.
import { readFileSync } from 'node:fs';
import { createMemoryDisk } from '../../dev/standIns/disk';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { edited, loadSql } from '../repository/fixtures';

const PAGE = 4096;

export const RECORDS_1 = JSON.parse(
  readFileSync('test/released/1/records.json'),
);

/** The released file, after `sql` has been run on it. */
export const version1File = (sql = 'SELECT 1') =>
  edited(
    readFileSync('test/released/1/fernfold.db'),
    `PRAGMA secure_delete = ON; ${sql}`,
  );

export function withPageSpoiled(bytes, offset) {
  const spoiled = bytes.slice();
  spoiled[offset - (offset % PAGE)] = 0x77;
  return spoiled;
}

/** Spoils the first page of a table or index. */
export async function withRootSpoiled(bytes, name) {
  const database = new (await loadSql()).Database(bytes);
  const [{ values }] = database.exec(
    'SELECT rootpage FROM sqlite_master WHERE name = ?',
    [name],
  );
  database.close();
  return withPageSpoiled(bytes, (values[0][0] - 1) * PAGE);
}

export async function diskWith(bytes) {
  const disk = createMemoryDisk();
  await disk.set(DATABASE_FILE, bytes);
  return disk;
}
