declare const performance: { now(): number };

/** Milliseconds since the phone started. Setting the clock does not move it, and it may pause in sleep. */
export const uptime = (): number => performance.now();
