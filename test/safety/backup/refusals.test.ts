import { checkDirectory } from '@/domain/safety/backup/directory';
import { CODE, OTHER_CODE } from '../../../dev/sample/secrets';
import { aDebt, NOW } from '../../support/records';
import {
  aRecord,
  backupFiles,
  backupOf,
  phoneWithCode,
  recordOn,
  startStore,
  unencrypted,
  zipOf,
} from './support';

const OLD = aRecord('Alder Energy');
const NEW = aRecord('Harbor Dental', ['a.jpg', 'b.jpg']);
const FILES = backupFiles(NEW);

const withFiles = files => () => zipOf({ ...FILES, ...files });
const withTables = tables => () => backupOf({ ...NEW, ...tables });
const withRow = (table, fields) =>
  withTables({ [table]: NEW[table].map(row => ({ ...row, ...fields })) });
const many = (length, make) => Array.from({ length }, () => make());

const withBytes = change => async () => {
  const bytes = Buffer.from(await zipOf(FILES));
  change(bytes, bytes.indexOf('PK\x01\x02'));
  return bytes;
};
const declaring = size =>
  withBytes((bytes, directory) => bytes.writeUInt32LE(size, directory + 24));

async function attempt(make, { code, freeSpace = 8e9 } = {}) {
  const phone = await phoneWithCode(OLD, {}, { freeSpace });
  const { check, refusalOf } = await startStore(phone);
  const message = await refusalOf(check(await make(), code));
  expect(await recordOn(phone)).toEqual(OLD);
  expect(await unencrypted(phone)).toEqual([]);
  return { message, unpacked: phone.callsTo('archive.unpack').length > 0 };
}

const OTHER = /not a Fernfold backup/;
const ALTERED = /damaged or altered/;
const INVALID = /entry that is not valid/;

test.each([
  ['a file that is no zip', () => 'Creditor,Balance', OTHER],
  ['some other zip', () => zipOf({ 'notes.txt': 'x' }, () => {}), OTHER],
  ['a zip with no sums', withFiles({ SHA256SUMS: null }), OTHER],
  ['a name that climbs', withFiles({ '../photos/a.jpg': 'x' }), OTHER],
  ['an absolute name', withFiles({ '/a.jpg': 'x' }), OTHER],
  ['a name with a backslash', withFiles({ '..\\a.jpg': 'x' }), OTHER],
  ['an empty file', () => '', /cut off/],
  ['a cut-off file', async () => (await zipOf(FILES)).slice(0, 900), /cut off/],
  [
    'an entry with no encryption',
    () => zipOf(FILES, name => (name === 'b.jpg' ? undefined : CODE)),
    /not fully encrypted/,
  ],
  [
    'a name used twice',
    withBytes((bytes, from) => bytes.write('a', bytes.indexOf('b.jpg', from))),
    ALTERED,
  ],
  ['too much JSON', declaring(250_000_001), /limit .* 250 MB/],
])('%s is refused before unpacking', async (_, make, message) => {
  expect(await attempt(make)).toEqual({
    message: expect.stringMatching(message),
    unpacked: false,
  });
});

test.each([500, 5000])('%d free bytes are too few', async freeSpace => {
  expect(await attempt(withFiles({}), { freeSpace })).toEqual({
    message: expect.stringMatching(/too little free space/),
    unpacked: false,
  });
});

test('a wrong code is named', async () => {
  const { message } = await attempt(withFiles({}), { code: OTHER_CODE });
  expect(message).toMatch(/wrong code/);
});

test.each([
  ['a changed byte', withBytes(bytes => (bytes[200] += 1)), ALTERED],
  [
    'a changed figure',
    withFiles({ 'data.json': FILES['data.json'].replace('50000', '90000') }),
    ALTERED,
  ],
  ['broken JSON', withFiles({ 'data.json': '{"format"' }), ALTERED],
  [
    'swapped photos',
    withFiles({ 'a.jpg': FILES['b.jpg'], 'b.jpg': FILES['a.jpg'] }),
    ALTERED,
  ],
  ['a photo taken out', withFiles({ 'b.jpg': null }), ALTERED],
  ['a photo that no row names', withTables({ attachments: [] }), ALTERED],
  ['an understated size', declaring(10), ALTERED],
  ['other JSON', withFiles({ 'data.json': 'null' }), OTHER],
  [
    'a newer format',
    () => backupOf(NEW, { version: 99, records: 'changed' }),
    /newer version/,
  ],
  ['a missing table', withTables({ payments: undefined }), INVALID],
  ['a row that is null', withTables({ rules: [null] }), INVALID],
  ['no settings', withTables({ settings: [] }), INVALID],
  [
    'two settings',
    withTables({ settings: many(2, () => NEW.settings[0]) }),
    INVALID,
  ],
  ['an id used twice', withRow('rules', { id: 'same' }), INVALID],
  ['a contact with no debt', withRow('contacts', { debtId: 'none' }), INVALID],
  ['a fraction of a cent', withRow('payments', { amount: 0.5 }), INVALID],
  ['30 February', withRow('debts', { dueDate: '2027-02-30' }), INVALID],
  [
    'a climbing photo path',
    withRow('attachments', { name: '../a.jpg' }),
    INVALID,
  ],
  [
    'the JSON as a photo',
    withRow('attachments', { name: 'data.json' }),
    INVALID,
  ],
  ['2,001 debts', withTables({ debts: many(2001, aDebt) }), /2,000 debts/],
])('%s is refused with the record untouched', async (_, make, message) => {
  expect((await attempt(make)).message).toMatch(message);
});

test('a zip may have 100,000 entries and no more', () => {
  const entry = name => ({ name, size: 1, encrypted: true });
  const photos = Array.from({ length: 99_998 }, (_, index) => `${index}.jpg`);
  const full = ['data.json', 'SHA256SUMS', ...photos].map(entry);
  expect(() => checkDirectory(full, 1e6)).not.toThrow();
  expect(() => checkDirectory([...full, entry('x.jpg')], 1e6)).toThrow(
    'notABackup',
  );
});

test('unknown fields and tables are left behind, and no date is held against the clock', async () => {
  const extra = value => ({ ...value, extra: 1 });
  const [decision] = NEW.decisions;
  const checks = decision.checks.map(check =>
    extra({ ...check, reason: extra(check.reason) }),
  );
  const zip = await backupOf(
    {
      ...NEW,
      debts: NEW.debts.map(extra),
      decisions: [{ ...decision, checks }],
      device: [{ id: 'device', lockOn: false }],
    },
    { createdAt: NOW * 2 },
  );
  const { check } = await startStore(await phoneWithCode(OLD, {}, { now: 0 }));
  const { contents } = await check(zip);
  expect(contents.records).toEqual({ ...NEW, photos: undefined });
});
