// One walk through every screen, sheet and dialog, in legs that each start afresh.
// A stop is `['Place: state', ...steps]`, where the place is a route or a component.
import { test } from '@playwright/test';
import { openApp } from './openApp';
import { changingHands, dispute } from './tour/contacts';
import { agreements } from './tour/agreements';
import { calls, debts, decisions } from './tour/everyday';
import { evidence } from './tour/evidence';
import { emptyRecord, faults } from './tour/firstAndWorst';
import { importing } from './tour/import';
import { ledger } from './tour/ledger';
import { longPause } from './tour/pause';
import { backups, lock, lostShortcut } from './tour/safety';
import { upgrade } from './tour/upgrade';
import { files, settings } from './tour/upkeep';
import { wrongClock } from './tour/wrongClock';
import { atRest, userOf } from './user';

export const TOUR = {
  'Setup and an empty record': emptyRecord,
  debts,
  calls,
  'a dispute': dispute,
  'changing hands': changingHands,
  evidence,
  decisions,
  'a long pause': longPause,
  'the ledger': ledger,
  agreements,
  'rules and settings': settings,
  'the plan and export': files,
  importing,
  backups,
  'the lock': lock,
  'a lost fingerprint': lostShortcut,
  faults,
  'an upgrade': upgrade,
  'a wrong clock': wrongClock,
};

/** Walks one leg, and calls `look` with each stop's name once the page is at rest there. */
export async function walk(
  leg,
  { page, problems, language, tap, textScale = 1 },
  look,
) {
  const { record, photos, stops } = leg;
  await openApp(page, { record, photos, choices: { textScale } });
  const user = { ...userOf(page, language, tap), problems };
  for (const [name, ...steps] of stops) {
    await test.step(name, async () => {
      for (const step of steps) {
        await step(user);
      }
      await atRest(page);
      await look(name);
    });
  }
}
