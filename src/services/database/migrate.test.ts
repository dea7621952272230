import { createMemoryDisk } from '../../../dev/standIns/disk';
import { insertEach, oneOfEach } from '../../../test/repository/fixtures';
import { driverOn } from '../../../test/support/sqlJs';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { statementsFor } from './writes';

const LATER = [
  ...MIGRATIONS,
  [
    'ALTER TABLE debts ADD COLUMN fee INTEGER NOT NULL DEFAULT 1',
    'UPDATE debts SET fee = fee + 1',
  ],
  [
    'CREATE TABLE fees (amount INTEGER)',
    'INSERT INTO fees SELECT fee FROM debts',
    'DROP TABLE planLines',
  ],
];

async function connect(disk) {
  const driver = driverOn(disk);
  await driver.open([]);
  return driver;
}

async function diskInUse() {
  const disk = createMemoryDisk();
  const driver = await connect(disk);
  await migrate(driver, MIGRATIONS);
  await driver.transact(statementsFor(insertEach(oneOfEach())));
  return disk;
}

/** The version, schema and rows. */
async function dump(driver) {
  const schema = await driver.query({ sql: 'SELECT * FROM sqlite_master' });
  const [version] = await driver.query({ sql: 'PRAGMA user_version' });
  const rows = {};
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    rows[name] = await driver.query({ sql: `SELECT * FROM ${name}` });
  }
  return { version: version.user_version, schema, rows };
}

it('runs each later migration once, in order, and keeps the records', async () => {
  const driver = await connect(await diskInUse());
  const before = await dump(driver);
  for (const migrations of [LATER.slice(0, -1), LATER, LATER]) {
    await migrate(driver, migrations);
  }
  const { version, rows } = await dump(driver);
  expect(version).toBe(LATER.length);
  expect(rows).toEqual({
    ...before.rows,
    debts: [{ ...before.rows.debts[0], fee: 2 }],
    fees: [{ amount: 2 }],
    planLines: undefined,
  });
});

it('writes nothing to a database that is up to date', async () => {
  const disk = await diskInUse();
  jest.spyOn(disk, 'set');
  await migrate(await connect(disk), MIGRATIONS);
  expect(disk.set).not.toHaveBeenCalled();
});

describe.each([
  ['a new database', createMemoryDisk],
  ['a database in use', diskInUse],
])('migrating %s', (_, createDisk) => {
  let original, before, after, statementCount;

  async function freshDisk() {
    const disk = createMemoryDisk();
    for (const name of await original.names()) {
      await disk.set(name, await original.get(name));
    }
    return disk;
  }

  beforeAll(async () => {
    original = await createDisk();
    const driver = await connect(await freshDisk());
    const transact = jest.spyOn(driver, 'transact');
    before = await dump(driver);
    await migrate(driver, LATER);
    after = await dump(driver);
    statementCount = transact.mock.calls.flat(2).length;
  });

  it('leaves it as before when any statement fails, and finishes on a retry', async () => {
    for (let failing = 0; failing < statementCount; failing++) {
      const disk = await freshDisk();
      const driver = await connect(disk);
      let step = 0;
      const transact = statements =>
        driver.transact(
          statements.map(statement =>
            step++ === failing ? { sql: 'DELETE FROM nowhere' } : statement,
          ),
        );
      await expect(migrate({ ...driver, transact }, LATER)).rejects.toThrow(
        'nowhere',
      );
      expect(await dump(await connect(disk))).toEqual(before);
      await migrate(driver, LATER);
      expect(await dump(driver)).toEqual(after);
    }
  });

  it('is wholly before or wholly after, wherever the app stops dead', async () => {
    // What a kill leaves is what the disk held at that moment.
    const disk = await freshDisk();
    const left = [await dump(await connect(disk))];
    async function set(name, bytes) {
      await disk.set(name, bytes);
      left.push(await dump(await connect(disk)));
    }
    await migrate(await connect({ ...disk, set }), LATER);
    expect(left).toEqual([before, after]);
  });
});
