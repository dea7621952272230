import { fileSystemDouble } from '../../../test/doubles/fileSystem';
import {
  PLATFORMS,
  settle,
  startRuntime,
} from '../../../test/doubles/platform';

// The library would swap itself for its own mock under Jest.
jest.mock('react-native-mmkv/lib/isTest', () => ({ isTest: () => false }));

function start(os, disk = fileSystemDouble(os)) {
  const values = new Map();
  const createMMKV = jest.fn(() => ({
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    clearAll: () => values.clear(),
  }));
  const objects = {
    MMKVFactory: { initializeMMKV() {}, createMMKV },
    MMKVPlatformContext: { getBaseDirectory: () => 'Documents/mmkv' },
  };
  startRuntime(os, disk.modules);
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: name => objects[name] },
  }));
  const preferences = require('./preferences').createPreferences();
  return { disk, preferences, folder: createMMKV.mock.calls[0][0].path };
}

test.each(PLATFORMS)('preferences on %s are set, read and cleared', os => {
  const { preferences } = start(os);
  preferences.set('setupDone', 'yes');
  expect(preferences.get('setupDone')).toBe('yes');
  preferences.clear();
  expect(preferences.get('setupDone')).toBeUndefined();
});

test('their folder is kept, but not in iCloud', async () => {
  const { disk, folder } = start('ios');
  await settle();
  expect(folder).not.toContain(disk.cache);
  expect(disk.goesToICloud(folder)).toBe(false);
});
