// Carries rows out of an earlier version's tables and into today's, readable or not.
import { SHAPES, type Shape, type Storage, type Table } from '@/domain/records';
import { withCleanText } from '@/domain/records/cleanRow';
import type { LooseRow } from '@/domain/upgrade/step';
import { FLAG_COLUMNS_1, JSON_COLUMNS_1 } from '@/domain/upgrade/version1';
import { compare } from '@/helper/order';
import type { SqlRow, SqlValue } from './driver';
import { decode, encode, foldedColumn, foldedText, SEARCHED } from './rows';
import { ifDamaged, type Query } from './salvage';
import type { Columns } from './writes';

async function columnsOf(query: Query, table: string): Promise<string[]> {
  const columns = await query({ sql: `PRAGMA table_info(${table})` });
  return columns.map(({ name }) => String(name));
}

/** A row on a damaged page is lost, but the indexes still give its id and its debt. */
async function readAroundDamage(
  query: Query,
  table: string,
): Promise<SqlRow[]> {
  const orNull = (sql: string) => query({ sql }).catch(ifDamaged(() => null));
  const columns = await columnsOf(query, table);
  const indexed = ['id', 'debtId'].filter(key => columns.includes(key));
  const lists = [];
  for (const key of indexed) {
    lists.push(
      await orNull(
        `SELECT rowid AS place, ${key} FROM ${table} ORDER BY ${key}`,
      ),
    );
  }
  if (lists.every(list => list === null)) {
    // The number is unknown, but something is missing.
    return [{ id: 'lost' }];
  }

  const known = new Map<number, SqlRow>();
  for (const { place, ...keys } of lists.flatMap(list => list ?? [])) {
    known.set(Number(place), { ...known.get(Number(place)), ...keys });
  }
  const rows = [];
  for (const place of [...known.keys()].sort(compare)) {
    const found = await orNull(`SELECT * FROM ${table} WHERE rowid = ${place}`);
    rows.push(found?.[0] ?? { id: `lost-${place}`, ...known.get(place) });
  }
  return rows;
}

function storageOf(column: string): Storage {
  if (FLAG_COLUMNS_1.includes(column)) {
    return 'boolean';
  }
  return JSON_COLUMNS_1.includes(column) ? 'json' : 'text';
}

/** Every row of an old table, with its values as a backup would hold them. */
export async function readOldRows(
  query: Query,
  table: string,
): Promise<LooseRow[]> {
  // The folded twins are made afresh, and reading them would double the text in memory.
  const columns = (await columnsOf(query, table)).filter(
    name => !name.endsWith(foldedColumn('')),
  );
  const rows = await query({
    sql: `SELECT ${columns} FROM ${table} ORDER BY rowid`,
  }).catch(ifDamaged(() => readAroundDamage(query, table)));
  for (const row of rows) {
    for (const name in row) {
      row[name] = decode(storageOf(name), row[name]) ?? row[name];
    }
  }
  // A page that was written in another's place repeats its rows, which the new table would refuse.
  const seen = new Set<string>();
  return rows.filter(({ id }) => !seen.has(String(id)) && seen.add(String(id)));
}

/** Unlike `toColumns`, this keeps a value that its field does not accept. */
export function toColumnsUnchecked(table: Table, old: LooseRow): Columns {
  const row = withCleanText(table, old);
  const shape: Shape<LooseRow> = SHAPES[table];
  const columns: Columns = {};
  for (const name in shape) {
    const value = row[name] ?? null;
    const { accepts, storage } = shape[name];
    const encoded =
      accepts(value) || (storage === 'json' && typeof value !== 'string');
    columns[name] = encoded ? encode(storage, value) : (value as SqlValue);
  }
  for (const name of SEARCHED[table] ?? []) {
    columns[foldedColumn(name)] = foldedText(String(row[name] ?? ''));
  }
  return columns;
}
