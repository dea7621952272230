import { readFile } from 'node:fs/promises';
import { sampleRecord } from '../../dev/sample/sampleRecord';
import { NOW } from '../support/records';
import { withRepository } from '../support/sqlJs';
import { expect, openApp, test } from './support';
import { copyDatabase, storedFiles } from './support/disk';
import { PHOTO } from './support/tour/record';
import { userOf } from './support/user';

const record = sampleRecord(NOW);

/** How much is really stored, counted behind the app's back. */
async function stored(page) {
  const disk = await copyDatabase(page);
  const names = await storedFiles(page);
  const counts = {
    photos: names.filter(name => /photos\/[^/]+$/.test(name)).length,
  };
  await withRepository(disk, async repository => {
    for (const table of ['debts', 'contacts', 'evidence', 'decisions']) {
      counts[table] = (await repository.read(table)).records.length;
    }
  });
  return counts;
}

test('from Setup to an exported decision, across a reload, then deleted whole', async ({
  page,
}) => {
  await openApp(page);
  const { press, type, give, see, control, text, closeShareSheet } =
    userOf(page);
  await type('Minimum balance', '300');
  await press('Get started', 'Add debt');
  await type('Creditor', 'Kestrel Water');
  await type('Confirmed balance', '500');
  await type('Due date', '2027-04-01');
  await press('Save debt', 'Add contact', 'Calm', '1', 'Save contact');
  await press('Add evidence');
  await type('Title', 'March bill');
  await give('Add photo', PHOTO);
  await control('View page 1').waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await press('Save evidence', 'Run quorum');
  await type('Proposed payment', '100');
  await type('Available funds', '1000');
  await press('General', 'Save decision');
  await see('quorum.saved');
  expect(await stored(page)).toEqual({
    debts: 1,
    contacts: 1,
    evidence: 1,
    decisions: 1,
    photos: 1,
  });

  await page.reload();
  await text('Kestrel Water').click();
  await expect(control('Call · Calm')).toBeVisible();
  await expect(control('Payment can be considered')).toContainText('$100.00');
  await press('E1 March bill', 'View page 1');
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );

  await press('Close', 'Back', 'Export summary');
  const download = page.waitForEvent('download');
  await press('Share');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /Kestrel Water.*\$500\.00.*Payment can be considered/s,
  );
  await closeShareSheet();

  await press('Back', 'Edit', 'Delete debt');
  await see('debtForm.delete.title');
  await press('Delete');
  await expect(text('No debts yet')).toBeVisible();
  await expect
    .poll(() => stored(page))
    .toEqual({ debts: 0, contacts: 0, evidence: 0, decisions: 0, photos: 0 });
});

/** Counts the taps that reach the page from now on. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, { capture: true });
  });
  return () => page.evaluate(() => window.taps);
}

test('from Home, the script takes two taps and logging the call six', async ({
  page,
}) => {
  await openApp(page, { record });
  const { press, see, control, text } = userOf(page);
  const taps = await countTaps(page);

  await press('On a call');
  await see('home.whoIsCalling');
  await press('Alder Energy');
  await expect(text('call.script.noAgreement')).toBeInViewport();
  expect(await taps()).toBe(2);

  await press('Log this call', 'Hostile', '5', 'Save contact');
  await expect(control('Call · Hostile')).toContainText('Pressure 5');
  expect(await taps()).toBe(6);
});

test.describe('after a decision', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { record });
    const { press, type, see } = userOf(page);
    await press('Run quorum');
    await page.getByRole('dialog').getByText('Harbor Dental').click();
    await type('Proposed payment', '25');
    await type('Available funds', '1000');
    await press('General', 'Save decision');
    await see('quorum.saved');
  });

  test('recording the payment takes two taps, and leads to the debt', async ({
    page,
  }) => {
    const { press, text } = userOf(page);
    const taps = await countTaps(page);
    await press('Record payment', 'Save payment');
    await expect(text('$61.00 remaining')).toBeVisible();
    await expect(text('Add receipt')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await taps()).toBe(2);
  });
});

test('the PDF report reaches the printer, whole', async ({ page, context }) => {
  await openApp(page, { record });
  await page.evaluate(() => {
    document.addEventListener(
      'load',
      ({ target: { contentWindow: frame } }) => {
        if (frame) {
          frame.print = () =>
            (window.printed = frame.document.documentElement.outerHTML);
        }
      },
      { capture: true },
    );
  });
  await userOf(page).press('Settings', 'Export summary', 'PDF', 'Share');
  await expect(page.getByRole('dialog')).toContainText('.pdf');
  const html = await (
    await page.waitForFunction(() => window.printed)
  ).jsonValue();

  const report = await context.newPage();
  await report.setContent(html);
  await expect(report.locator('body')).toContainText(
    /admit nothing.*\$4,626\.50.*Alder Energy.*I asked for it in writing/s,
  );
  const pdf = (await report.pdf({ preferCSSPageSize: true })).toString(
    'latin1',
  );
  // US Letter, in points, as the phone's region asks.
  expect(pdf.match(/\/MediaBox \[0 0 612 792\]/g).length).toBeGreaterThan(1);
});
