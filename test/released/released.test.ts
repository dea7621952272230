// Each folder holds what a release wrote, and what people still have. Never edit or remake
// one: a new schema or backup version adds a folder, and the earlier ones must keep passing.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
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

const bytesAt = (...path) => bytesOf(readFileSync(join(__dirname, ...path)));

const RELEASES = [
  { version: '1', factsOf: factsOf1, paths: ['letter.jpg'] },
  {
    version: '2',
    factsOf: records => records,
    paths: readdirSync(join(__dirname, '2/files')).map(name => `files/${name}`),
  },
];

// The tables follow from the shapes, so a changed shape would not open a released file.
test('a change to the tables comes with a new version', async () => {
  const schemaOf = async bytes => {
    const phone = createPhone({ now });
    await phone.disk.set(DATABASE_FILE, bytes);
    await phone.services.repository.open();
    return phone.sql('SELECT sql FROM sqlite_master ORDER BY name');
  };
  const released = bytesAt(RELEASES.at(-1).version, 'fernfold.db');
  expect(await schemaOf(released)).toEqual(await schemaOf(new Uint8Array()));
});

describe.each(RELEASES)('version $version', ({ version, factsOf, paths }) => {
  const read = name => readFileSync(join(__dirname, version, name));
  const expected = factsOf(JSON.parse(read('records.json')));
  const tables = Object.keys(expected);
  const files = new Map(
    paths.map(path => [basename(path), bytesAt(version, path)]),
  );

  async function expectWhole(phone, store, names) {
    expect(store.getState().app.phase).toBe('ready');
    const { repository } = phone.services;
    const rows = name => [name, { records: expected[name], unreadable: 0 }];
    // A later version may add fields and tables. Every row and value must stay.
    const content = await contentOf(repository);
    // The app has since scheduled the later dates of each schedule too.
    content.reminders.records.splice(expected.reminders.length);
    expect(content).toMatchObject(Object.fromEntries(names.map(rows)));
    const named = [
      ...expected.attachments.map(({ name }) => name),
      ...(names.includes('drafts') ? expected.drafts : []).flatMap(
        ({ fields }) => fields.files ?? [],
      ),
    ];
    expect((await recordOn(phone)).photos).toEqual(
      Object.fromEntries(named.map(name => [name, files.get(name)])),
    );

    const { debtId, body } = expected.evidence.find(
      ({ id }) => id === expected.attachments[0].entryId,
    );
    expect(await repository.searchHistory(searchable(body))).toEqual([debtId]);
  }

  test('its database opens whole, and still knows the recovery code', async () => {
    const phone = createPhone({ now });
    await phone.disk.set(DATABASE_FILE, read('fernfold.db'));
    for (const [name, bytes] of files) {
      await phone.disk.set(`files/photos/${name}`, bytes);
    }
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
