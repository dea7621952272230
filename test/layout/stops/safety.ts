import { screen } from '@testing-library/react-native';
import { NEW_DEVICE } from '@/domain/records';
import { PIN } from '../../../dev/sample/secrets';
import { shownCode } from '../../safety/backup/screens';
import { restart, settle } from '../../support/app';
import { open, press, see, type } from '../steps';

const typeCodeBack = () => type('backup.code.label', shownCode())();
const typePin = type('lock.pin', PIN);

export const backup = {
  stops: [
    ['Restore: empty', open('Restore')],
    ['Backup: none yet', open('Backup'), see('backup.never')],
    [
      'NewCodeSheet: empty',
      press('backup.create'),
      see('backup.code.newTitle'),
    ],
    [
      'Backup: saved',
      typeCodeBack,
      press('common.continue', 'common.ok'),
      see('backup.send'),
    ],
    [
      'Sheet: two codes',
      open('AppLock'),
      press('actions.appLock'),
      typePin,
      typePin,
      typeCodeBack,
      press('common.continue', 'common.notNow', 'backup.code.view'),
      typePin,
      see('backup.code.lastTitle'),
    ],
  ],
};

export const backingUp = {
  stops: [
    [
      'ProgressDialog: a backup',
      open('Backup'),
      press('backup.create'),
      typeCodeBack,
      phone => phone.holdNext('archive.pack'),
      press('common.continue'),
      () => screen.getByRole('progressbar'),
    ],
  ],
};

export const lockOff = {
  stops: [
    ['AppLock: off', open('AppLock'), see('lock.about.title')],
    ['NewPinSheet: empty', press('actions.appLock'), see('lock.choose')],
  ],
};

export const locked = {
  record: { device: [{ ...NEW_DEVICE, lockOn: true }] },
  stops: [
    ['LockScreen: empty', see('lock.enter')],
    [
      'ForgotPinSheet: empty',
      press('lock.forgot.title'),
      see('common.continue'),
    ],
  ],
};

const setFilesAside = ({ disk }) =>
  Promise.all(
    ['a.jpg', 'fernfold.db.1.aside'].map(name =>
      disk.set(`files/setAside/record-1/${name}`, [1]),
    ),
  );

export const setAside = {
  stops: [
    [
      'SetAsideSheet: full',
      setFilesAside,
      press('tabs.Settings', 'setAside.title'),
      see('setAside.database'),
    ],
    [
      'Dialog: delete what was set aside',
      press('common.delete'),
      see('setAside.delete.title'),
    ],
  ],
};

async function upgradeSlowly(phone) {
  phone.holdNext('repository.open');
  await restart(phone);
  const [progress] = phone.callsTo('repository.open').at(-1);
  await settle(() => progress.onProgress(0.4));
}

export const upgrade = {
  stops: [['Upgrading: under way', upgradeSlowly, see('progress.upgrade')]],
};
