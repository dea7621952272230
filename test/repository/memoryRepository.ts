// The Repository written a second time, as plainly as possible, to hold the SQL one against.
import { ENTRY_KINDS } from '@/domain/history/kinds';
import { ENTRY_TABLES, SHAPES, TABLES, USER_TABLES } from '@/domain/records';
import { textBytesIn, textFields } from '@/domain/records/size';
import { searchable } from '@/helper/search';
import type { Repository } from '@/services/repository';

const copy = value => JSON.parse(JSON.stringify(value));

/** Compares whole characters: half an emoji is not in the emoji. */
function contains(text, part) {
  const spelled = value =>
    Array.from(value, letter => `<${letter.codePointAt(0)}>`).join('');
  return spelled(text).includes(spelled(part));
}

function checked(table, source, names = Object.keys(SHAPES[table])) {
  const fields = {};
  for (const name of names) {
    const field = SHAPES[table][name];
    if (!field?.accepts(source[name]) || !field.accepts(copy(source[name]))) {
      throw new Error(`${table}.${name} cannot hold that value`);
    }
    fields[name] = copy(source[name]);
  }
  return fields;
}

function store(tables, table, record) {
  if (record.debtId && !tables.debts.has(record.debtId)) {
    throw new Error(`${table}.debtId names no debt`);
  }
  tables[table].set(record.id, record);
}

function apply(tables, { type, table, id, record, fields }) {
  const rows = tables[table];
  if (type === 'insert' && rows.has(record.id)) {
    throw new Error(`${table}.id is taken`);
  }
  if (type === 'insert' || type === 'put') {
    store(tables, table, checked(table, record));
  } else if (type === 'update') {
    const changed = checked(table, fields, Object.keys(fields));
    if ((changed.id ?? id) !== id) {
      throw new Error(`${table}.id cannot change`);
    }
    if (rows.has(id)) {
      store(tables, table, { ...rows.get(id), ...changed });
    }
  } else {
    if (type === 'remove') {
      rows.delete(id);
    } else {
      rows.clear();
    }
    if (table === 'debts') {
      removeOrphans(tables);
    }
  }
}

function removeOrphans(tables) {
  for (const rows of Object.values(tables)) {
    for (const { id, debtId } of rows.values()) {
      if (debtId && !tables.debts.has(debtId)) {
        rows.delete(id);
      }
    }
  }
}

export function createMemoryRepository(): Repository {
  let tables = null;
  let isOpen = false;

  const copyOf = source =>
    Object.fromEntries(TABLES.map(table => [table, new Map(source[table])]));

  function opened() {
    if (!isOpen) {
      throw new Error('The database is not open');
    }
    return tables;
  }

  const rowsOf = (table, filter = {}) =>
    [...opened()[table].values()].filter(row =>
      Object.entries(filter).every(([name, value]) => row[name] === value),
    );

  async function forget() {
    tables = null;
    isOpen = false;
  }

  return {
    async open() {
      tables ??= copyOf({});
      isOpen = true;
    },
    async read(table, filter) {
      return { records: copy(rowsOf(table, filter)), unreadable: 0 };
    },
    unreadableRows: async () => [],
    async write(changes) {
      const next = copyOf(opened());
      changes.forEach(change => apply(next, change));
      tables = next;
    },
    async paidSince(day) {
      const total = rowsOf('payments')
        .filter(({ paidOn }) => paidOn >= day)
        .reduce((sum, { amount }) => sum + amount, 0);
      return { total, unreadable: 0 };
    },
    async searchHistory(folded) {
      const found = ENTRY_TABLES.flatMap(table =>
        rowsOf(table).filter(row =>
          ENTRY_KINDS[table].searched.some(name =>
            contains(searchable(row[name]), folded),
          ),
        ),
      );
      return [...new Set(found.map(({ debtId }) => debtId))];
    },
    fileNames: async () => rowsOf('attachments').map(({ name }) => name),
    isSound: async () => true,

    async measure() {
      const rows = USER_TABLES.flatMap(table =>
        rowsOf(table).map(row => textBytesIn(row, textFields(table))),
      );
      return {
        entries: rows.length,
        textBytes: rows.reduce((a, b) => a + b, 0),
      };
    },

    setAside: forget,
    async moveAsideTo() {},
    destroy: forget,
  };
}
