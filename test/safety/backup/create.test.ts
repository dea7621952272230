import { LIMITS } from '@/domain/records/limits';
import { createBackup } from '@/store/safety/backup/create';
import { deleteDebt } from '@/store/debts/debts';
import { CODE } from '../../../dev/sample/secrets';
import { atEveryStep } from '../../support/faults';
import { expectLogged } from '../../support/log';
import { aDebt, NOW } from '../../support/records';
import {
  aRecord,
  bytesOf,
  filesIn,
  phoneWithCode,
  recordOn,
  startStore,
  textsIn,
  unencrypted,
} from './support';

const RECORD = aRecord('Žółć Кредит 信用 😀', ['a.jpg', 'b.jpg']);
const UNSAVED = { lastBackupAt: null, changedSince: NOW - 1 };

async function open(record = RECORD) {
  const phone = await phoneWithCode(record, UNSAVED);
  const store = await startStore(phone);
  const backUp = (watch = {}) => store.run(createBackup(CODE, watch));
  return { phone, backUp, ...store };
}

async function expectNoBackup(phone) {
  expect(await phone.fileNames()).toEqual(['photos/a.jpg', 'photos/b.jpg']);
  expect(await phone.read('device')).toMatchObject([UNSAVED]);
}

afterEach(() => jest.restoreAllMocks());

test('a backup holds the record and its photos, and nothing of this phone', async () => {
  const { phone, backUp } = await open();
  await phone.seed({ photos: { 'stray.jpg': bytesOf('stray') } });
  const progress = [];
  await backUp({ onProgress: done => progress.push(Math.round(done * 100)) });

  const [{ name, bytes }] = phone.saved;
  const texts = await textsIn(bytes);
  expect(name).toBe('fernfold-2027-03-08-1200.zip');
  expect(Object.keys(texts).join()).toBe('data.json,a.jpg,b.jpg,SHA256SUMS');
  expect(JSON.parse(texts['data.json'])).toEqual({
    format: 'fernfold-backup',
    version: 2,
    createdAt: NOW,
    leftOut: 0,
    records: { ...RECORD, photos: undefined },
  });
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(100);
  expect(phone.callsTo('files.readText').join()).not.toContain('.jpg');
  expect(await phone.read('device')).toMatchObject([
    { lastBackupAt: NOW, backupName: name, changedSince: null },
  ]);
});

test('a change made while packing waits its turn', async () => {
  const { phone, backUp, run } = await open();
  const release = phone.holdNext('archive.pack');
  const work = [backUp(), run(deleteDebt(RECORD.debts[0].id))];
  await phone.idle();
  release();
  const [{ gaps }] = await Promise.all(work);
  expect(gaps).toEqual({ leftOut: 0, missingPhotos: 0 });
  expect(await textsIn(phone.saved[0].bytes)).toHaveProperty(['b.jpg']);
});

test('an unreadable debt is counted with its history, and the rest can be restored', async () => {
  const other = aDebt();
  const { phone, backUp, check } = await open({
    ...RECORD,
    debts: [...RECORD.debts, other],
  });
  await phone.sql("UPDATE debts SET repeat = '?' WHERE id != ?", [other.id]);
  await phone.sql("UPDATE settings SET theme = '?'");
  expect((await backUp()).gaps).toEqual({ leftOut: 8, missingPhotos: 0 });
  const { contents } = await check(phone.saved[0].bytes);
  expect(contents.records).toMatchObject({
    debts: [other],
    settings: RECORD.settings,
  });
});

test('the files of an unreadable item get a new one, so that a restore can show them', async () => {
  const { phone, backUp, check } = await open();
  const [lost, sound] = RECORD.evidence;
  await phone.sql("UPDATE evidence SET type = '' WHERE id = ?", [lost.id]);
  await phone.sql('UPDATE debts SET lastEvidenceNumber = 7');
  expect((await backUp()).gaps).toEqual({ leftOut: 1, missingPhotos: 0 });
  const { contents } = await check(phone.saved[0].bytes);
  expect(contents.records).toMatchObject({
    debts: [{ lastEvidenceNumber: 8 }],
    evidence: [sound, { id: lost.id, number: 8, title: '?' }],
    attachments: RECORD.attachments,
  });
});

test('a cancelled save deletes the file and is not counted as a backup', async () => {
  const { phone, backUp } = await open();
  phone.nextSave({ type: 'cancelled' });
  expect(await backUp()).toEqual({ outcome: 'cancelled' });
  await expectNoBackup(phone);
});

test('a save that fails is not counted as a backup', async () => {
  const { phone, backUp, refusalOf } = await open();
  phone.failNext('files.save');
  expect(await refusalOf(backUp())).toMatch(/could not be saved there/);
  await expectNoBackup(phone);
});

test('a save that answers late counts then, and not for changes made meanwhile', async () => {
  const { phone, backUp, run } = await open();
  const stop = new AbortController();
  const answer = phone.holdNext('files.save');
  const result = backUp({ signal: stop.signal });
  await phone.idle();
  stop.abort();
  expect(await result).toEqual({ outcome: 'unanswered' });
  expect(await phone.read('device')).toMatchObject([UNSAVED]);

  await run(deleteDebt(RECORD.debts[0].id));
  answer();
  await phone.idle();
  expect(await phone.read('device')).toMatchObject([
    { lastBackupAt: NOW, changedSince: NOW },
  ]);
  expect(await phone.fileNames()).toEqual([]);
});

test.each([0, 0.3, 0.7, 0.99])('cancelling at %d leaves nothing', async at => {
  const { phone, backUp } = await open();
  const stop = new AbortController();
  const onProgress = done => done >= at && stop.abort();
  expect(await backUp({ signal: stop.signal, onProgress })).toEqual({
    outcome: 'cancelled',
  });
  expect(phone.saved).toEqual([]);
  await expectNoBackup(phone);
});

test.each([
  [/too little free space/, phone => phone.set({ freeSpace: 5000 })],
  [
    /too little free space/,
    phone => phone.failNext('files.writeText', new Error('ENOSPC')),
  ],
  [/MB of text/, () => jest.replaceProperty(LIMITS, 'backupJsonBytes', 1000)],
  [
    /^No backup was made(?!.*space)/,
    phone => phone.failNext('repository.read'),
  ],
])('a backup is refused with %s (%#)', async (message, arrange) => {
  const { phone, backUp, refusalOf } = await open();
  expectLogged('action.Backup');
  arrange(phone);
  expect(await refusalOf(backUp())).toMatch(message);
  await expectNoBackup(phone);
});

test('a file that restore would refuse is never handed over', async () => {
  const { phone, backUp, refusalOf } = await open();
  const release = phone.holdNext('archive.pack');
  expectLogged('action.Backup');
  const refusal = refusalOf(backUp());
  await phone.idle();
  await phone.disk.set('files/photos/a.jpg', bytesOf('read back wrongly'));
  release();
  expect(await refusal).toMatch(/did not pass its check/);
  expect(phone.saved).toEqual([]);
});

test('a backup stopped at any step leaves no copy and changes no record', () =>
  atEveryStep(async (withFault, how) => {
    const { phone, backUp, refusalOf } = await open();
    const step = await withFault(phone, () => {
      refusalOf(backUp());
    });
    const cleanedUp = how === 'fail' && step !== 'files.remove';
    expect(cleanedUp ? await unencrypted(phone) : []).toEqual([]);

    await startStore(phone);
    expect(await filesIn(phone, /^(scratch|outbox)/)).toEqual([]);
    expect(await recordOn(phone)).toEqual(RECORD);
    const [{ lastBackupAt }] = await phone.read('device');
    expect(lastBackupAt === null || phone.saved.length === 1).toBe(true);
  }));
