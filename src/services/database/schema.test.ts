import { SHAPES, TABLES } from '@/domain/records';
import { createMemoryDisk } from '../../../dev/standIns/disk';
import { driverOn } from '../../../test/support/sqlJs';
import { migrate } from './migrate';
import { selectPaidSince, selectRows } from './queries';

const driver = driverOn(createMemoryDisk());
const query = sql => driver.query({ sql });

async function planOf({ sql, params }) {
  const steps = await driver.query({
    sql: `EXPLAIN QUERY PLAN ${sql}`,
    params,
  });
  return steps.map(({ detail }) => detail);
}

beforeAll(async () => {
  await driver.open([]);
  await migrate(driver);
});

it('has a table for each kind of record, and no other', async () => {
  const tables = await query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  expect(tables.map(({ name }) => name).sort()).toEqual([...TABLES].sort());
});

it.each(TABLES.filter(table => 'debtId' in SHAPES[table]))(
  'reads one debt’s %s from an index, with no sorting',
  async table => {
    expect(await planOf(selectRows(table, { debtId: 'a' }))).toEqual([
      expect.stringContaining(`SEARCH ${table} USING INDEX ${table}OfDebt`),
    ]);
  },
);

it('sums payments from ranges of an index, without reading their rows', async () => {
  const plan = await planOf(selectPaidSince('2027-01-01'));
  const range = expect.stringContaining('SEARCH payments USING COVERING INDEX');
  expect(plan.filter(step => /payments|TEMP/.test(step))).toEqual([
    range,
    range,
  ]);
});
