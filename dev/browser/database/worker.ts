// SQLite on a thread of its own, as on a phone.
import { expose } from 'comlink';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '@/services/database/driver';
import { createChunkedDisk } from '../../standIns/chunkedDisk';
import { createSqlJsDriver, DATABASE_FILE } from '../../standIns/sqlJsDriver';
import { createSandbox } from '../../standIns/sandbox';
import { createBrowserDisk } from '../disk';
import { createChunkStore } from './chunkStore';

/** The browser compiles each part of SQLite on first use. */
function warmedUp(sqlite: SqlJsStatic): SqlJsStatic {
  const scratch = new sqlite.Database();
  scratch.exec(
    "CREATE TABLE t (id TEXT PRIMARY KEY); INSERT INTO t VALUES ('a'); SELECT * FROM t ORDER BY rowid",
  );
  scratch.close();
  return sqlite;
}

// A phone need neither load SQLite nor read the whole file, so both happen while the app loads.
const sql = initSqlJs({ locateFile: () => wasmUrl }).then(warmedUp);
const disk = createChunkedDisk(createChunkStore());
const driver = createSqlJsDriver(
  () => sql,
  disk,
  createSandbox(createBrowserDisk()),
);
let reading: Promise<unknown> = Promise.resolve();

export interface DatabaseThread extends SqlDriver {
  /** To be called only once no other tab can change the file. */
  readAhead(): void;
}

expose({
  ...driver,
  readAhead() {
    // `open` reads again, and reports any failure.
    reading = disk.get(DATABASE_FILE).catch(() => {});
  },
  open: pragmas => reading.then(() => driver.open(pragmas)),
} satisfies DatabaseThread);
