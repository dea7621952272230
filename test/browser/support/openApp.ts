import { CHUNK_STORE } from '../../../dev/browser/database/chunkStore';
import { FILE_STORE } from '../../../dev/browser/disk';
import { storageKey } from '../../../dev/browser/state';
import { chunksOf } from '../../../dev/standIns/chunkedDisk';
import { createMemoryDisk } from '../../../dev/standIns/disk';
import { createSandbox } from '../../../dev/standIns/sandbox';
import { DATABASE_FILE } from '../../../dev/standIns/sqlJsDriver';
import { NOW } from '../../support/records';
import { withRepository } from '../../support/sqlJs';

const written = new WeakMap();

async function databaseChunks(record) {
  if (!written.has(record)) {
    const disk = createMemoryDisk();
    await withRepository(disk, repository => repository.write(record));
    written.set(record, await disk.get(DATABASE_FILE));
  }
  return chunksOf(written.get(record));
}

/** Runs in the page. */
function fillStore({ database, store, entries = [], clear, asBlobs }) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(database);
    request.onupgradeneeded = () => request.result.createObjectStore(store);
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction(store, 'readwrite');
      const stored = transaction.objectStore(store);
      if (clear) {
        stored.clear();
      }
      for (const [key, bytes] of entries) {
        stored.put(asBlobs ? new Blob([bytes]) : bytes, key);
      }
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      request.result.close();
    };
  });
}

async function replaceStored(page, record, photos) {
  const fill = options => page.evaluate(fillStore, options);
  const chunks = record ? await databaseChunks(record) : [];
  const entries = chunks.map((chunk, at) => [[DATABASE_FILE, at], chunk]);
  await fill({ ...CHUNK_STORE, clear: true, entries });
  await fill({ ...FILE_STORE, clear: true });
  const sandbox = createSandbox({
    // Playwright passes a plain Uint8Array to the page, but not a Buffer.
    set: (name, bytes) =>
      fill({
        ...FILE_STORE,
        asBlobs: true,
        entries: [[name, new Uint8Array(bytes)]],
      }),
  });
  for (const [name, bytes] of Object.entries(photos)) {
    await sandbox.write(sandbox.path('photos', name), bytes);
  }
}

/**
 * Replaces all that the preview has stored and opens it. The page's context needs a `baseURL`.
 *
 *   record    a Change[]; without one the app opens on Setup
 *   photos    { 'name.jpg': bytes }
 *   now       where the clock starts. It runs on, because animations end by it
 *   choices   the panel's, such as { textScale: 2, camera: false }
 */
export async function openApp(
  page,
  { record, photos = {}, now = NOW, choices = {} } = {},
) {
  await page.goto('/blank.html');
  await replaceStored(page, record, photos);
  await page.evaluate(() => localStorage.clear());
  await choose(page, choices);
  await reopenAt(page, now);
}

/** Starts the preview on what it has stored, with the clock at `now`. */
export async function reopenAt(page, now) {
  // Playwright's own clock also replaces timers and `performance`, which would skew a benchmark.
  await page.addInitScript(offset => {
    Date.now = () => new Date().getTime() + offset;
  }, now - Date.now());
  await page.goto('/');
  await page.locator('#app').getByRole('heading').first().waitFor();
}

/** Sets the panel's controls at any window size. `textScale` takes a reload; the rest apply at once. */
export async function choose(page, choices) {
  for (const [name, value] of Object.entries(choices)) {
    await page.evaluate(
      item => localStorage.setItem(...item),
      [storageKey(name), JSON.stringify(value)],
    );
  }
}
