import type { ParseKeys, TFunction } from 'i18next';
import type { Wording } from '.';

type Values = Record<string, unknown> & { count?: number };

const PLACEHOLDER = /\{\{(\w+)\}\}/;

/**
 * An export asks for the same few sentences thousands of times, and i18next is slow without a JIT.
 * So it finds each sentence and plural form once, and the values are filled in here, as plain text.
 */
export function rememberWords({ t, format }: Wording): Wording {
  const labels: Record<string, string> = {};
  // Words and the names of values, by turns.
  const sentences: Record<string, string[]> = {};

  function remembered(key: ParseKeys, values?: Values): string {
    if (!values) {
      return (labels[key] ??= t(key));
    }
    const { count } = values;
    const form = count === undefined ? key : `${key} ${count}`;
    const parts = (sentences[form] ??= t(key, {
      count,
      skipInterpolation: true,
    }).split(PLACEHOLDER));
    let text = parts[0];
    for (let at = 1; at < parts.length; at += 2) {
      text += (values[parts[at]] ?? '') + parts[at + 1];
    }
    return text;
  }

  return { t: remembered as TFunction, format };
}
