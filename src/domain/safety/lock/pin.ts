import { plainCharacters } from '../../money/characters';

export const PIN_LENGTH = 6;

export interface Tries {
  /** Wrong PINs in a row. */
  wrong: number;
  /** The phone's uptime at the last of them. Unlike the clock, nobody can set it. */
  lastAt: number;
}

export const NO_TRIES: Tries = { wrong: 0, lastAt: 0 };

/** By the number of wrong tries in a row. The last holds from then on. */
const DELAY_SECONDS = [0, 0, 0, 0, 0, 30, 60, 300, 900, 3600];

export function pinDigits(typed: string): string {
  return plainCharacters(typed).replace(/\D/g, '');
}

/** Milliseconds until the next try. */
export function waitLeft({ wrong, lastAt }: Tries, uptime: number): number {
  const step = Math.min(wrong, DELAY_SECONDS.length - 1);
  return Math.max(0, DELAY_SECONDS[step] * 1000 - (uptime - lastAt));
}
