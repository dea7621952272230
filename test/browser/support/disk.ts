// Reads and damages what the preview has stored, behind the app's back.
import { CHUNK_STORE } from '../../../dev/browser/database/chunkStore';
import { FILE_STORE } from '../../../dev/browser/disk';
import { chunksOf } from '../../../dev/standIns/chunkedDisk';
import { createMemoryDisk } from '../../../dev/standIns/disk';
import { DATABASE_FILE } from '../../../dev/standIns/sqlJsDriver';

/** Runs in the page. */
async function callStore({ database, store, method, args }) {
  const ended = (work, event) =>
    new Promise((resolve, reject) => {
      work.addEventListener(event, () => resolve(work.result));
      work.addEventListener('error', () => reject(work.error));
    });
  const connection = await ended(indexedDB.open(database), 'success');
  const transaction = connection.transaction(store, 'readwrite');
  const request = transaction.objectStore(store)[method](...args);
  await ended(transaction, 'complete');
  connection.close();
  return request.result;
}

const call = (page, store, method, ...args) =>
  page.evaluate(callStore, { ...store, method, args });

export const storedFiles = page => call(page, FILE_STORE, 'getAllKeys');

/** A disk in memory with a copy of the database. */
export async function copyDatabase(page) {
  const disk = createMemoryDisk();
  const chunks = await call(page, CHUNK_STORE, 'getAll');
  await disk.set(DATABASE_FILE, new Uint8Array(Buffer.concat(chunks)));
  return disk;
}

/** Closes the app, lets `change` work on such a copy, and starts the app on the result. */
export async function changeDatabase(page, change) {
  await page.goto('/blank.html');
  const disk = await copyDatabase(page);
  await change(disk);
  await call(page, CHUNK_STORE, 'clear');
  for (const [at, chunk] of chunksOf(await disk.get(DATABASE_FILE)).entries()) {
    await call(page, CHUNK_STORE, 'put', chunk, [DATABASE_FILE, at]);
  }
  await page.goto('/');
}
