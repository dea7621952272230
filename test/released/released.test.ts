// Each folder holds what a release wrote, and what people still have. Never edit or remake
// one: a new schema or backup version adds a folder, and the earlier ones must keep passing.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { USER_TABLES } from '@/domain/records';
import { searchable } from '@/helper/search';
import { restoreBackup } from '@/store/safety/backup/restore';
import { checkCode } from '@/store/safety/lock/code';
import { CODE } from '../../dev/sample/secrets';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { bytesOf, recordOn, startStore } from '../safety/backup/support';
import { contentOf } from '../repository/fixtures';
import { createPhone } from '../support/phone';
import { factsOf1 } from './facts1';

/** When the files were made. On a later day the app would drop their reminders. */
const now = Date.parse('2027-03-08T12:00:00Z');

describe.each([['1', factsOf1]])('version %s', (version, factsOf) => {
  const read = name => readFileSync(join(__dirname, version, name));
  const expected = factsOf(JSON.parse(read('records.json')));
  const tables = Object.keys(expected);
  const photo = bytesOf(read('letter.jpg'));

  async function expectWhole(phone, store, names) {
    expect(store.getState().app.phase).toBe('ready');
    const { repository } = phone.services;
    const rows = name => [name, { records: expected[name], unreadable: 0 }];
    // A later version may add fields and tables. Every row and value must stay.
    const content = await contentOf(repository);
    // The app has since scheduled the later dates of each schedule too.
    content.reminders.records.splice(expected.reminders.length);
    expect(content).toMatchObject(Object.fromEntries(names.map(rows)));
    expect((await recordOn(phone)).photos).toEqual({ 'letter.jpg': photo });

    const { debtId, body } = expected.evidence.find(
      ({ id }) => id === expected.attachments[0].entryId,
    );
    expect(await repository.searchHistory(searchable(body))).toEqual([debtId]);
  }

  test('its database opens whole, and still knows the recovery code', async () => {
    const phone = createPhone({ now });
    await phone.disk.set(DATABASE_FILE, read('fernfold.db'));
    await phone.disk.set('files/photos/letter.jpg', photo);
    const store = await startStore(phone);

    await expectWhole(phone, store, tables);
    await expect(store.run(checkCode(CODE))).resolves.toBeUndefined();
  });

  test('its backup restores whole on a new phone', async () => {
    const phone = createPhone({ now });
    const store = await startStore(phone);
    const backup = await store.check(bytesOf(read('backup.zip')));
    await store.run(restoreBackup(backup, {}));

    const backedUp = tables.filter(table => USER_TABLES.includes(table));
    await expectWhole(phone, store, backedUp);
  });
});
