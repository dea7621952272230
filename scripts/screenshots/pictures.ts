// Remakes the pictures in docs/images from the sample record: npm run screenshots
import { test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { sampleRecord } from '../../dev/sample/sampleRecord';
import { openApp } from '../../test/browser/support';
import { PHONE } from '../../test/browser/support/chromium';
import {
  openDebt,
  press,
  see,
  type,
} from '../../test/browser/support/tour/steps';
import { atRest, userOf } from '../../test/browser/support/user';
import { LOCALES } from '../../test/browser/support/words';
import { NOW } from '../../test/support/records';

const PIXELS_PER_POINT = 1.5;

const home = [see('home.nextDueDates')];
const debts = [press('tabs.Debts'), see('Orbit Card')];
const detail = [press('Harbor Dental'), see('detail.list.contacts')];
const call = [
  press('actions.onACall'),
  see('home.whoIsCalling'),
  press('Alder Energy'),
  see('call.last.user'),
];
const quorum = [
  press('Harbor Dental', 'actions.runQuorum'),
  type('quorum.proposedAmount', '50'),
  type('quorum.availableFunds', '320'),
  press('terms.source.general'),
  see('terms.outcome.pause'),
];
const form = [
  press('actions.addDebt'),
  type('terms.field.creditor', 'Alder Energy'),
  type('terms.field.confirmedBalance', '1240.50'),
  type('terms.field.disputedAmount', '500'),
  press('terms.field.disputedAmount', 'terms.field.priority'),
];
const agreement = [
  openDebt('Orbit Card'),
  press('agreement.add', 'agreement.standing.inWriting'),
  type('agreement.field.amount', '50'),
  type('agreement.field.firstDate', '2027-04-10'),
  type('agreement.field.count', '20'),
  see('agreement.plan.leaves'),
];
const timeline = [
  openDebt('Orbit Card'),
  press('timeline.title'),
  see('Late fee'),
];

const PICTURES = {
  screens: [
    { steps: home },
    { steps: detail },
    { steps: [...call, type('contact.amountMentioned', '1450')] },
    { steps: quorum },
  ],
  'for-everyone': [
    { steps: home, colorScheme: 'dark' },
    { steps: call, textScale: 2 },
    { steps: debts, language: 'es' },
    { steps: detail, language: 'pt', colorScheme: 'dark' },
  ],
  'guide-debt': [{ steps: form }],
  'guide-call': [{ steps: call }],
  'guide-quorum': [{ steps: quorum }],
  'guide-agreement': [{ steps: agreement }],
  'guide-timeline': [{ steps: timeline }],
};

async function shoot(
  browser,
  { steps, language = 'en', textScale = 1, colorScheme = 'light' },
) {
  const page = await browser.newPage({
    colorScheme,
    locale: LOCALES[language],
    reducedMotion: 'reduce',
    deviceScaleFactor: PIXELS_PER_POINT,
  });
  await openApp(page, { record: sampleRecord(NOW), choices: { textScale } });
  const user = userOf(page, language);
  for (const step of steps) {
    await step(user);
  }
  await atRest(page);
  const png = await page.screenshot();
  await page.close();
  return new Uint8Array(png);
}

/** Runs in a page. The ground stays clear, to suit a light or a dark README. */
async function sideBySide({ shots, width, height, scale }) {
  const step = width + 24;
  const canvas = new OffscreenCanvas(
    (step * (shots.length - 1) + width + 2) * scale,
    (height + 2) * scale,
  );
  const pen = canvas.getContext('2d');
  for (const [index, shot] of shots.entries()) {
    pen.setTransform(1, 0, 0, 1, index * step * scale + 1, 1);
    pen.fillStyle = pen.createPattern(
      await createImageBitmap(new Blob([shot])),
      'no-repeat',
    );
    pen.strokeStyle = '#8692a6';
    pen.beginPath();
    pen.roundRect(0, 0, width * scale, height * scale, 24 * scale);
    pen.fill();
    pen.stroke();
  }
  const webp = await canvas.convertToBlob({
    type: 'image/webp',
    quality: 0.8,
  });
  return new Uint8Array(await webp.arrayBuffer());
}

for (const [name, screens] of Object.entries(PICTURES)) {
  const file = `docs/images/${name}.webp`;
  test(file, async ({ browser, page }) => {
    const shots = [];
    for (const screen of screens) {
      shots.push(await shoot(browser, screen));
    }
    const sizes = { ...PHONE.viewport, scale: PIXELS_PER_POINT };
    await writeFile(file, await page.evaluate(sideBySide, { shots, ...sizes }));
  });
}
