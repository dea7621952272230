import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import SQLite, {
  type SQLError,
  type SQLiteDatabase,
  type Transaction,
} from 'react-native-sqlite-storage';
import {
  asideName,
  isAside,
  type SqlDriver,
  type SqlRow,
  type Statement,
} from '../database/driver';
import { writeAnew } from './sandbox';

const FILE = 'fernfold.db';

/** A file that is to replace it, while it is written and once it is whole. */
const UNFINISHED = `${FILE}.unfinished`;
const FINISHED = `${FILE}.finished`;

/**
 * The database goes first: SQLite ignores a journal with no database, but a
 * database without its journal may be half written.
 */
const SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** Never create it: the library keeps it out of iCloud only if it makes the folder itself. */
function databaseFolder(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase`
    : DocumentDirectoryPath.replace(/files$/, 'databases');
}

const pathOf = (name: string): string => `${databaseFolder()}/${name}`;

/** The database first, then its journals and the files set aside. */
async function fileNames(): Promise<string[]> {
  const folder = databaseFolder();
  const names = (await exists(folder)) ? await readdir(folder) : [];
  return names.filter(name => name.startsWith(FILE)).sort();
}

async function removeAll(start: string): Promise<void> {
  for (const name of await fileNames()) {
    if (name.startsWith(start)) {
      await unlink(pathOf(name));
    }
  }
}

async function setAside(): Promise<void> {
  const names = await fileNames();
  const aside = asideName(FILE, names);
  for (const suffix of SUFFIXES) {
    if (names.includes(FILE + suffix)) {
      await moveFile(pathOf(FILE + suffix), pathOf(aside + suffix));
    }
  }
}

/** The app may have stopped between these two moves, so whatever needs the file comes here first. */
async function finishReplacing(): Promise<void> {
  if (await exists(pathOf(FINISHED))) {
    await setAside();
    await moveFile(pathOf(FINISHED), pathOf(FILE));
  }
}

/** The library's own promises report a failed open as a success. */
function answerOf<T = void>(
  call: (done: (value: T) => void, failed: (error?: SQLError) => void) => void,
): Promise<T> {
  return new Promise((resolve, reject) =>
    // Its errors are plain objects, and a failed close passes none.
    call(resolve, error =>
      reject(new Error(error?.message ?? 'SQLite failed')),
    ),
  );
}

/** About how many characters cross to native code at once. Android copies each batch into its small Java heap. */
const BATCH_LENGTH = 1_000_000;

/** Sends one batch, and the next from its last answer: the library commits once a callback adds nothing. */
function sendInBatches(
  writing: Transaction,
  statements: readonly Statement[],
  from = 0,
): void {
  let length = 0;
  for (let at = from; at < statements.length && length < BATCH_LENGTH; at++) {
    const { sql, params = [] } = statements[at];
    length += params.reduce<number>(
      (sum, value) => sum + String(value).length,
      sql.length,
    );
    const sendNext = (): void => sendInBatches(writing, statements, at + 1);
    writing.executeSql(
      sql,
      params,
      length < BATCH_LENGTH ? undefined : sendNext,
    );
  }
}

export function createSqliteDriver(): SqlDriver {
  let database: SQLiteDatabase | undefined;

  function connected(): SQLiteDatabase {
    if (!database) {
      throw new Error('The database is not open');
    }
    return database;
  }

  // `readTransaction` sends no BEGIN, so pragmas take effect in it. Unlike
  // `executeSql`, it answers when the library's own "SELECT 1" fails.
  async function query({ sql, params }: Statement): Promise<SqlRow[]> {
    let rows: SqlRow[] = [];
    await answerOf<unknown>((done, failed) =>
      connected().readTransaction(
        reading =>
          reading.executeSql(sql, params, (_, result) => {
            rows = result.rows.raw();
          }),
        failed,
        done,
      ),
    );
    return rows;
  }

  async function connect(
    name: string,
    pragmas: readonly string[],
  ): Promise<void> {
    database = await answerOf<SQLiteDatabase>((done, failed) =>
      SQLite.openDatabase({ name, location: 'default' }, done, failed),
    );
    for (const sql of pragmas) {
      await query({ sql });
    }
  }

  async function close(): Promise<void> {
    const closing = database;
    database = undefined;
    if (closing) {
      await answerOf((done, failed) => closing.close(done, failed));
    }
  }

  const transact: SqlDriver['transact'] = async statements => {
    await answerOf<unknown>((done, failed) =>
      connected().transaction(
        writing => sendInBatches(writing, statements),
        failed,
        done,
      ),
    );
  };

  return {
    open: pragmas => finishReplacing().then(() => connect(FILE, pragmas)),
    close,
    query,
    transact,

    async size() {
      return (await stat(pathOf(FILE))).size;
    },

    setAside: () => finishReplacing().then(setAside),

    async replace(pragmas, statements) {
      await removeAll(UNFINISHED);
      try {
        await connect(UNFINISHED, pragmas)
          .then(() => transact(statements))
          .finally(close);
        await moveFile(pathOf(UNFINISHED), pathOf(FINISHED));
      } finally {
        await removeAll(UNFINISHED);
      }
      await finishReplacing();
    },

    async moveAsideTo(folder) {
      for (const name of (await fileNames()).filter(isAside)) {
        const path = `${folder}/${name}`;
        await writeAnew(path, () => moveFile(pathOf(name), path));
      }
    },

    destroy: () => removeAll(FILE),
  };
}
