// Every statement here starts with INSERT, UPDATE or DELETE: for any other,
// Android binds numbers as text and null as "".
import type { Change, Table } from '@/domain/records';
import type { SqlValue, Statement } from './driver';
import { toColumns } from './rows';

type Columns = Record<string, SqlValue>;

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
    case 'clear':
      return [{ sql: `DELETE FROM ${table}` }];
  }
}

/** Neighbouring inserts share a statement, because a phone compiles each one afresh. */
export function statementsFor(changes: readonly Change[]): Statement[] {
  const statements: Statement[] = [];
  let growing: { table: Table; statement: Required<Statement> } | undefined;
  for (const change of changes) {
    if (change.type !== 'insert') {
      growing = undefined;
      statements.push(...changeRows(change));
      continue;
    }
    const { table } = change;
    const columns = toColumns(table, change.record);
    const values = Object.values(columns);
    if (
      growing?.table === table &&
      growing.statement.params.length + values.length <= MOST_PARAMS
    ) {
      growing.statement.sql += `,${slots(values.length)}`;
      growing.statement.params.push(...values);
    } else {
      growing = { table, statement: insertRow('INSERT', table, columns) };
      statements.push(growing.statement);
    }
  }
  return statements;
}
