import type { ParseKeys, TFunction, TOptions } from 'i18next';
import type { Wording } from '.';

/** Screens and exports ask for the same labels and days thousands of times, and each look-up is slow. */
export function rememberWords({ t, format }: Wording): Wording {
  const labels: Record<string, string> = {};
  const days: Record<string, string> = {};
  const remembered = (key: ParseKeys, options?: TOptions) =>
    options ? t(key, options) : (labels[key] ??= t(key));
  return {
    t: remembered as TFunction,
    format: { ...format, day: day => (days[day] ??= format.day(day)) },
  };
}
