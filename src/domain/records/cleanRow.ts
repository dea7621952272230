import { cleanText } from '@/helper/text';
import * as is from './shape';
import { SHAPES, type Table } from './tables';

/** Stands in for a name that had nothing to see in it, so that its row is not lost. */
const NO_NAME = '?';

/** For a row that did not come through today's forms: one from an earlier version, or from a backup. */
export function withCleanText<Row extends object>(table: Table, row: Row): Row {
  const clean = { ...row } as Record<string, unknown>;
  const shape: is.Shape<typeof clean> = SHAPES[table];
  for (const name in shape) {
    const field = shape[name];
    const value = clean[name];
    if (
      (field === is.text || field === is.filledText) &&
      field.accepts(value)
    ) {
      const text = cleanText(value as string);
      clean[name] = field.accepts(text) ? text : NO_NAME;
    }
  }
  return clean as Row;
}
