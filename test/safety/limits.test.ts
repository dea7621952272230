// Whatever the app accepts, it can back up.
import { clear, insert, put, remove, update } from '@/domain/records';
import { LIMITS } from '@/domain/records/limits';
import { keepDraft } from '@/store/drafts';
import { queued } from '@/store/job';
import { createBackup } from '@/store/safety/backup/create';
import { restoreBackup } from '@/store/safety/backup/restore';
import { CODE } from '../../dev/sample/secrets';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { createPhone } from '../support/phone';
import { aContact } from '../support/records';
import { RECORDS_1, version1File } from '../upgrade/support';
import {
  aRecord,
  backupOf,
  bytesOf,
  phoneWithCode,
  startStore,
} from './backup/support';

const RECORD = aRecord('Alder Energy');
const [DEBT] = RECORD.debts;
const ACCEPTED = 'It was not refused';

const oneMore = () => insert('contacts', aContact(DEBT));
const notes = text => update('debts', DEBT.id, { notes: text });

async function open() {
  const phone = await phoneWithCode(RECORD);
  const store = await startStore(phone);
  const size = await phone.services.repository.measure();
  const write = (...changes) =>
    store.refusalOf(store.run(queued(job => job.write(changes))));
  return { ...store, phone, size, write };
}

afterEach(() => jest.restoreAllMocks());

test('the entry that would pass the limit is refused, and deleting makes room', async () => {
  const { phone, size, write } = await open();
  jest.replaceProperty(LIMITS, 'recordEntries', size.entries + 1);
  expect(await write(oneMore(), oneMore())).toMatch(
    `can hold ${size.entries + 1} entries`,
  );
  expect(await write(oneMore())).toBe(ACCEPTED);
  expect(await write(oneMore())).toMatch(/can hold/);
  expect(await phone.read('contacts')).toHaveLength(2);

  expect(
    await write(put('settings', RECORD.settings[0]), notes('Edited')),
  ).toBe(ACCEPTED);
  expect(await write(remove('contacts', RECORD.contacts[0].id))).toBe(ACCEPTED);
  expect(await write(oneMore())).toBe(ACCEPTED);
  expect(await write(clear('contacts'), oneMore(), oneMore())).toBe(ACCEPTED);
});

test('text counts in bytes, and a record past the limit can still shrink or be paused', async () => {
  const { size, write } = await open();
  const limit = jest.replaceProperty(
    LIMITS,
    'recordTextBytes',
    size.textBytes + 3000,
  );
  expect(await write(notes(DEBT.notes + '信'.repeat(1001)))).toMatch(
    /MB of text/,
  );
  expect(await write(notes(DEBT.notes + '信'.repeat(1000)))).toBe(ACCEPTED);

  limit.replaceValue(10);
  expect(await write(oneMore())).toMatch(/MB of text/);
  expect(await write(notes('信'.repeat(900)))).toBe(ACCEPTED);
  expect(
    await write(update('debts', DEBT.id, { pausedUntil: '2027-04-01' })),
  ).toBe(ACCEPTED);
});

test('a file that would pass the limit is refused, but those kept can be reordered', async () => {
  const { phone, write } = await open();
  const [kept] = RECORD.attachments;
  jest.replaceProperty(LIMITS, 'recordFileBytes', 30);
  await phone.seed({ photos: { 'b.pdf': bytesOf('x'.repeat(20)) } });
  expect(
    await write(insert('attachments', { ...kept, id: 'new', name: 'b.pdf' })),
  ).toMatch(/GB of photos and PDFs/);
  expect(await write(put('attachments', { ...kept, position: 1 }))).toBe(
    ACCEPTED,
  );
});

test('below the limits the record is measured once, and again after a restore', async () => {
  const { phone, write, run, check } = await open();
  const before = phone.callsTo('repository.measure').length;
  await write(oneMore());
  await write(oneMore());
  await run(restoreBackup(await check(await backupOf(RECORD)), {}));
  expect(phone.callsTo('repository.measure')).toHaveLength(before + 1);
  await write(oneMore());
  expect(phone.callsTo('repository.measure')).toHaveLength(before + 2);
});

test('the record is measured while a form is typed in, so that its save does not wait', async () => {
  const { phone, size, write, run } = await open();
  jest.replaceProperty(LIMITS, 'recordEntries', size.entries + 1);
  const before = phone.callsTo('repository.measure').length;
  await run(keepDraft({ form: 'debt' }, { creditor: 'Birch' }));
  await run(queued(async () => {}));
  expect(phone.callsTo('repository.measure')).toHaveLength(before + 1);

  expect(await write(oneMore())).toBe(ACCEPTED);
  expect(phone.callsTo('repository.measure')).toHaveLength(before + 1);
  expect(await write(oneMore())).not.toBe(ACCEPTED);
});

test('a version 1 record past the limit opens, backs up and restores', async () => {
  const phone = createPhone();
  const columns = Object.keys(RECORDS_1.rules[0]).filter(name => name !== 'id');
  const file = await version1File(`
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${LIMITS.recordEntries})
    INSERT INTO rules (id, ${columns}) SELECT 'more-' || i, ${columns} FROM n, (SELECT * FROM rules ORDER BY rowid DESC LIMIT 1)`);
  await phone.disk.set(DATABASE_FILE, file);
  await (await startStore(phone)).run(createBackup(CODE, {}));

  const other = createPhone();
  const { run, check } = await startStore(other);
  await run(restoreBackup(await check(phone.saved[0].bytes), {}));
  const size = await other.services.repository.measure();
  expect(size.entries).toBeGreaterThan(LIMITS.recordEntries);
  expect(size).toEqual(await phone.services.repository.measure());
});
