import { kindOfError } from '@/helper/errors';
import type { Log, LogEntry } from '@/helper/log';
import type { Clock, Preferences } from '.';

export const LOG_LENGTH = 100;

/** Lives in the preferences, so it works without the database and Reset clears it. */
export function createLog(preferences: Preferences, clock: Clock): Log {
  function entries(): LogEntry[] {
    try {
      return JSON.parse(preferences.get('log') ?? '[]');
    } catch {
      return [];
    }
  }

  return {
    entries,
    add(label, error) {
      try {
        const entry = { at: clock.now(), label, kind: kindOfError(error) };
        const kept = [...entries(), entry].slice(-LOG_LENGTH);
        preferences.set('log', JSON.stringify(kept));
      } catch {
        // There is nowhere left to report this.
      }
    },
  };
}
