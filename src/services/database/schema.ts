// Today's tables follow from the records' shapes. Keep to SQLite 3.9, which Android 7 has.
import { SHAPES, TABLES, type Table } from '@/domain/records';
import { foldedColumn, SEARCHED } from './rows';

// The shapes check every write. Columns allow NULL so that a damaged row can be carried over as it is.
function columnsOf(table: Table): string[] {
  const fields = Object.entries(SHAPES[table]).map(([name, { storage }]) => {
    if (name === 'id') {
      return 'id TEXT PRIMARY KEY';
    }
    if (name === 'debtId') {
      return 'debtId TEXT REFERENCES debts (id) ON DELETE CASCADE';
    }
    return `${name} ${['text', 'json'].includes(storage) ? 'TEXT' : 'INTEGER'}`;
  });
  const twins = (SEARCHED[table] ?? []).map(
    name => `${foldedColumn(name)} TEXT`,
  );
  return [...fields, ...twins];
}

export function schemaStatements(): string[] {
  return [
    ...TABLES.map(
      table => `CREATE TABLE ${table} (${columnsOf(table).join(', ')})`,
    ),
    ...TABLES.filter(table => 'debtId' in SHAPES[table]).map(
      table => `CREATE INDEX ${table}OfDebt ON ${table} (debtId)`,
    ),
    'CREATE INDEX paymentsOfDay ON payments (paidOn, amount)',
  ];
}
