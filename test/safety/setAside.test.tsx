import { screen } from '@testing-library/react-native';
import { restoreBackup } from '@/store/safety/backup/restore';
import { listSetAside } from '@/store/safety/setAside';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { launch, press } from '../support/app';
import { expectLogged } from '../support/log';
import { openSetting } from './backup/screens';
import {
  aRecord,
  backupOf,
  bytesOf,
  filesIn,
  phoneWithCode,
  recordOn,
  startStore,
  textsIn,
} from './backup/support';

const OLD = aRecord('Alder Energy');
const NEW = aRecord('Harbor Dental');
const RUINED = 'Alder Energy '.repeat(99);

test('what a restore set aside shows in Settings, and can be saved and deleted', async () => {
  const phone = await phoneWithCode(OLD);
  await phone.disk.set(DATABASE_FILE, bytesOf(RUINED));
  expectLogged('start');
  const { run, check } = await startStore(phone);
  await run(restoreBackup(await check(await backupOf(NEW)), {}));

  await launch(phone);
  await openSetting(/^Set aside/);
  phone.failNext('files.save');
  await press('Save a copy');
  expect(screen.getByText(/could not be saved there/)).toBeVisible();
  await press('Save a copy');
  expect(await textsIn(phone.saved[0].bytes)).toEqual({
    'fernfold.db.1.aside': RUINED,
    'a.jpg': 'a.jpg of Alder Energy',
  });

  await press('Delete');
  await press('Delete');
  expect(screen.queryByText('Set aside')).toBeNull();
  expect(await filesIn(phone, /^(setAside|outbox)/)).toEqual([]);
  expect((await phone.disk.names()).join()).not.toContain('aside');
  expect(await recordOn(phone)).toEqual(NEW);
});

test('what version 1 set aside is found too', async () => {
  const phone = await phoneWithCode(NEW);
  await phone.disk.set(`${DATABASE_FILE}.1.aside`, bytesOf(RUINED));
  await phone.disk.set(
    'files/setAside/photos-1700000000000/a.jpg',
    bytesOf('a'),
  );
  const { run } = await startStore(phone);
  expect(await run(listSetAside())).toMatchObject([
    { at: 1700000000000, hasDatabase: false, files: 1, bytes: 1 },
    { hasDatabase: true, files: 0, bytes: RUINED.length },
  ]);
});
