import { remove, TABLES } from '@/domain/records';
import { migrate } from '@/services/database/migrate';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { contentOf } from '../repository/fixtures';
import { driverOn, withRepository } from '../support/sqlJs';
import {
  diskWith,
  RECORDS_1,
  version1File,
  withPageSpoiled,
  withRootSpoiled,
} from './support';

async function connect(disk) {
  const driver = driverOn(disk);
  await driver.open([]);
  return driver;
}

const upgraded = async bytes =>
  withRepository(await diskWith(await bytes), contentOf);

const unreadableIn = content =>
  Object.fromEntries(
    TABLES.map(table => [table, content[table].unreadable]).filter(
      ([, count]) => count > 0,
    ),
  );

test('the file is written once, so a stop leaves it wholly before or after', async () => {
  const disk = await diskWith(await version1File());
  jest.spyOn(disk, 'set');
  await migrate(await connect(disk));
  await migrate(await connect(disk));
  expect(disk.set).toHaveBeenCalledTimes(1);
});

test('a statement that fails leaves version 1, and a retry finishes', async () => {
  const bytes = await version1File();
  const disk = await diskWith(bytes);
  const driver = await connect(disk);
  let count = 1;
  for (let failing = 0; failing < count; failing++) {
    const transact = statements => {
      count = statements.length;
      return driver.transact(
        statements.with(failing, { sql: 'DELETE FROM nowhere' }),
      );
    };
    await expect(migrate({ ...driver, transact })).rejects.toThrow('nowhere');
    expect(Buffer.compare(await disk.get(DATABASE_FILE), bytes)).toBe(0);
  }
  expect(await withRepository(disk, contentOf)).toEqual(await upgraded(bytes));
});

test('an upgraded file has the schema of a new one', async () => {
  const schemaOf = async bytes => {
    const driver = await connect(await diskWith(bytes));
    await migrate(driver);
    return driver.query({ sql: 'SELECT sql FROM sqlite_master ORDER BY name' });
  };
  expect(await schemaOf(await version1File())).toEqual(
    await schemaOf(new Uint8Array()),
  );
});

test.each([
  ['contacts', 'pressure = 9'],
  ['contacts', "person = x'00ff'"],
  ['evidence', "title = ''"],
  ['decisions', "checks = '[oops'"],
  ['payments', "amount = 'lots'"],
  ['planLines', 'amount = -1'],
  ['debts', 'settled = 7'],
  ['drafts', "fields = '{'"],
])('a row of %s with %s stays, and is counted', async (table, set) => {
  const content = await upgraded(
    version1File(`UPDATE ${table} SET ${set} WHERE rowid = 1`),
  );
  expect(unreadableIn(content)).toEqual({ [table]: 1 });
  expect(content[table].records).toHaveLength(RECORDS_1[table].length - 1);
});

test('an unreadable evidence row keeps its photo', async () => {
  const { attachments } = await upgraded(
    version1File("UPDATE evidence SET type = ''"),
  );
  expect(attachments.records).toMatchObject([{ name: 'letter.jpg' }]);
});

test.each(Object.keys(RECORDS_1))(
  'with the page of %s damaged, its rows are counted and the file opens',
  async table => {
    const content = await upgraded(
      withRootSpoiled(await version1File(), table),
    );
    const counts = Object.values(unreadableIn(content));
    expect(counts).toContain(RECORDS_1[table].length);
    expect(content.debts.records.length + content.debts.unreadable).toBe(
      RECORDS_1.debts.length,
    );
  },
);

test.each(['contactsByDebt', 'paymentsByDay', 'sqlite_autoindex_debts_1'])(
  'with the index %s damaged, nothing is lost',
  async index => {
    const bytes = await version1File();
    expect(await upgraded(withRootSpoiled(bytes, index))).toEqual(
      await upgraded(bytes),
    );
  },
);

/** With twelve more items of evidence, each on a page of its own. */
function withLongRows() {
  const rows = Array.from(
    { length: 12 },
    (_, n) =>
      `('long-${n}', 'pine', 'other', NULL, 0, 'Title ${n}.', '', '${'x'.repeat(3000)}', '')`,
  );
  return version1File(`INSERT INTO evidence VALUES ${rows}`);
}

test('a page that was written over another costs only that one’s rows', async () => {
  const bytes = await withLongRows();
  const [from, to] = ['Title 10.', 'Title 11.'].map(text => {
    const at = Buffer.from(bytes).indexOf(text);
    return at - (at % 4096);
  });
  const { evidence } = await upgraded(bytes.copyWithin(to, from, from + 4096));
  expect(evidence.records).toHaveLength(RECORDS_1.evidence.length + 11);
});

test('damage that an older SQLite calls a full disk does not stop it', async () => {
  const disk = await diskWith(
    await withRootSpoiled(await version1File(), 'contacts'),
  );
  const driver = await connect(disk);
  const query = statement =>
    driver.query(statement).catch(error => {
      throw /^SELECT/.test(statement.sql)
        ? new Error('database or disk is full')
        : error;
    });
  await migrate({ ...driver, query });
  expect(unreadableIn(await withRepository(disk, contentOf))).toEqual({
    contacts: RECORDS_1.contacts.length,
  });
});

test('rows beside a damaged page come through, and leave no copy behind', async () => {
  const bytes = await withLongRows();
  const disk = await diskWith(
    withPageSpoiled(bytes, Buffer.from(bytes).indexOf('Title 11.')),
  );
  await withRepository(disk, async repository => {
    const { records, unreadable } = await repository.read('evidence', {
      debtId: 'pine',
    });
    expect([records.length, unreadable]).toEqual([12, 1]);
    await repository.write([remove('debts', 'alder')]);
    expect(
      (await repository.read('contacts', { debtId: 'alder' })).records,
    ).toEqual([]);
  });
  expect(
    Buffer.from(await disk.get(DATABASE_FILE)).includes('Latest statement'),
  ).toBe(false);
});

test('with the list of free pages damaged, nothing is lost and the old file is set aside', async () => {
  const bytes = await version1File(
    'CREATE TABLE spare AS SELECT zeroblob(20000); DROP TABLE spare',
  );
  const firstFreePage = Buffer.from(bytes).readUInt32BE(32);
  const spoiled = withPageSpoiled(bytes, firstFreePage * 4096 - 1);
  const disk = await diskWith(spoiled.slice());
  expect(await withRepository(disk, contentOf)).toEqual(await upgraded(bytes));
  expect(await withRepository(disk, ({ isSound }) => isSound())).toBe(true);
  const aside = await disk.get(`${DATABASE_FILE}.1.aside`);
  expect(Buffer.compare(aside, spoiled)).toBe(0);
});

test('a draft that removed its photo still does', async () => {
  const { drafts } = await upgraded(
    version1File(
      `INSERT INTO drafts VALUES ('evidence:debt-1:evidence-3', 'debt-1', '{"body":"x","photoPath":null}')`,
    ),
  );
  expect(drafts.records[1].fields).toEqual({
    body: 'x',
    files: [],
    earlierDecimals: 'unknown',
  });
});

test('evidence is numbered within its debt, in the order it was added', async () => {
  const { evidence, debts } = await upgraded(
    version1File(
      `INSERT INTO evidence VALUES ('first', 'pine', 'other', NULL, 0, 'a', 'a', '', '')`,
    ),
  );
  const ofPine = evidence.records.filter(({ debtId }) => debtId === 'pine');
  expect(ofPine.map(({ id, number }) => [id, number])).toEqual([
    ['sample-9', 2],
    ['first', 1],
  ]);
  expect(debts.records.find(({ id }) => id === 'pine')).toMatchObject({
    lastEvidenceNumber: 2,
  });
});
