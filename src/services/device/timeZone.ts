import { getTimeZone } from 'react-native-localize';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;
const MONTHS_TO_READ = 120;

let knownZone: string | undefined;

/**
 * Hermes caches the zone's offsets as 32 spans of time, and React Native does not
 * tell it when the zone changes. It asks the system again only about a date outside
 * every span, so reading many far-apart dates replaces all that it remembers.
 */
function refreshDateOffsets(): void {
  for (let month = 1; month <= MONTHS_TO_READ; month++) {
    new Date(Date.now() + month * MONTH_MS).getTimezoneOffset();
  }
}

/** Brings `Date` in line with the phone's time zone, and returns the zone's name. */
export function syncTimeZone(): string {
  const zone = getTimeZone();
  if (knownZone !== undefined && zone !== knownZone) {
    refreshDateOffsets();
  }
  knownZone = zone;
  return zone;
}
