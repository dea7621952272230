import { ENTRY_KINDS } from '@/domain/history/kinds';
import {
  ENTRY_TABLES,
  SHAPES,
  type Rows,
  type Shape,
  type Storage,
  type Table,
  type Tables,
} from '@/domain/records';
import { searchable } from '@/helper/search';
import type { SqlRow, SqlValue } from './driver';
import { fromStoredText, toStoredText } from './storedText';

type Fields = Record<string, unknown>;

/** Each of these has a folded twin of its own, so that updating one leaves the other right. */
export const SEARCHED: { [T in Table]?: readonly string[] } =
  Object.fromEntries(
    ENTRY_TABLES.map(table => [table, ENTRY_KINDS[table].searched]).filter(
      ([, names]) => names.length > 0,
    ),
  );

/** Android cannot read back a row above 2 MB, and a UTF-16 unit takes up to 3 bytes. */
const MOST_TEXT_IN_ROW = 600_000;

export const foldedColumn = (name: string): string => `${name}Folded`;

export const foldedText = (text: string): string =>
  toStoredText(searchable(text));

export const fieldNames = (table: Table): string[] =>
  Object.keys(SHAPES[table]);

export function encode(storage: Storage, value: unknown): SqlValue {
  if (value === null) {
    return null;
  }
  const plain = storage === 'json' ? JSON.stringify(value) : value;
  return typeof plain === 'string' ? toStoredText(plain) : Number(plain);
}

/** What cannot be decoded comes back as something that no field of that storage accepts. */
export function decode(storage: Storage, stored: unknown): unknown {
  if (storage === 'boolean' && (stored === 0 || stored === 1)) {
    return stored === 1;
  }
  if (typeof stored !== 'string') {
    return stored;
  }
  const text = fromStoredText(stored);
  try {
    return storage === 'json' ? JSON.parse(text) : text;
  } catch {
    return undefined;
  }
}

/** The columns that store the named fields. Throws unless they would be read back as valid. */
export function toColumns(
  table: Table,
  fields: object,
  names: readonly string[] = fieldNames(table),
): Record<string, SqlValue> {
  const shape: Shape<Fields> = SHAPES[table];
  const searched = SEARCHED[table];
  const columns: Record<string, SqlValue> = {};
  for (const name of names) {
    const field = shape[name];
    const value = (fields as Fields)[name];
    const stored = field?.accepts(value)
      ? encode(field.storage, value)
      : undefined;
    // JSON changes some values, such as a Date or a list with a hole.
    if (
      stored === undefined ||
      (field.storage === 'json' && !field.accepts(decode('json', stored)))
    ) {
      throw new Error(`${table}.${name} cannot hold that value`);
    }
    columns[name] = stored;
    if (searched?.includes(name)) {
      columns[foldedColumn(name)] = foldedText(value as string);
    }
  }
  const textLength = Object.values(columns).reduce<number>(
    (sum, value) => sum + (typeof value === 'string' ? value.length : 0),
    0,
  );
  if (textLength > MOST_TEXT_IN_ROW) {
    throw new Error(`A row of ${table} cannot hold that much text`);
  }
  return columns;
}

function readerOf(shape: Shape<Fields>): (row: SqlRow) => object | null {
  const fields = Object.entries(shape).map(([name, { storage, accepts }]) => ({
    name,
    storage,
    accepts,
  }));
  return row => {
    // Keys added one by one would make each record a bulky hash table.
    const record: Fields = { ...shape };
    const valid = fields.every(({ name, storage, accepts }) =>
      accepts((record[name] = decode(storage, row[name]))),
    );
    return valid ? record : null;
  };
}

export function toRecords<T extends Table>(
  table: T,
  rows: readonly SqlRow[],
): Rows<Tables[T]> {
  const records = rows
    .map(readerOf(SHAPES[table]))
    .filter((record): record is Tables[T] => record !== null);
  return { records, unreadable: rows.length - records.length };
}
