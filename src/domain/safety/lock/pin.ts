import type { Instant } from '../../time/days';
import { plainCharacters } from '../../money/characters';
import type { DeviceState } from '../../records';

export const PIN_LENGTH = 6;

export type Tries = Pick<DeviceState, 'wrongTries' | 'lastWrongTryAt'>;

export const NO_TRIES: Tries = { wrongTries: 0, lastWrongTryAt: null };

/** By the number of wrong tries in a row. The last holds from then on. */
const DELAY_SECONDS = [0, 0, 0, 0, 0, 30, 60, 300, 900, 3600];

export function pinDigits(typed: string): string {
  return plainCharacters(typed).replace(/\D/g, '');
}

/** Milliseconds until the next try. A clock set back cannot make it longer than the delay. */
export function waitLeft(
  { wrongTries, lastWrongTryAt }: Tries,
  now: Instant,
): number {
  const step = Math.min(wrongTries, DELAY_SECONDS.length - 1);
  const waited = Math.max(0, now - (lastWrongTryAt ?? -Infinity));
  return Math.max(0, DELAY_SECONDS[step] * 1000 - waited);
}
