import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Shape } from './shape';
import { SHAPES, type Table } from './tables';

/** What a backup must hold in memory: the rows, and their text in UTF-8. */
export interface RecordSize {
  entries: number;
  textBytes: number;
}

export const NO_SIZE: RecordSize = { entries: 0, textBytes: 0 };

export const plusSize = (a: RecordSize, b: RecordSize): RecordSize => ({
  entries: a.entries + b.entries,
  textBytes: a.textBytes + b.textBytes,
});

const TEXT_FIELDS: Partial<Record<Table, readonly string[]>> = {};

export function textFields(table: Table): readonly string[] {
  const shape: Shape<Record<string, unknown>> = SHAPES[table];
  return (TEXT_FIELDS[table] ??= Object.keys(shape).filter(name =>
    ['text', 'json'].includes(shape[name].storage),
  ));
}

/** The bytes of text in the named fields of a row. */
export function textBytesIn(row: object, names: readonly string[]): number {
  const texts = names.map(name => {
    const value = (row as Record<string, unknown>)[name] ?? '';
    return typeof value === 'string' ? value : JSON.stringify(value);
  });
  return utf8ToBytes(texts.join('')).length;
}
