import { createMMKV } from 'react-native-mmkv';
import { logFailure } from '@/helper/log';
import type { Preferences } from '@/services';
import { excludeFromBackup, folderPath } from './sandbox';

export function createPreferences(): Preferences {
  // MMKV's default folder goes to iCloud.
  const store = createMMKV({
    id: 'preferences',
    path: folderPath('preferences'),
  });
  // A full disk must not stop the app. Each start and each kept file tries again.
  excludeFromBackup().catch(logFailure('files.excludeFromCloud'));

  return {
    get: key => store.getString(key),
    set: (key, value) => store.set(key, value),
    clear: () => store.clearAll(),
  };
}
