// SQLite on a thread of its own, as on a phone.
import { expose } from 'comlink';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { ignoreFailure } from '@/domain/queue';
import type { SqlDriver } from '@/services/database/driver';
import { createChunkedDisk } from '../../standIns/chunkedDisk';
import { createSqlJsDriver, DATABASE_FILE } from '../../standIns/sqlJsDriver';
import { createChunkStore } from './chunkStore';

// A phone need neither load SQLite nor read the whole file, so both happen while the app loads.
const sql = initSqlJs({ locateFile: () => wasmUrl });
const disk = createChunkedDisk(createChunkStore());
const readAhead = disk.get(DATABASE_FILE).catch(ignoreFailure);
const driver = createSqlJsDriver(() => sql, disk);

expose({
  ...driver,
  open: pragmas => readAhead.then(() => driver.open(pragmas)),
} satisfies SqlDriver);
