import { readFileSync } from 'node:fs';
import { DATABASE_FILE } from '../../../../dev/standIns/sqlJsDriver';
import { changeDatabase } from '../disk';
import { see } from './steps';

/** Runs in the page. Time races until long work takes its first pause, and that pause never ends. */
function stallLongWork() {
  const { setTimeout } = window;
  let time = 0;
  performance.now = () => (time += 100);
  window.setTimeout = (callback, delay, ...rest) => {
    const resolvesPromise =
      !callback.name && `${callback}`.includes('[native code]');
    if (delay !== 0 || !resolvesPromise) {
      return setTimeout(callback, delay, ...rest);
    }
    delete performance.now;
    window.setTimeout = setTimeout;
  };
}

async function openVersion1({ page }) {
  await page.addInitScript(stallLongWork);
  await changeDatabase(page, disk =>
    disk.set(
      DATABASE_FILE,
      new Uint8Array(readFileSync('test/released/1/fernfold.db')),
    ),
  );
}

export const upgrade = {
  stops: [['Upgrading: under way', openVersion1, see('progress.upgradeText')]],
};
