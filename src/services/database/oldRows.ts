// Carries rows out of an earlier version's tables and into today's, readable or not.
import { SHAPES, type Shape, type Storage, type Table } from '@/domain/records';
import { withCleanText } from '@/domain/records/cleanRow';
import type { LooseRow } from '@/domain/upgrade/step';
import { FLAG_COLUMNS_1, JSON_COLUMNS_1 } from '@/domain/upgrade/version1';
import { compare } from '@/helper/order';
import type { SqlDriver, SqlRow, SqlValue } from './driver';
import { decode, encode, foldedColumn, foldedText, SEARCHED } from './rows';
import { ifDamaged } from './salvage';
import type { Columns } from './writes';

async function columnsOf(
  query: SqlDriver['query'],
  table: string,
): Promise<string[]> {
  const columns = await query({ sql: `PRAGMA table_info(${table})` });
  return columns.map(({ name }) => String(name));
}

/** A row on a damaged page is lost, but the indexes still give its id and its debt. */
async function readAroundDamage(
  { query }: SqlDriver,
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
  driver: SqlDriver,
  table: string,
): Promise<LooseRow[]> {
  // The folded twins are made afresh, and reading them would double the text in memory.
  const columns = (await columnsOf(driver.query, table)).filter(
    name => !name.endsWith(foldedColumn('')),
  );
  const rows = await driver
    .query({ sql: `SELECT ${columns} FROM ${table} ORDER BY rowid` })
    .catch(ifDamaged(() => readAroundDamage(driver, table)));
  for (const row of rows) {
    for (const name in row) {
      row[name] = decode(storageOf(name), row[name]) ?? row[name];
    }
  }
  return rows;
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

/** Changing one of these would touch an index, which may be the damaged part. */
const INDEXED = ['id', 'debtId', 'paidOn', 'amount'];

/** Overwrites each row that can be reached. Deleting would merge pages, and so meet the damage. */
async function blankRows(
  { query, transact }: SqlDriver,
  table: string,
): Promise<void> {
  const blanks = (await columnsOf(query, table))
    .filter(name => !INDEXED.includes(name))
    .map(name => `${name} = 0`);
  const blank = (first: number, last: number): Promise<void> =>
    transact([
      {
        sql: `UPDATE ${table} SET ${blanks} WHERE rowid BETWEEN ${first} AND ${last}`,
      },
    ]).catch(
      ifDamaged(async () => {
        if (first < last) {
          const middle = Math.floor((first + last) / 2);
          await blank(first, middle);
          await blank(middle + 1, last);
        }
      }),
    );
  // Either the table or its index can say which rows there are.
  const list = (order: string) =>
    query({ sql: `SELECT rowid AS place FROM ${table} ORDER BY ${order}` });
  const places = await list('id').catch(ifDamaged(() => list('rowid')));
  await blank(
    1,
    places.reduce((last, { place }) => Math.max(last, Number(place)), 1),
  );
}

/** A damaged table cannot be dropped, but it must not keep a copy of text that the user later deletes. */
export function discardTable(driver: SqlDriver, table: string): Promise<void> {
  return driver
    .transact([{ sql: `DROP TABLE ${table}` }])
    .catch(ifDamaged(() => blankRows(driver, table)));
}
