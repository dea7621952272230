import { DatabaseOpenError } from '../repository';
import type { SqlDriver } from './driver';
import type { Migration } from './migrations';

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

/** Brings the open database to the last version in one transaction, or leaves it as it is. */
export async function migrate(
  driver: SqlDriver,
  migrations: readonly Migration[],
): Promise<void> {
  const version = await versionOf(driver);
  if (version > migrations.length) {
    throw new DatabaseOpenError('newer');
  }
  if (version < migrations.length) {
    const steps = [
      ...migrations.slice(version).flat(),
      `PRAGMA application_id = ${APPLICATION_ID}`,
      `PRAGMA user_version = ${migrations.length}`,
    ];
    await driver.transact(steps.map(sql => ({ sql })));
  }
}
