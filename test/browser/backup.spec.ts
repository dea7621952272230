import AxeBuilder from '@axe-core/playwright';
import { readFile } from 'node:fs/promises';
import { sampleRecord } from '../../dev/sample/sampleRecord';
import { OTHER_PIN, PIN } from '../../dev/sample/secrets';
import { evidenceWithFiles, insertsOf, NOW } from '../support/records';
import { expect, openApp, test } from './support';

const PHOTO = 'android/app/src/main/res/mipmap-xhdpi/ic_launcher.png';
const letter = { title: 'Scanned letter' };
const record = [
  ...sampleRecord(NOW),
  ...insertsOf(evidenceWithFiles({ id: 'harbor' }, ['letter.png'], letter)),
];

const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();
const codeField = page => page.getByRole('textbox', { name: 'Recovery code' });
const said = (page, text) => page.locator('#app').getByText(text);

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations).toEqual([]);
}

async function typeCodeBack(page) {
  const code = await page.getByRole('dialog').getByRole('list').textContent();
  await codeField(page).fill(code);
  await expectAccessible(page);
  await press(page, 'Continue');
  return code;
}

test('back up, reset and restore brings back the record and its photo', async ({
  page,
}) => {
  const photo = await readFile(PHOTO);
  await openApp(page, { record, photos: { 'letter.png': photo } });
  await press(page, 'Settings', 'tab');
  await press(page, /^Backup/);
  await press(page, 'Create backup');
  const download = page.waitForEvent('download');
  const code = await typeCodeBack(page);
  const file = await (await download).path();

  await press(page, 'Back');
  await press(page, 'Reset data');
  await page.getByRole('textbox', { name: /RESET/ }).fill('RESET');
  await press(page, 'Delete everything');
  await expect(said(page, 'Welcome to Fernfold')).toBeVisible();

  await press(page, 'Restore from backup');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose file');
  await (await chooser).setFiles(file);
  await codeField(page).fill(code.toLowerCase());
  await press(page, 'Check backup');
  await expect(said(page, 'This backup can be restored')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Restore');
  await expect(said(page, 'Backup restored')).toBeVisible();

  await page.reload();
  await press(page, /Harbor Dental/);
  await press(page, /Scanned letter/);
  await press(page, 'View page 1');
  const shown = () =>
    page
      .getByRole('dialog')
      .locator('img')
      .evaluate(async ({ src }) => [
        ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
      ]);
  await expect.poll(shown).toEqual([...photo]);
});

test('the lock loads only when it is wanted, and takes a PIN from the keyboard', async ({
  page,
}) => {
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await openApp(page, { record });
  expect(requests.join()).not.toMatch(/LockScreen|BackupScreen|incoming|sha2/);

  const typePin = async pin => {
    await expect(page.getByLabel('PIN', { exact: true })).toBeFocused();
    await page.keyboard.type(pin);
  };
  await press(page, 'Settings', 'tab');
  await press(page, /^App lock/);
  await press(page, 'App lock', 'switch');
  await typePin(PIN + PIN);
  await typeCodeBack(page);
  await press(page, 'Not now');

  await page.reload();
  await typePin(OTHER_PIN);
  await expect(said(page, 'Wrong PIN')).toBeVisible();
  expect(await page.content()).not.toContain('Harbor Dental');
  await expectAccessible(page);
  await typePin(PIN);
  await expect(said(page, 'Harbor Dental')).toBeVisible();
});
