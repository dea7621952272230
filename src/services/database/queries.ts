// Every parameter here is text: Android binds nothing else in a SELECT.
import { FIRST_DAY, type Day } from '@/domain/time/days';
import { LIMITS } from '@/domain/records/limits';
import type { Table } from '@/domain/records';
import { textFields } from '@/domain/records/size';
import type { RowFilter } from '../repository';
import type { Statement } from './driver';
import { fieldNames, foldedColumn, SEARCHED } from './rows';
import { toStoredText } from './storedText';

function select(columns: string, table: Table, filter?: RowFilter): Statement {
  const sql = `SELECT ${columns} FROM ${table}`;
  if (!filter) {
    return { sql };
  }
  const [column, value] =
    'id' in filter ? ['id', filter.id] : ['debtId', filter.debtId];
  return { sql: `${sql} WHERE ${column} = ?`, params: [value] };
}

export function selectRows(
  table: Table,
  filter?: RowFilter,
  also: string[] = [],
): Statement {
  const rows = select(
    [...fieldNames(table), ...also].join(', '),
    table,
    filter,
  );
  return { ...rows, sql: `${rows.sql} ORDER BY rowid` };
}

export const ROWS_AT_ONCE = 1_000;

/** The rows that follow the one at `place`. */
export function selectRowsAfter(
  place: number,
  table: Table,
  filter?: RowFilter,
): Statement {
  const columns = [...fieldNames(table), 'rowid AS rowPlace'].join(', ');
  const { sql, params } = select(columns, table, filter);
  return {
    sql: `${sql} ${filter ? 'AND' : 'WHERE'} rowid > ${place} ORDER BY rowid LIMIT ${ROWS_AT_ONCE}`,
    params,
  };
}

/** An index answers this, so it works while the table's own pages are damaged. */
export function selectPlaces(table: Table, filter?: RowFilter): Statement {
  const places = select('rowid AS place', table, filter);
  return filter ? places : { sql: `${places.sql} ORDER BY id` };
}

export function selectRowAt(table: Table, place: number): Statement {
  const { sql } = select(fieldNames(table).join(', '), table);
  return { sql: `${sql} WHERE rowid = ?`, params: [String(place)] };
}

/**
 * Reads two ends of an index: from `day` on, and before the first year, where
 * damaged dates sort too. `total` adds in floating point, so unlike `sum` it
 * cannot overflow; it is exact as far as JavaScript's numbers are.
 */
export function selectPaidSince(day: Day): Statement {
  const dated = "paidOn IS date(paidOn, '+0 days')";
  const valid = `typeof(amount) = 'integer' AND amount BETWEEN 0 AND ${LIMITS.amount}`;
  return {
    sql: `SELECT total(counted) AS total, count(*) - count(counted) AS unreadable FROM (
      SELECT CASE WHEN ${dated} AND ${valid} THEN amount END AS counted
        FROM payments WHERE paidOn >= ?
      UNION ALL
      SELECT NULL FROM payments WHERE paidOn < min(?, ?) AND NOT ${dated}
    )`,
    params: [day, day, FIRST_DAY],
  };
}

/** `instr` has no wildcards, so `%` and `_` are text. */
export function selectDebtsMentioning(folded: string): Statement {
  const selects = Object.entries(SEARCHED).map(([table, names]) => {
    const tests = names.map(name => `instr(${foldedColumn(name)}, ?1)`);
    return `SELECT debtId FROM ${table} WHERE ${tests.join(' OR ')}`;
  });
  return { sql: selects.join(' UNION '), params: [toStoredText(folded)] };
}

export function selectSize(table: Table): Statement {
  const bytes = textFields(table).map(
    name => `total(length(CAST(${name} AS BLOB)))`,
  );
  return {
    sql: `SELECT count(*) AS entries, ${bytes.join(' + ')} AS textBytes FROM ${table}`,
  };
}
