import { faultIn, settingsShape, type Settings } from '@/domain/records';
import { logFailure } from '@/helper/log';
import type { Preferences } from '@/services';

export function rememberSettings(
  preferences: Preferences,
  settings: Settings,
): void {
  preferences.set('setupDone', 'yes');
  preferences.set('settings', JSON.stringify(settings));
}

export function recallSettings(preferences: Preferences): Settings | null {
  try {
    const copy = JSON.parse(preferences.get('settings') ?? 'null');
    return faultIn(settingsShape, copy) === null ? copy : null;
  } catch (error) {
    logFailure('preferences.readSettings')(error);
    return null;
  }
}
