import { INDEXED_DB } from '../../../dev/browser/disk';
import { storageKey } from '../../../dev/browser/state';
import { createMemoryDisk } from '../../../dev/standIns/disk';
import { createSandbox } from '../../../dev/standIns/sandbox';
import { NOW } from '../../support/records';
import { withRepository } from '../../support/sqlJs';

async function diskFiles(record, photos) {
  const disk = createMemoryDisk();
  if (record) {
    await withRepository(disk, repository => repository.write(record));
  }
  const sandbox = createSandbox(disk);
  for (const [name, bytes] of Object.entries(photos)) {
    await sandbox.write(sandbox.path('photos', name), bytes);
  }
  return Promise.all(
    (await disk.names()).map(async name => [name, await disk.get(name)]),
  );
}

/** Runs in the page. */
function callStore({ database, store, method, args }) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(database);
    request.onupgradeneeded = () => request.result.createObjectStore(store);
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction(store, 'readwrite');
      transaction.objectStore(store)[method](...args);
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      request.result.close();
    };
  });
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
  const store = (method, ...args) =>
    page.evaluate(callStore, { ...INDEXED_DB, method, args });
  await store('clear');
  for (const [name, bytes] of await diskFiles(record, photos)) {
    await store('put', bytes, name);
  }
  await page.evaluate(() => localStorage.clear());
  await choose(page, choices);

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
