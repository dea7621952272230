import type { Clock } from '@/services';
import { syncTimeZone } from './timeZone';

export const clock: Clock = {
  now() {
    // Whoever asks the time is about to turn it into a local day.
    syncTimeZone();
    return Date.now();
  },
};
