import fc from 'fast-check';
import {
  HISTORY_TABLES,
  insert,
  remove,
  SHAPES,
  update,
} from '@/domain/records';
import { HELD_TABLES } from '@/store/actions';
import { queued, readTables } from '@/store/job';
import { loadHistory } from '@/store/loadHistory';
import { anyRecord } from '../repository/arbitraries';
import { startStore } from '../safety/backup/support';
import { createPhone } from '../support/phone';
import { aDebt, aPayment } from '../support/records';

// More debts than the store keeps histories for, and so few ids that changes meet each other's rows.
const DEBTS = ['a', 'b', 'c', 'd', 'e'];
const debtId = fc.constantFrom(...DEBTS);
const entryId = fc.constantFrom('x', 'y');

function anyChangeTo(table, id) {
  const record = anyRecord(table, { id, debtId });
  const someFields = fc.subarray(Object.keys(SHAPES[table]));
  const edit = ([row, names]) =>
    update(
      table,
      row.id,
      Object.fromEntries(names.map(name => [name, row[name]])),
    );
  return fc.oneof(
    { weight: 2, arbitrary: record.map(row => insert(table, row)) },
    { weight: 2, arbitrary: fc.tuple(record, someFields).map(edit) },
    id.map(one => remove(table, one)),
  );
}

const anyChange = fc.oneof(
  anyChangeTo('debts', debtId),
  ...[...HISTORY_TABLES, 'rules', 'drafts'].map(table =>
    anyChangeTo(table, entryId),
  ),
);

/** Opens a debt, or writes. */
const anyStep = fc.oneof(debtId, {
  weight: 3,
  arbitrary: fc.array(anyChange, { minLength: 1, maxLength: 2 }),
});

async function expectSame({ records, histories, app }, repository) {
  expect(records).toEqual(await readTables(repository, HELD_TABLES));
  for (const { history, ...filter } of histories) {
    expect(history).toEqual(
      await readTables(repository, HISTORY_TABLES, filter),
    );
  }
  const [{ startDate }] = records.settings.records;
  expect(app.paid).toEqual(await repository.paidSince(startDate));
}

test('the store equals the database after any run of changes', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 60, maxLength: 60 }),
      async steps => {
        const phone = createPhone();
        const debts = DEBTS.map(id => aDebt({ id }));
        await phone.seed({
          debts,
          payments: debts.map(debt => aPayment(debt)),
        });
        const { run, getState } = await startStore(phone);
        for (const step of steps) {
          const thunk =
            typeof step === 'string'
              ? loadHistory(step)
              : queued(job => job.write(step));
          // The database refuses a taken id or a missing debt, and the store must then stay as it was.
          await run(thunk).catch(error =>
            expect(error.message).toMatch(/constraint/),
          );
          await expectSame(getState(), phone.services.repository);
        }
      },
    ),
    { seed: 20270108, numRuns: 25, endOnFailure: true },
  ));
