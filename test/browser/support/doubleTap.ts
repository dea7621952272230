import { expect } from '@playwright/test';
import { atRest, tapOnce } from './user';

/** Runs in the page. While a tap is under way no longer timer ends, however busy the machine is. */
export function watchTaps() {
  const GAP_MS = 400;
  const { setTimeout: start, clearTimeout: stop } = window;
  const stopped = new Set();
  window.clearTimeout = id => {
    stopped.add(id);
    stop(id);
  };
  window.setTimeout = (run, ms, ...rest) => {
    const afterTap = async () => {
      await window.tapEnded?.promise;
      return stopped.has(id) || run(...rest);
    };
    const id = start(ms > GAP_MS ? afterTap : run, ms, ...rest);
    return id;
  };
  document.addEventListener(
    'click',
    ({ target }) => {
      const control = target.closest('[aria-label], [role]') ?? target;
      window.lastTapped = target.closest('#app')
        ? (target.dataset.testid ?? control.ariaLabel ?? control.textContent)
        : 'the system';
    },
    { capture: true },
  );
}

/** What a second tap may land on. The zoom and pan buttons are meant to repeat. */
const HARMLESS =
  /^(tap-shield|the system|Zoom (in|out)|Look \w+|(Next|Previous) page)$/;

/** Taps, lets the app react, and taps again a little to the side, as a finger does. */
export async function tapTwice(control) {
  const page = control.page();
  await control.waitFor();
  await page.evaluate(() =>
    document.addEventListener(
      'pointerdown',
      ({ x, y }) => {
        window.tappedAt = { x, y };
        window.tapEnded = Promise.withResolvers();
      },
      { capture: true, once: true },
    ),
  );
  await tapOnce(control);
  await atRest(page);
  const { x, y } = await page.evaluate(() => window.tappedAt);
  await page.touchscreen.tap(x + 3, y - 3);
  await atRest(page);
  const landedOn = await page.evaluate(() => {
    window.tapEnded.resolve();
    return window.lastTapped;
  });
  expect(landedOn, `The second tap on ${control}`).toMatch(HARMLESS);
}
