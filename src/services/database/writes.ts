// Every statement here starts with INSERT, UPDATE or DELETE: for any other,
// Android binds numbers as text and null as "".
import type { Change, Table } from '@/domain/records';
import type { SqlValue, Statement } from './driver';
import { toColumns } from './rows';

export type Columns = Record<string, SqlValue>;

/** SQLite's limit before version 3.32. */
const MOST_PARAMS = 999;

const slots = (count: number): string => `(?${',?'.repeat(count - 1)})`;

function insertRow(
  verb: 'INSERT' | 'INSERT OR IGNORE',
  table: Table,
  columns: Columns,
): Required<Statement> {
  const names = Object.keys(columns);
  return {
    sql: `${verb} INTO ${table} (${names.join(', ')}) VALUES ${slots(names.length)}`,
    params: Object.values(columns),
  };
}

function updateRow(table: Table, id: string, columns: Columns): Statement[] {
  const { id: newId = id, ...others } = columns;
  if (newId !== id) {
    throw new Error(`${table}.id cannot change`);
  }
  const settings = Object.keys(others).map(name => `${name} = ?`);
  if (settings.length === 0) {
    return [];
  }
  const sql = `UPDATE ${table} SET ${settings.join(', ')} WHERE id = ?`;
  return [{ sql, params: [...Object.values(others), id] }];
}

function changeRows(change: Exclude<Change, { type: 'insert' }>): Statement[] {
  const { table } = change;
  switch (change.type) {
    case 'put': {
      // SQLite 3.9 has no upsert, and REPLACE would move the row to the end.
      const columns = toColumns(table, change.record);
      return [
        ...updateRow(table, change.record.id, columns),
        insertRow('INSERT OR IGNORE', table, columns),
      ];
    }
    case 'update': {
      const names = Object.keys(change.fields);
      return updateRow(
        table,
        change.id,
        toColumns(table, change.fields, names),
      );
    }
    case 'remove':
      return [
        { sql: `DELETE FROM ${table} WHERE id = ?`, params: [change.id] },
      ];
    case 'removeUnreadable':
      return [
        { sql: `DELETE FROM ${table} WHERE rowid = ?`, params: [change.place] },
      ];
    case 'clear':
      return [{ sql: `DELETE FROM ${table}` }];
  }
}

/** Rows share a statement, because a phone compiles each one afresh. All must have the same columns. */
export function insertRows(
  table: Table,
  rows: readonly Columns[],
): Statement[] {
  const width = Object.keys(rows[0] ?? {}).length;
  const perStatement = Math.floor(MOST_PARAMS / width);
  const statements: Statement[] = [];
  for (let at = 0; at < rows.length; at += perStatement) {
    const batch = rows.slice(at, at + perStatement);
    const { sql } = insertRow('INSERT', table, batch[0]);
    statements.push({
      sql: sql + `,${slots(width)}`.repeat(batch.length - 1),
      params: batch.flatMap(Object.values),
    });
  }
  return statements;
}

export function statementsFor(changes: readonly Change[]): Statement[] {
  let waiting: Columns[] = [];
  return changes.flatMap((change, at) => {
    if (change.type !== 'insert') {
      return changeRows(change);
    }
    waiting.push(toColumns(change.table, change.record));
    const next = changes[at + 1];
    if (next?.type === 'insert' && next.table === change.table) {
      return [];
    }
    const rows = waiting;
    waiting = [];
    return insertRows(change.table, rows);
  });
}
