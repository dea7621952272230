import { TABLES } from '@/domain/records';
import {
  upgradeRows,
  VERSION,
  type LooseTables,
} from '@/domain/upgrade/upgrade';
import {
  eachInTurn,
  inSlices,
  mapping,
  partOfWork,
  type Progress,
  type Work,
} from '@/helper/progress';
import { DatabaseOpenError } from '../repository';
import { PRAGMAS, type SqlDriver, type Statement } from './driver';
import { VERSION_1 } from './migrations';
import { readOldRows, toColumnsUnchecked } from './oldRows';
import { isSound, queryOf } from './salvage';
import { schemaStatements } from './schema';
import { Statements } from './writes';

/** "Fern" in ASCII. It marks the file as ours. */
const APPLICATION_ID = 0x4665726e;

async function numberFrom(driver: SqlDriver, sql: string): Promise<number> {
  const [row] = await driver.query({ sql });
  return Number(Object.values(row)[0]);
}

/** 0 for a blank file. Throws if the file is cut short or not ours. */
async function versionOf(driver: SqlDriver): Promise<number> {
  const [parts, owner, version, pageSize] = await Promise.all(
    [
      'SELECT count(*) FROM sqlite_master',
      'PRAGMA application_id',
      'PRAGMA user_version',
      'PRAGMA page_size',
    ].map(sql => numberFrom(driver, sql)),
  );

  const blank = parts === 0 && owner === 0 && version === 0;
  const ours = owner === APPLICATION_ID && version > 0;
  // SQLite notices missing pages, but reads the missing end of its last page as zeros.
  const whole = (await driver.size()) % pageSize === 0;
  if (!whole || !(blank || ours)) {
    throw new DatabaseOpenError('damaged');
  }
  return version;
}

const plain = (sql: string): Statement => ({ sql });

function creation(): Statement[] {
  return [
    ...schemaStatements(),
    `PRAGMA application_id = ${APPLICATION_ID}`,
    `PRAGMA user_version = ${VERSION}`,
  ].map(plain);
}

function* insertsFor(old: LooseTables, from: number): Work<Statement[]> {
  const rows = yield* partOfWork(upgradeRows(old, from), 0.3, 0.5);
  const inserts = new Statements();
  const inserting = eachInTurn(TABLES, table =>
    mapping(rows[table] ?? [], row =>
      inserts.insert(table, toColumnsUnchecked(table, row)),
    ),
  );
  yield* partOfWork(inserting, 0.5, 0.9);
  return inserts.all;
}

/** With them on, dropping `debts` would delete its history row by row, and a row whose debt was lost would be refused. */
const NO_FOREIGN_KEYS = 'PRAGMA foreign_keys = OFF';

/** Rebuilds every table, since SQLite 3.9 can neither drop nor rename a column. */
async function upgrade(
  driver: SqlDriver,
  from: number,
  progress: Progress,
): Promise<void> {
  const names = VERSION_1.flatMap(
    sql => sql.match(/^CREATE TABLE (\w+)/)?.[1] ?? [],
  );
  const query = queryOf(driver);
  const old: LooseTables = {};
  for (const name of names) {
    old[name] = await readOldRows(query, name);
  }
  const inserts = await inSlices(insertsFor(old, from), progress);
  const filling = [...creation(), ...inserts];

  if (await isSound(query)) {
    const drops = names.map(name => plain(`DROP TABLE ${name}`));
    await query(plain(NO_FOREIGN_KEYS));
    await driver.transact([...drops, ...filling]);
    await query(plain('PRAGMA foreign_keys = ON'));
  } else {
    // A damaged file may take no write at all, and other tools may yet read more of it.
    await driver.close();
    await driver.replace([...PRAGMAS, NO_FOREIGN_KEYS], filling);
    await driver.open(PRAGMAS);
  }
}

/** Brings the open database to today's version in one transaction, or leaves it as it is. */
export async function migrate(
  driver: SqlDriver,
  progress: Progress = {},
): Promise<void> {
  const version = await versionOf(driver);
  if (version > VERSION) {
    throw new DatabaseOpenError('newer');
  }
  if (version === 0) {
    await driver.transact(creation());
  } else if (version < VERSION) {
    await upgrade(driver, version, progress);
  }
}
