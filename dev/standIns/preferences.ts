import type { PreferenceKey, Preferences } from '@/services';
import type { Cell } from './cell';

export function createPreferences(
  values: Cell<Partial<Record<PreferenceKey, string>>>,
): Preferences {
  return {
    get: key => values.get()[key],
    set: (key, value) => values.set({ ...values.get(), [key]: value }),
    clear: () => values.set({}),
  };
}
