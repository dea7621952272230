import AxeBuilder from '@axe-core/playwright';
import { sampleRecord } from '../../dev/sample/sampleRecord';
import { NOW } from '../support/records';
import { expect, openApp, test } from './support';

const record = sampleRecord(NOW);
const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
const field = (page, label) =>
  page.getByRole('textbox', { name: label, exact: true });
const panelOf = page =>
  page.getByRole('complementary', { name: 'Preview panel' });
const debtRow = (page, text) => page.getByRole('button', { name: text });

test.describe('in a phone-sized window', () => {
  test('is only the app, opens on Setup and keeps a debt across a reload', async ({
    page,
  }) => {
    const requests = [];
    page.on('request', request => requests.push(request.url()));
    await page.goto('/');
    await field(page, 'Minimum balance').fill('300');
    await button(page, 'Get started').click();
    await button(page, 'Add debt').click();
    await field(page, 'Creditor').fill('Kestrel Water');
    await field(page, 'Due date').fill('2099-03-25');
    await button(page, 'Save debt').click();
    await expect(page.locator('#app').getByText('Debt saved')).toBeVisible();

    await page.reload();
    await expect(debtRow(page, /Kestrel Water.*Mar 25, 2099/)).toBeVisible();
    expect(await page.locator('#app').boundingBox()).toMatchObject(
      page.viewportSize(),
    );
    expect(requests.filter(url => /Panel|Sample|zip\.js/.test(url))).toEqual(
      [],
    );
  });

  test('makes a second tab wait until the first is closed', async ({
    page,
    context,
  }) => {
    await openApp(page, { record });
    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText('open in another tab')).toBeVisible();

    await page.close();
    await expect(debtRow(second, 'Harbor Dental')).toBeVisible();
  });

  test('takes a date from the keyboard, and Escape as the back button', async ({
    page,
  }) => {
    await openApp(page);
    await field(page, 'Start date').pressSequentially('02142026');
    await expect(page.getByText('Feb 14, 2026')).toBeVisible();

    await page.getByRole('button', { name: 'Currency' }).click();
    await field(page, 'Search').or(page.getByRole('searchbox')).press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(field(page, 'Start date')).toHaveValue('2026-02-14');
  });

  test('lets the browser keep hashed assets, but not the page', async ({
    page,
  }) => {
    const wasm = page.waitForResponse('**/*.wasm');
    const html = await page.goto('/');

    expect((await wasm).headers()['cache-control']).toContain('immutable');
    expect(html.headers()['cache-control']).toBe('no-cache');
  });
});

test.describe('in another country', () => {
  test.use({ locale: 'en-NZ', timezoneId: 'Pacific/Auckland' });

  test("starts on the browser's currency and day", async ({ page }) => {
    await openApp(page);

    await expect(page.getByText(/^NZD/)).toBeVisible();
    await expect(field(page, 'Start date')).toHaveValue('2027-03-09');
  });
});

test.describe('the panel in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('loads sample data, and asks before replacing debts', async ({
    page,
  }) => {
    await openApp(page);
    await button(page, 'Load sample data').click();
    await expect(debtRow(page, 'Alder Energy')).toBeVisible();
    expect((await page.locator('#app').boundingBox()).width).toBe(390);

    await button(page, 'Load sample data').click();
    await expect(
      page.getByRole('dialog', { name: 'Replace the record?' }),
    ).toBeVisible();
  });

  test('lists reminders, and a tap leaves Home for the debt', async ({
    page,
  }) => {
    await openApp(page, { record });
    const reminders = panelOf(page).getByRole('listitem');
    await expect(reminders).toContainText([
      /Mar 10, 2027, 9:00/,
      /Mar 17/,
      /Mar 23/,
    ]);
    await expect(reminders).toHaveCount(50);
    const { violations } = await new AxeBuilder({ page })
      .include('aside')
      .analyze();
    expect(violations).toEqual([]);

    await reminders.first().click();
    await expect(button(page, 'Back')).toBeVisible();
  });

  test('fails one save, and no draft before it', async ({ page }) => {
    await openApp(page, { record });
    const failNext = page.getByLabel('Fail the next write');
    await failNext.check();
    await page.clock.install({ time: NOW });
    await button(page, 'Add debt').click();
    await field(page, 'Creditor').fill('Kestrel Water');
    await page.clock.runFor(5000);
    await button(page, 'Save debt').click();
    await expect(
      page.locator('#app').getByText('could not be saved'),
    ).toBeVisible();
    await expect(failNext).not.toBeChecked();

    await button(page, 'Save debt').click();
    await expect(page.locator('#app').getByText('Debt saved')).toBeVisible();
  });

  test('scales text, and keeps its choices across a reload', async ({
    page,
  }) => {
    await openApp(page, { record });
    const name = page.getByText('Harbor Dental').first();
    const size = () =>
      name.evaluate(text => parseFloat(getComputedStyle(text).fontSize));
    const usual = await size();
    await page.getByLabel('Allow the camera').uncheck();
    await page.getByLabel('Text size').fill('200');
    await expect.poll(size).toBe(usual * 2);

    await page.reload();
    await expect(page.getByLabel('Allow the camera')).not.toBeChecked();
    await expect.poll(size).toBe(usual * 2);
  });
});
