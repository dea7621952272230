import { readFileSync } from 'node:fs';
import { localizeDouble } from '../../../test/doubles/localize';
import {
  emit,
  EMITTER,
  PLATFORMS,
  startRuntime,
} from '../../../test/doubles/platform';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

let settings, calls, reactNative, shell;

function start(os, androidApi) {
  settings = localizeDouble();
  calls = [];
  const record = name => async () => calls.push(name);
  const modules = {
    ...settings.modules,
    AppState: {
      ...EMITTER,
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState() {},
    },
    Appearance: {
      ...EMITTER,
      getColorScheme: () => 'light',
      setColorScheme: scheme => calls.push(scheme),
    },
    DeviceEventManager: { invokeDefaultBackPressHandler: record('exit') },
    SettingsManager: {
      getConstants: () => ({ settings: {} }),
      setValues: values => calls.push(values),
    },
    CaptureProtection: {
      ...EMITTER,
      prevent: record('switcher and screenshots'),
      preventAppSwitcher: record('switcher'),
      preventScreenshot: record('screenshots'),
      preventScreenRecord: record('recording'),
    },
    RNGetRandomValues: {
      getRandomBase64: count => Buffer.alloc(count, 0xf7).toString('base64'),
    },
  };
  reactNative = startRuntime(os, modules, androidApi);
  ({ shell } = require('./shell'));
}

describe.each(PLATFORMS)('the shell on %s', os => {
  beforeEach(() => start(os));

  test('reads the region afresh each time', () => {
    expect(shell.region()).toEqual({
      locale: 'de-DE',
      languages: ['de', 'en'],
      currency: 'EUR',
      decimalMark: ',',
      groupingMark: '.',
      uses24HourClock: true,
      timeZone: 'Europe/Berlin',
    });
    settings.timeZone = 'Asia/Tokyo';
    expect(shell.region().timeZone).toBe('Asia/Tokyo');
  });

  test.each([
    [['es', '419'], 'es-419'],
    [['zh', 'TW', 'Hant'], 'zh-Hant-TW'],
    [['pl', 'EEA'], 'pl'],
    [['', 'US'], 'en-US'],
  ])('%j becomes %s, which Intl accepts', (locale, tag) => {
    settings.locales = [locale];
    expect(Intl.getCanonicalLocales(shell.region().locale)).toEqual([tag]);
  });

  test('being inactive is not leaving the foreground', () => {
    const enter = (...states) =>
      states.forEach(state => emit('appStateDidChange', { app_state: state }));
    const stop = shell.onForeground(inForeground => calls.push(inForeground));
    enter('inactive', 'active');
    expect(calls).toEqual([]);
    enter('inactive', 'background', 'inactive', 'background', 'active');
    stop();
    enter('background');
    expect(calls).toEqual([false, true]);
  });

  test('the system follows the theme, and takes it back', () => {
    shell.applyTheme('dark');
    shell.applyTheme('system');
    expect(calls).toEqual(['dark', 'unspecified']);
  });

  test('opens the system settings', async () => {
    await shell.openSettings();
    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('the newest back listener goes first, and true stops the rest', () => {
  start('android');
  const listener = (name, handled) => () => {
    calls.push(name);
    return handled;
  };
  shell.onBack(listener('form', false));
  const stop = shell.onBack(listener('sheet', true));
  emit('hardwareBackPress');
  stop();
  emit('hardwareBackPress');
  expect(calls).toEqual(['sheet', 'form', 'exit']);
});

test('leaving goes past every back listener', () => {
  start('android');
  shell.onBack(() => true);
  shell.leave();
  expect(calls).toEqual(['exit']);
});

test('the scene delegate finds the time after which a share sheet closes', () => {
  const swift = readFileSync('ios/Fernfold/SceneDelegate.swift', 'utf8');
  const [, key] = /UserDefaults.+forKey: "(\w+)"/.exec(swift);
  start('ios');
  shell.closeShareSheetAfter(30_000);
  shell.closeShareSheetAfter(null);
  expect(calls).toEqual([{ [key]: 30_000 }, { [key]: 0 }]);
});

test.each([
  ['ios', undefined, []],
  ['android', 32, ['switcher and screenshots']],
  ['android', 33, []],
])('on %s %s, the library hides %j', async (os, api, hidden) => {
  start(os, api);
  await shell.hideFromSwitcher();
  expect(calls).toEqual(hidden);
});

test('from Android 13, the activity hides the switcher itself', () => {
  const path = 'android/app/src/main/java/app/fernfold/MainActivity.kt';
  expect(readFileSync(path, 'utf8')).toContain(
    'setRecentsScreenshotEnabled(false)',
  );
});

test('random bytes come from the system on an engine with no crypto', () => {
  const nodeCrypto = Object.getOwnPropertyDescriptor(global, 'crypto');
  Object.defineProperty(global, 'crypto', { value: undefined, writable: true });
  global.RN$Bridgeless = true;
  try {
    start('android');
    expect([...shell.secureRandomBytes(3)]).toEqual([0xf7, 0xf7, 0xf7]);
  } finally {
    Object.defineProperty(global, 'crypto', nodeCrypto);
    delete global.RN$Bridgeless;
  }
});
