import { readFile } from 'node:fs/promises';
import { OTHER_CODE, OTHER_PIN, PIN } from '../../../../dev/sample/secrets';
import { DATABASE_FILE } from '../../../../dev/standIns/sqlJsDriver';
import { NEW_DEVICE, put } from '@/domain/records';
import { changeDatabase } from '../disk';
import { FULL } from './record';
import { press, see, setPhone, type } from './steps';

const close = press('common.close');

const typePin = pin => user => user.field('lock.pin').pressSequentially(pin);

async function typeCodeBack(user) {
  user.code = await user.page
    .getByRole('dialog')
    .getByRole('list')
    .textContent();
  await user.type('backup.code.label', user.code);
}

/** The zip library loads on first use, so holding it back holds the backup halfway. */
async function startBackup(user) {
  const released = new Promise(resolve => (user.release = resolve));
  await user.page.route(/zip/, route => released.then(() => route.continue()));
  await user.press('common.continue');
}

async function finishBackup(user) {
  const download = user.page.waitForEvent('download');
  user.release();
  const file = await download;
  user.backup = {
    name: file.suggestedFilename(),
    mimeType: 'application/zip',
    buffer: await readFile(await file.path()),
  };
}

const chooseBackup = user => user.give('common.chooseFile', user.backup);

async function checkBackup(user) {
  await user.see('fernfold-');
  await user.type('backup.code.label', user.code);
  await user.press('restore.check');
  await user.see('restore.sound');
}

const ruinDatabase = ({ page }) =>
  changeDatabase(page, disk =>
    disk.set(DATABASE_FILE, new Uint8Array(999).fill(7)),
  );

export const backups = {
  ...FULL,
  stops: [
    [
      'Backup: none yet',
      press('tabs.Settings', 'actions.backup'),
      see('backup.never'),
    ],
    [
      'NewCodeSheet: empty',
      press('backup.create'),
      see('backup.code.newTitle'),
    ],
    ['Dialog: discard the code', close, see('backup.code.drop.title')],
    [
      'ProgressDialog: backup',
      press('backup.code.drop.stay'),
      typeCodeBack,
      startBackup,
      see('backup.working'),
    ],
    ['Dialog: backup with gaps', finishBackup, see('backup.doneWithGaps')],
    ['Backup: made', press('common.ok'), see('backup.last')],
    ['Sheet: the code', press('backup.code.view'), see('backup.code.why')],
    [
      'Restore: wrong code',
      close,
      press('actions.restore'),
      chooseBackup,
      see('restore.kilobytes'),
      type('backup.code.label', OTHER_CODE),
      press('restore.check'),
      see('restore.fault.wrongCode'),
    ],
    ['Restore: checked', checkBackup],
    [
      'Restore: over a damaged record',
      ruinDatabase,
      press('actions.restore'),
      chooseBackup,
      checkBackup,
    ],
    [
      'SetAsideSheet: full',
      press('restore.restore', 'tabs.Settings', 'setAside.title'),
      see('setAside.database'),
    ],
    [
      'Dialog: delete what was set aside',
      press('common.delete'),
      see('setAside.delete.title'),
    ],
  ],
};

export const lock = {
  ...FULL,
  stops: [
    [
      'ProgressDialog: no answer',
      setPhone({ saveDialog: 'silent' }),
      press('tabs.Settings', 'actions.backup', 'backup.create'),
      typeCodeBack,
      press('common.continue'),
      see('saving.waiting'),
    ],
    [
      'Backup: not saved',
      press('common.cancel'),
      see('saving.unanswered'),
      setPhone({ saveDialog: 'fails' }),
      press('backup.create'),
      see('saving.failed'),
      see('backup.never'),
    ],
    [
      'AppLock: off',
      setPhone({ saveDialog: 'works' }),
      press('backup.create', 'common.ok'),
      press('common.back', 'actions.appLock'),
      see('lock.about.title'),
    ],
    ['NewPinSheet: empty', press('actions.appLock'), see('lock.choose')],
    ['NewPinSheet: errors', typePin(PIN + OTHER_PIN), see('lock.differed')],
    [
      'Dialog: offer a backup',
      typePin(PIN + PIN),
      typeCodeBack,
      press('common.continue'),
      see('lock.offerBackup'),
    ],
    ['AppLock: on', press('common.notNow'), see('lock.changePin')],
    ['Sheet: enter the PIN', press('backup.code.view'), see('lock.enter')],
    ['Sheet: two codes', typePin(PIN), see('backup.code.lastTitle')],
    [
      'ResetSheet: with a backup',
      close,
      press('common.back', 'actions.reset'),
      see('recovery.reset.writeCodeDown'),
    ],
    ['LockScreen: empty', ({ page }) => page.reload(), see('lock.enter')],
    ['LockScreen: wrong PIN', typePin(OTHER_PIN), see('lock.result.wrong')],
    [
      'ForgotPinSheet: wrong code',
      press('lock.forgot.title'),
      type('backup.code.label', OTHER_CODE),
      press('common.continue'),
      see('lock.forgot.wrongCode'),
    ],
  ],
};

export const lostShortcut = {
  record: [
    ...FULL.record,
    put('device', { ...NEW_DEVICE, lockOn: true, biometricsOn: true }),
  ],
  stops: [['Dialog: fingerprint lost', see('lock.fingerprint.lost')]],
};
