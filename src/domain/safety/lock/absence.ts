import type { Instant } from '../../time/days';

export const GRACE_MS = 30_000;

/** The clock can be set, and the uptime stands still while the phone sleeps, so both are read. */
export interface Reading {
  clock: Instant;
  uptime: number;
}

export function wasAwayTooLong(left: Reading, back: Reading): boolean {
  const byClock = back.clock - left.clock;
  const byUptime = back.uptime - left.uptime;
  return byClock < 0 || Math.max(byClock, byUptime) >= GRACE_MS;
}
