import fc from 'fast-check';
import { HISTORY_TABLES } from '@/domain/records';
import { withCleanText } from '@/domain/records/cleanRow';
import { createBackup } from '@/store/safety/backup/create';
import { restoreBackup } from '@/store/safety/backup/restore';
import { resetEverything } from '@/store/lifeCycle/start';
import { CODE } from '../../../dev/sample/secrets';
import { anyRecord } from '../../repository/arbitraries';
import { createPhone } from '../../support/phone';
import { recordOn, startStore } from './support';

// The app stores no control characters, and a restore drops any that a file has.
const rowsOf = (table, ids, maxLength = 4) =>
  fc.uniqueArray(
    anyRecord(table, ids).map(row => withCleanText(table, row)),
    { maxLength, selector: row => row.id },
  );

function tablesAround(debts) {
  const ids = debts.map(({ id }) => id);
  const history = table =>
    ids.length > 0
      ? rowsOf(table, { debtId: fc.constantFrom(...ids) })
      : fc.constant([]);
  return fc.record({
    settings: fc.tuple(anyRecord('settings')),
    rules: rowsOf('rules'),
    planLines: rowsOf('planLines'),
    debts: fc.constant(debts),
    ...Object.fromEntries(HISTORY_TABLES.map(table => [table, history(table)])),
  });
}

function withPhotos(tables) {
  const names = tables.attachments.map(({ name }) => name);
  const bytes = names.map(name => [name, fc.uint8Array({ minLength: 1 })]);
  return fc
    .record(Object.fromEntries(bytes))
    .map(photos => ({ ...tables, photos }));
}

const anyWholeRecord = rowsOf('debts').chain(tablesAround).chain(withPhotos);

test('back up, reset, restore returns identical data', () =>
  fc.assert(
    fc.asyncProperty(anyWholeRecord, async record => {
      const phone = createPhone();
      await phone.seed(record);
      const before = await recordOn(phone);
      expect(before.debts).toEqual(record.debts);
      const { run, check } = await startStore(phone);

      await run(createBackup(CODE, {}));
      await run(resetEverything());
      expect(await phone.read('settings')).toEqual([]);
      expect(await phone.fileNames()).toEqual([]);

      await run(restoreBackup(await check(phone.saved[0].bytes), {}));
      expect(await recordOn(phone)).toEqual(before);
    }),
    { seed: 6, numRuns: 30 },
  ));
