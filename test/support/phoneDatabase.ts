// The test phone's database, as the app reaches it and as a test does from outside.
import { insert, put, TABLES } from '@/domain/records';
import { builtInRules } from '@/domain/quorum/rules';
import { createSqlRepository } from '@/services/database';
import { NOW, someSettings, withOpenings } from './records';
import { driverOn, withRepository } from './sqlJs';

async function changesFor(tables, repository) {
  const unknown = Object.keys(tables).find(name => !TABLES.includes(name));
  if (unknown) {
    throw new Error(`There is no table ${unknown}`);
  }
  const { records } = await repository.read('settings');
  const basics =
    records.length > 0
      ? {}
      : { settings: [someSettings()], rules: builtInRules(NOW) };
  return TABLES.flatMap(table =>
    [basics[table] ?? [], tables[table] ?? []]
      .flat()
      .map(record => (table === 'debts' ? insert : put)(table, record)),
  );
}

export function createPhoneDatabase(disk) {
  let driver = null;
  let openedWith = null;

  /** The app's connection holds the file in memory, so it must be shown a change from outside. */
  async function refresh() {
    if (openedWith) {
      await driver.close();
      await driver.open(openedWith);
    }
  }

  return {
    connect() {
      driver?.close();
      const own = driverOn(disk);
      driver = own;
      openedWith = null;
      return createSqlRepository({
        ...own,
        open(pragmas) {
          openedWith = pragmas;
          return own.open(pragmas);
        },
        close() {
          openedWith = null;
          return own.close();
        },
      });
    },

    async seed(records) {
      await withRepository(disk, async repository =>
        repository.write(
          Array.isArray(records)
            ? records
            : await changesFor(withOpenings(records), repository),
        ),
      );
      await refresh();
    },

    /** Looking never creates or migrates the file. */
    read: (table, filter) =>
      withRepository(
        { ...disk, async set() {} },
        async repository => (await repository.read(table, filter)).records,
      ),

    async sql(sql, params) {
      const outside = driverOn(disk);
      await outside.open(['PRAGMA ignore_check_constraints = ON']);
      try {
        const rows = await outside.query({ sql, params });
        // Only a transaction saves the file.
        await outside.transact([]);
        await refresh();
        return rows;
      } finally {
        await outside.close();
      }
    },
  };
}
