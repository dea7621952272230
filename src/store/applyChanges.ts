import type { Change, Rows, Table, Tables } from '@/domain/records';

type AnyRecord = Tables[Table];

function applyToTable(
  rows: Rows<AnyRecord>,
  changes: readonly Change[],
): Rows<AnyRecord> {
  const byId = new Map(rows.records.map(record => [record.id, record]));
  let { unreadable } = rows;
  for (const change of changes) {
    if (change.type === 'clear') {
      byId.clear();
      unreadable = 0;
    } else if (change.type === 'remove') {
      byId.delete(change.id);
    } else if (change.type === 'removeUnreadable') {
      unreadable -= 1;
    } else if (change.type !== 'update') {
      byId.set(change.record.id, change.record);
    } else if (byId.has(change.id)) {
      const updated = { ...byId.get(change.id), ...change.fields };
      byId.set(change.id, updated as AnyRecord);
    }
  }
  return { records: [...byId.values()], unreadable };
}

/** Repeats a write on tables held in memory. Untouched tables keep their identity. */
export function applyChanges<
  Held extends Partial<Record<Table, Rows<AnyRecord>>>,
>(held: Held, changes: readonly Change[]): Held {
  let next = held;
  for (const [table, rows] of Object.entries(held)) {
    const own = changes.filter(change => change.table === table);
    if (own.length > 0) {
      next = { ...next, [table]: applyToTable(rows, own) };
    }
  }
  return next;
}

export function touches(
  changes: readonly Change[],
  ...tables: Table[]
): boolean {
  return changes.some(({ table }) => tables.includes(table));
}

/** Whether the changes delete this debt, and with it every row that refers to it. */
export function deletesDebt(
  changes: readonly Change[],
  debtId: string | null,
): boolean {
  return changes.some(
    change =>
      change.table === 'debts' &&
      debtId !== null &&
      (change.type === 'clear' ||
        (change.type === 'remove' && change.id === debtId)),
  );
}
