// Kept small, so that the database's thread starts while the app's code is still loading.
import { wrap } from 'comlink';
import type { DatabaseThread } from './browser/database/worker';

const LOCK = 'fernfold';

const database = wrap<DatabaseThread>(
  new Worker(new URL('./browser/database/worker.ts', import.meta.url), {
    type: 'module',
  }),
);
const elsewhere = document.querySelector<HTMLTemplateElement>('#elsewhere')!;
const root = document.getElementById('root')!;

/** Never resolves, so that the lock is held until the page closes. */
async function run(): Promise<never> {
  database.readAhead();
  const { showPreview } = await import('./showPreview');
  showPreview(root, database);
  return new Promise(() => {});
}

function waitForOtherTab() {
  root.append(elsewhere.content);
  return navigator.locks.request(LOCK, run);
}

// Each tab has the database in memory, so two would overwrite each other's saves.
navigator.locks.request(LOCK, { ifAvailable: true }, lock =>
  lock ? run() : waitForOtherTab(),
);

// A phone has its fonts from the start. Left until first use, they lay the screen out twice.
document.fonts.forEach(font => font.load());
