// Every statement here starts with INSERT, UPDATE or DELETE: for any other,
// Android binds numbers as text and null as "".
import type { Change, Table } from '@/domain/records';
import { mapping, type Work } from '@/helper/progress';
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

/**
 * Gathers statements. Inserts into one table that follow one another share a statement, because a
 * phone compiles each one afresh. Their rows must all have the same columns.
 */
export class Statements {
  readonly all: Statement[] = [];
  private open?: { table: Table; insert: Required<Statement> };

  insert(table: Table, columns: Columns): void {
    const values = Object.values(columns);
    const shared = this.open?.table === table && this.open.insert;
    if (shared && shared.params.length + values.length <= MOST_PARAMS) {
      shared.sql += `,${slots(values.length)}`;
      shared.params.push(...values);
    } else {
      this.open = { table, insert: insertRow('INSERT', table, columns) };
      this.all.push(this.open.insert);
    }
  }

  add(change: Change): void {
    if (change.type === 'insert') {
      this.insert(change.table, toColumns(change.table, change.record));
    } else {
      this.open = undefined;
      this.all.push(...changeRows(change));
    }
  }
}

export function* statementsFor(changes: readonly Change[]): Work<Statement[]> {
  const statements = new Statements();
  yield* mapping(changes, change => statements.add(change));
  return statements.all;
}
