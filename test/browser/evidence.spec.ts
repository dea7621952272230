import { readFile } from 'node:fs/promises';
import { sampleRecord } from '../../dev/sample/sampleRecord';
import { aDocument, aPng, hasTags } from '../support/documents';
import { evidenceWithFiles, insertsOf, NOW } from '../support/records';
import { expect, openApp, test } from './support';
import { storedFiles } from './support/disk';
import { userOf } from './support/user';

const record = sampleRecord(NOW);

const chosen = (name, bytes = aDocument(name)) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytes),
});

const onStage = page => page.getByRole('dialog').locator('img');

/** Runs in the page. An image's size, and the colours at its top and its foot. */
async function describe(source) {
  const file = source.src
    ? await (await fetch(source.src)).blob()
    : new Blob([source]);
  const image = await createImageBitmap(file);
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const names = { '1,0,0': 'red', '0,0,1': 'blue', '1,1,1': 'white' };
  const colourAt = y => {
    const [red, green, blue] = context.getImageData(5, y, 1, 1).data;
    return names[[red, green, blue].map(level => Math.round(level / 255))];
  };
  return [width, height, colourAt(5), colourAt(height - 5)];
}

async function readEachPage({ page, press }) {
  await press('Debts', 'Northgate Recovery');
  await expect(
    page.getByRole('button', { name: /^E2 March letter/ }).locator('img'),
  ).toHaveCount(2);
  await press('E2 March letter', 'View page 1');
  for (const words of ['Statement for February', 'Late fee: 35.00']) {
    await expect(page.locator('canvas')).toHaveText(words);
    await press('Next page');
  }
  for (const [at, foot] of ['blue', 'white', 'blue'].entries()) {
    if (at > 0) {
      await press('Next page');
    }
    expect(await onStage(page).evaluate(describe)).toEqual([
      60,
      80,
      'red',
      foot,
    ]);
  }
}

async function downloaded(page, action) {
  const download = page.waitForEvent('download');
  await action();
  return (await download).path();
}

test('a PDF and three images are read after a restart, and after a restore', async ({
  page,
}) => {
  const user = userOf(page);
  const { press, give, type, see } = user;
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await openApp(page, { record });
  await press('Debts', 'Northgate Recovery', 'Add evidence');
  const names = ['statement.pdf', 'sideways.jpg', 'clear.png', 'photo.webp'];
  await give(
    'Choose files',
    names.map(name => chosen(name)),
  );
  await user.control('View page 4').waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await press('Save evidence');
  await see('Mar 8 · 4 files');
  expect(requests.join()).not.toMatch(/PdfView|ViewerSheet/);

  await page.reload();
  await readEachPage(user);

  await page.reload();
  await press('Settings', 'Backup', 'Create backup');
  const code = await page.getByRole('dialog').getByRole('list').textContent();
  await type('Recovery code', code);
  const backup = await downloaded(page, () => press('Continue'));

  await openApp(page);
  await press('Restore from backup');
  await give('Choose file', backup);
  await type('Recovery code', code);
  await press('Check backup');
  await see('This backup can be restored');
  await press('Restore');
  await see('Backup restored');
  await readEachPage(user);
  const kept = (await storedFiles(page)).filter(
    name => !name.includes('thumbnails'),
  );
  expect(kept).toHaveLength(4);
});

test('a photo that version 1 kept with its position is shared upright, and without it', async ({
  page,
}) => {
  const { press } = userOf(page);
  await openApp(page, {
    record: [
      ...record,
      ...insertsOf(evidenceWithFiles({ id: 'northgate' }, ['old.jpg'])),
    ],
    photos: { 'old.jpg': aDocument('sideways.jpg') },
  });
  await press('Debts', 'Northgate Recovery', 'Share files');
  const file = page.getByRole('button', { name: 'E1-2027-03-08-page-1.jpg' });
  const bytes = new Uint8Array(
    await readFile(await downloaded(page, () => file.click())),
  );
  expect(hasTags(bytes)).toBe(false);
  expect(await page.evaluate(describe, bytes)).toEqual([60, 80, 'red', 'blue']);
});

test('a long screenshot opens across the whole width, and a swipe leads to a GIF', async ({
  page,
}) => {
  const { press, give, control, see } = userOf(page);
  await openApp(page, { record });
  await press('Debts', 'Northgate Recovery', 'Add evidence');
  await give('Choose files', [
    chosen('chat.png', aPng(1080, 8000)),
    chosen('photo.gif'),
  ]);
  await control('View page 2').waitFor();
  await press('View page 1');
  expect(await onStage(page).evaluate(describe)).toEqual([
    1080,
    8000,
    'white',
    'white',
  ]);
  await expect
    .poll(async () => Math.round((await onStage(page).boundingBox()).width))
    .toBe(page.viewportSize().width);

  await page.mouse.move(300, 500);
  await page.mouse.down();
  await page.mouse.move(100, 500, { steps: 4 });
  await page.mouse.up();
  await see('Page 2 of 2');
  expect(await onStage(page).evaluate(describe)).toEqual([
    60,
    80,
    'red',
    'blue',
  ]);
});
