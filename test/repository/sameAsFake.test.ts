import fc from 'fast-check';
import {
  clear,
  faultIn,
  insert,
  put,
  remove,
  SHAPES,
  TABLES,
  update,
} from '@/domain/records';
import { searchable } from '@/helper/search';
import { createSqlRepository } from '@/services/database';
import { createMemoryDisk } from '../../dev/standIns/disk';
import { aDebt } from '../support/records';
import { driverOn } from '../support/sqlJs';
import { anyDay, anyRecord, anyText } from './arbitraries';
import { contentOf } from './fixtures';
import { createMemoryRepository } from './memoryRepository';

const seed = 20270308;

// So few ids that changes keep meeting each other's rows.
const IDS = ['b', 'a', 'c'];
const id = fc.constantFrom(...IDS);

function anyChangeTo(table) {
  const record = anyRecord(table, { id, debtId: id });
  const names = Object.keys(SHAPES[table]);
  const partOf = (source, chosen) =>
    update(
      table,
      source.id,
      Object.fromEntries(chosen.map(name => [name, source[name]])),
    );
  const doubtful = fc.constantFrom(
    null,
    undefined,
    '',
    'a',
    -1,
    0.5,
    3,
    true,
    [],
  );
  return fc.oneof(
    { weight: 4, arbitrary: record.map(value => insert(table, value)) },
    { weight: 6, arbitrary: record.map(value => put(table, value)) },
    {
      weight: 4,
      arbitrary: fc
        .tuple(record, fc.subarray(names))
        .map(args => partOf(...args)),
    },
    { weight: 2, arbitrary: id.map(value => remove(table, value)) },
    fc
      .tuple(id, fc.constantFrom(...names), doubtful)
      .map(([key, name, value]) => update(table, key, { [name]: value })),
    fc.constant(clear(table)),
  );
}

const anyStep = fc.oneof(
  {
    weight: 60,
    arbitrary: fc.array(fc.oneof(...TABLES.map(anyChangeTo)), {
      minLength: 1,
      maxLength: 4,
    }),
  },
  { weight: 3, arbitrary: fc.constant('open') },
  fc.constantFrom('setAside', 'destroy'),
);

/** Everything that a caller can see along the way. */
async function observe(repository, steps, day, text) {
  const seen = [];
  await repository.open();
  for (const step of steps) {
    if (typeof step === 'string') {
      await repository[step]();
      await repository.open();
      seen.push(await contentOf(repository));
    } else {
      const [{ status }] = await Promise.allSettled([repository.write(step)]);
      seen.push(status, await repository.read(step[0].table));
    }
    seen.push(
      await repository.paidSince(day),
      (await repository.searchHistory(searchable(text.slice(0, 1)))).sort(),
      (await repository.fileNames()).sort(),
    );
  }
  return [...seen, await contentOf(repository)];
}

it.each(TABLES)('generates only valid %s', table => {
  fc.assert(
    fc.property(anyRecord(table), record => {
      expect(faultIn(SHAPES[table], record)).toBeNull();
    }),
    { seed },
  );
});

it('any sequence of operations leaves SQL and the fake with the same content', async () => {
  const start = IDS.map(key => insert('debts', aDebt({ id: key })));
  const anySteps = fc.array(anyStep, { maxLength: 50, size: 'max' });
  await fc.assert(
    fc.asyncProperty(anySteps, anyDay, anyText, async (steps, day, text) => {
      const run = repository =>
        observe(repository, [start, ...steps], day, text);
      const driver = driverOn(createMemoryDisk());
      expect(await run(createSqlRepository(driver))).toEqual(
        await run(createMemoryRepository()),
      );
      await driver.close();
    }),
    { seed, numRuns: 100 },
  );
});
