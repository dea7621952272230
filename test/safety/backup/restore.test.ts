import { restoreBackup } from '@/store/safety/backup/restore';
import { readCodes } from '@/store/safety/lock/code';
import { selectDevice } from '@/store/selectors';
import { CODE } from '../../../dev/sample/secrets';
import { DATABASE_FILE } from '../../../dev/standIns/sqlJsDriver';
import { atEveryStep } from '../../support/faults';
import { expectLogged } from '../../support/log';
import { createPhone } from '../../support/phone';
import {
  aRecord,
  backupOf,
  bytesOf,
  filesIn,
  phoneWithCode,
  recordOn,
  sha256,
  startStore,
  unencrypted,
} from './support';

const OLD = aRecord('Alder Energy', ['both.jpg', 'old.jpg']);
const NEW = aRecord('Harbor Dental', ['both.jpg', 'new.jpg']);
const ZIP = backupOf(NEW);

/** Each photo's bytes in place of its name, which a restore may change. */
const asSeen = ({ photos, attachments, ...tables }) => ({
  ...tables,
  attachments: attachments.map(row => ({ ...row, name: photos[row.name] })),
  photoCount: Object.keys(photos).length,
});

/** Resolves with the state after a restart, and with what the restore had answered by then. */
async function restoreWith(withFault, phone) {
  const { check, dispatch } = await startStore(phone);
  const backup = await check(await ZIP);
  let answer;
  await withFault(phone, () => {
    dispatch(restoreBackup(backup, {})).then(
      () => (answer = 'restored'),
      () => (answer = 'failed'),
    );
  });
  expect(answer === 'failed' ? await unencrypted(phone) : []).toEqual([]);
  const state = (await startStore(phone)).getState();
  expect(await unencrypted(phone)).toEqual([]);
  const restored = state.records.debts.records[0]?.id === NEW.debts[0].id;
  expect(answer).not.toBe(restored ? 'failed' : 'restored');
  return { state, restored };
}

test('a restore over a record leaves the old one or the new one, whole', () =>
  atEveryStep(async withFault => {
    const drafts = [{ id: 'debt::', debtId: null, fields: { notes: 'x' } }];
    const phone = await phoneWithCode({ ...OLD, drafts }, { lockOn: true });
    const { restored } = await restoreWith(withFault, phone);

    const expected = restored ? NEW : OLD;
    expect(asSeen(await recordOn(phone))).toEqual(asSeen(expected));
    expect(await phone.reminders()).toMatchObject([
      { debtId: expected.debts[0].id },
    ]);
    expect(await phone.read('drafts')).toEqual(restored ? [] : drafts);
    expect(await phone.read('device')).toMatchObject([
      {
        lockOn: true,
        codeVerifier: sha256(CODE),
        backupName: restored ? 'chosen.zip' : null,
      },
    ]);
  }));

test('a restore from Setup leaves nothing or the new record, whole', () =>
  atEveryStep(async withFault => {
    const phone = createPhone();
    const nothing = await recordOn(phone);
    const { restored } = await restoreWith(withFault, phone);
    expect(await recordOn(phone)).toEqual(restored ? NEW : nothing);
  }));

test.each([
  [
    'is no database',
    ({ disk }) => disk.set(DATABASE_FILE, bytesOf('x'.repeat(999))),
    'start',
  ],
  ['opens but cannot be read', ({ sql }) => sql('DROP TABLE rules'), 'start'],
  [
    'has a history that cannot be read',
    ({ sql }) => sql('DROP TABLE contacts'),
    'restore.readCurrent',
  ],
])(
  'a file that %s is kept with its photos, and the lock stays on',
  (_, damage, logged) =>
    atEveryStep(async withFault => {
      expectLogged(logged);
      const phone = await phoneWithCode(OLD, { lockOn: true });
      await startStore(phone);
      phone.reboot();
      await damage(phone);
      const file = await phone.disk.get(DATABASE_FILE);
      const { state, restored } = await restoreWith(withFault, phone);

      const [aside] = await filesIn(phone, /^setAside.*fernfold\.db/);
      const keptAs = restored ? `files/${aside}` : DATABASE_FILE;
      expect(Buffer.compare(await phone.disk.get(keptAs), file)).toBe(0);
      const paths = await filesIn(phone, restored ? /^setAside.*jpg$/ : /./);
      const kept = paths.map(path => phone.disk.get(`files/${path}`));
      expect(await Promise.all(kept)).toEqual(Object.values(OLD.photos));
      expect(restored ? await recordOn(phone) : NEW).toEqual(NEW);
      expect(selectDevice(state).lockOn).toBe(true);
    }),
);

const OTHER_CODE = 'ZZZZ-ZZZZ-ZZZZ-ZZZZ-ZZZZ-ZZZZ';

test.each([
  ['a readable', null],
  ['an unreadable', null],
  ['an unreadable', OTHER_CODE],
])(
  'wherever a restore over %s database with code %s stops, the codes and the file’s name are kept',
  (kind, own) =>
    atEveryStep(async (withFault, how) => {
      const phone = createPhone();
      await phone.seed(OLD);
      if (own) {
        await phone.services.keychain.write('recoveryCode', own);
      }
      if (kind === 'an unreadable') {
        expectLogged('start');
        await phone.disk.set(DATABASE_FILE, bytesOf('x'.repeat(999)));
      }
      let hit;
      const { restored } = await restoreWith(async (...change) => {
        hit = await withFault(...change);
      }, phone);

      const { run, getState } = await startStore(phone);
      const refused = how === 'fail' && hit === 'keychain.write';
      const typed = restored && !refused ? CODE : null;
      expect(await run(readCodes())).toEqual({
        current: own ?? typed,
        ofLastBackup: typed,
      });
      expect(selectDevice(getState()).backupName).toBe(
        restored ? 'chosen.zip' : null,
      );
      const waiting = await phone.services.keychain.read('restoreCode');
      expect(restored && waiting).toBeFalsy();
    }),
);

test('restoring a phone’s own backup moves and renames no photo', async () => {
  const phone = await phoneWithCode(NEW);
  const { check, run } = await startStore(phone);
  expect(await run(restoreBackup(await check(await ZIP), {}))).toBe(true);
  expect(await recordOn(phone)).toEqual(NEW);
  expect(phone.callsTo('files.move')).toEqual([]);
});
