import { faultIn, settingsShape, type Settings } from '@/domain/records';
import { upgradeRows, VERSION } from '@/domain/upgrade/upgrade';
import { BACKUP_TABLES_1 } from '@/domain/upgrade/version1';
import type { LooseRow } from '@/domain/upgrade/step';
import { logFailure } from '@/helper/log';
import type { Preferences } from '@/services';
import { atOnce } from '@/helper/progress';

export function rememberSettings(
  preferences: Preferences,
  settings: Settings,
): void {
  preferences.set('setupDone', 'yes');
  preferences.set(
    'settings',
    JSON.stringify({ ...settings, version: VERSION }),
  );
}

/** An earlier version's copy goes through the same steps as its database. */
function upgraded(copy: LooseRow, version: number): LooseRow {
  const empty = Object.fromEntries(BACKUP_TABLES_1.map(table => [table, []]));
  return atOnce(upgradeRows({ ...empty, settings: [copy] }, version))
    .settings[0];
}

export function recallSettings(preferences: Preferences): Settings | null {
  try {
    const { version = 1, ...stored } = JSON.parse(
      preferences.get('settings') ?? '{}',
    );
    const copy =
      stored.id && version < VERSION ? upgraded(stored, version) : stored;
    return faultIn(settingsShape, copy) === null ? copy : null;
  } catch (error) {
    logFailure('preferences.readSettings')(error);
    return null;
  }
}
