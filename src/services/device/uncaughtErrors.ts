import type { Log } from '@/helper/log';

/** An error that nothing catches closes the app. The log is written first, and at once. */
export function logUncaughtErrors(log: Log): void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    log.add('uncaught', error);
    report(error, isFatal);
  });
}
