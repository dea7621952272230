import type { EntryTable, Table, Tables } from './tables';

type ChangeTo<T extends Table> =
  | { type: 'insert'; table: T; record: Tables[T] }
  | { type: 'put'; table: T; record: Tables[T] }
  | { type: 'update'; table: T; id: string; fields: Partial<Tables[T]> }
  | { type: 'remove'; table: T; id: string }
  | { type: 'removeUnreadable'; table: T; debtId: string; place: number }
  | { type: 'clear'; table: T };

/** One step of a write. The database and the store apply the same list. */
export type Change = { [T in Table]: ChangeTo<T> }[Table];

/** Fails if the id is taken. */
export const insert = <T extends Table>(table: T, record: Tables[T]): Change =>
  ({ type: 'insert', table, record }) as Change;

/** Inserts or replaces. Not for debts, where replacing would delete the history. */
export const put = <T extends Exclude<Table, 'debts'>>(
  table: T,
  record: Tables[T],
): Change => ({ type: 'put', table, record }) as Change;

/** Does nothing if the row is gone. */
export const update = <T extends Table>(
  table: T,
  id: string,
  fields: Partial<Tables[T]>,
): Change => ({ type: 'update', table, id, fields }) as Change;

/** Removing a debt removes every row that refers to it. */
export const remove = (table: Table, id: string): Change =>
  ({ type: 'remove', table, id }) as Change;

/** `place` comes from `Repository.unreadableRows`, since such a row may have lost its id. */
export const removeUnreadable = (
  table: EntryTable,
  debtId: string,
  place: number,
): Change => ({ type: 'removeUnreadable', table, debtId, place }) as Change;

export const clear = (table: Table): Change =>
  ({ type: 'clear', table }) as Change;

/** The fields of `after` that differ from `before`, so that a form writes only what it changed. */
export function changedFields<T extends object>(
  before: T,
  after: T,
): Partial<T> {
  const fields: Partial<T> = {};
  for (const name in after) {
    if (JSON.stringify(after[name]) !== JSON.stringify(before[name])) {
      fields[name] = after[name];
    }
  }
  return fields;
}

export const differ = <T extends object>(a: T, b: T): boolean =>
  Object.keys(changedFields(a, b)).length > 0;
