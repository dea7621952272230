import {
  Appearance,
  AppState,
  BackHandler,
  Linking,
  Platform,
  Settings,
} from 'react-native';
import { CaptureProtection } from 'react-native-capture-protection';
import 'react-native-get-random-values';
import type { Shell } from '@/services';
import { readRegion } from './region';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const ANDROID_13 = 33;

export const shell: Shell = {
  region: readRegion,

  onForeground(listener) {
    let inForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` under Face ID or a call's banner, and still on screen.
      if (state === (inForeground ? 'background' : 'active')) {
        inForeground = !inForeground;
        listener(inForeground);
      }
    });
    return () => subscription.remove();
  },

  onBack(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      listener,
    );
    return () => subscription.remove();
  },

  leave: () => BackHandler.exitApp(),

  closeShareSheetAfter(ms) {
    // SceneDelegate reads this, because it can act before the first frame is shown.
    if (Platform.OS === 'ios') {
      Settings.set({ closeShareSheetAfterMs: ms ?? 0 });
    }
  },

  openSettings: () => Linking.openSettings(),

  applyTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },

  async hideFromSwitcher() {
    // The library blocks screenshots too, so it serves only where nothing else can.
    // MainActivity blanks the switcher from Android 13, and SceneDelegate on iOS.
    if (Platform.OS === 'android' && Platform.Version < ANDROID_13) {
      await CaptureProtection.prevent({ appSwitcher: true });
    }
  },

  secureRandomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
};
