import { selectSettings } from '@/store/selectors';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { startStore } from '../safety/backup/support';
import { createPhone } from '../support/phone';
import { RECORDS_1, version1File, withRootSpoiled } from './support';

test('version 1’s copy of the settings stands in for a damaged row, at every start', async () => {
  const copy = { ...RECORDS_1.settings[0], pauseDays: 30 };
  const phone = createPhone();
  phone.services.preferences.set('settings', JSON.stringify(copy));
  await phone.disk.set(
    DATABASE_FILE,
    await withRootSpoiled(await version1File(), 'settings'),
  );
  const first = selectSettings((await startStore(phone)).getState());
  expect(first).toMatchObject(copy);
  expect(selectSettings((await startStore(phone)).getState())).toEqual(first);
});
