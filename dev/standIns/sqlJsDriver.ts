import type { Database, SqlJsStatic, Statement as Prepared } from 'sql.js';
import {
  asideName,
  isAside,
  type SqlDriver,
  type SqlRow,
  type Statement,
} from '@/services/database/driver';
import { nameInPath } from '@/services/files';
import type { Disk } from './disk';
import type { Sandbox } from './sandbox';

/** The database's name on the Disk. Files set aside start with it too. */
export const DATABASE_FILE = 'database/fernfold.db';

function rowsOf(database: Database, { sql, params }: Statement): SqlRow[] {
  const [result = { columns: [], values: [] }] = database.exec(sql, params);
  // Copying a finished object is much quicker than growing each row.
  const blank = Object.fromEntries(result.columns.map(name => [name, null]));
  return result.values.map(values => {
    const row: SqlRow = { ...blank };
    result.columns.forEach((column, at) => {
      row[column] = values[at];
    });
    return row;
  });
}

function runAll(database: Database, statements: readonly Statement[]): void {
  const compiled = new Map<string, Prepared>();
  database.run('BEGIN');
  for (const { sql, params } of statements) {
    const prepared = compiled.get(sql) ?? database.prepare(sql);
    compiled.set(sql, prepared);
    prepared.run(params);
  }
  compiled.forEach(prepared => prepared.free());
  database.run('COMMIT');
}

/** SQLite in memory, saved whole to the Disk by each write. */
export function createSqlJsDriver(
  loadSql: () => Promise<SqlJsStatic>,
  disk: Disk,
  sandbox: Sandbox,
): SqlDriver {
  let connection:
    | {
        database: Database;
        /** What the Disk holds, kept for going back to after a failed write. */
        saved: Uint8Array;
        load: (bytes: Uint8Array) => Database;
      }
    | undefined;

  function connected(): NonNullable<typeof connection> {
    if (!connection) {
      throw new Error('The database is not open');
    }
    return connection;
  }

  async function copyAside(): Promise<void> {
    const bytes = await disk.get(DATABASE_FILE);
    if (bytes) {
      await disk.set(asideName(DATABASE_FILE, await disk.names()), bytes);
    }
  }

  return {
    async open(pragmas) {
      const [sql, saved = new Uint8Array()] = await Promise.all([
        loadSql(),
        disk.get(DATABASE_FILE),
      ]);
      const load = (bytes: Uint8Array): Database =>
        new sql.Database(bytes).run(pragmas.join(';'));
      connection = { database: load(saved), saved, load };
    },

    async close() {
      connection?.database.close();
      connection = undefined;
    },

    async query(statement) {
      return rowsOf(connected().database, statement);
    },

    async transact(statements) {
      const open = connected();
      try {
        runAll(open.database, statements);
        const bytes = open.database.export();
        await disk.set(DATABASE_FILE, bytes);
        open.saved = bytes;
      } catch (error) {
        open.database.close();
        open.database = open.load(open.saved);
        throw error;
      }
    },

    async size() {
      return connected().saved.length;
    },

    async setAside() {
      await copyAside();
      await disk.remove(DATABASE_FILE);
    },

    async replace(pragmas, statements) {
      const database = new (await loadSql()).Database();
      try {
        runAll(database.run(pragmas.join(';')), statements);
        await copyAside();
        await disk.set(DATABASE_FILE, database.export());
      } finally {
        database.close();
      }
    },

    async moveAsideTo(folder) {
      for (const name of await disk.names()) {
        if (name.startsWith(DATABASE_FILE) && isAside(name)) {
          await sandbox.write(
            `${folder}/${nameInPath(name)}`,
            (await disk.get(name))!,
          );
          await disk.remove(name);
        }
      }
    },

    async destroy() {
      for (const name of await disk.names()) {
        if (name.startsWith(DATABASE_FILE)) {
          await disk.remove(name);
        }
      }
    },
  };
}
