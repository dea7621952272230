import { sampleRecord } from '../../dev/sample/sampleRecord';
import { NOW } from '../support/records';
import { choose, expect, openApp, test } from './support';
import { atRest, userOf } from './support/user';

async function openSample(page, choices) {
  await openApp(page, { record: sampleRecord(NOW), choices });
  return userOf(page);
}

/** Runs in the page. A field draws its ring on the box around it. */
function hasRing(control) {
  return [control, control.parentElement].some(view => {
    const { outlineStyle, outlineWidth, boxShadow } = getComputedStyle(view);
    return (
      (outlineStyle !== 'none' && outlineWidth !== '0px') ||
      /0px 0px 0px [1-9]px/.test(boxShadow)
    );
  });
}

/** Presses Tab until `target` has the focus, which has to show on each control on the way. */
async function tabTo(page, target) {
  await target.waitFor();
  const focused = page.locator('#app :focus');
  for (let presses = 0; presses < 60; presses++) {
    await page.keyboard.press('Tab');
    // After the last control, the focus passes through the browser.
    if ((await focused.count()) > 0) {
      await expect(focused).toBeInViewport();
      await expect.poll(() => focused.evaluate(hasRing)).toBe(true);
    }
    if ((await target.and(focused).count()) > 0) {
      break;
    }
  }
  await expect(target).toBeFocused();
}

test('the keyboard alone goes from Setup to a decision, with the focus in sight', async ({
  page,
}) => {
  await openApp(page);
  const { control, field, text } = userOf(page);
  async function press(name, key = 'Enter') {
    await tabTo(page, control(name));
    await page.keyboard.press(key);
  }
  async function type(name, keys) {
    await tabTo(page, field(name));
    await page.keyboard.type(keys);
  }

  await type('Minimum balance', '300');
  await press('Get started');
  await press('Add debt');
  await type('Creditor', 'Kestrel Water');
  await type('Confirmed balance', '500');
  await type('Due date', '04012027');
  await press('Save debt');
  await press('Add contact');
  await press('Calm', 'Space');
  await press('1', 'Space');
  await press('Save contact');
  await press('Run quorum');
  await type('Proposed payment', '50');
  await press('General', 'Space');
  await press('Date agreed in writing', 'Space');
  await expect(control('Date agreed in writing')).toBeChecked();
  await press('Save decision');
  await expect(text('quorum.saved')).toBeVisible();

  await press('Back');
  await expect(text('Contact log')).toBeVisible();
  await press('Back');
  await press('Debts');
  await type('Search', 'kestrel');
  await press('Kestrel Water');
  await expect(control('Data is missing')).toBeVisible();
});

test.describe('the focus', () => {
  test('goes into a sheet and its dialog, stays there, and comes back', async ({
    page,
  }) => {
    const { press, control } = await openSample(page);
    const heading = name => page.getByRole('heading', { name });
    await press('Alder Energy', 'Add contact');
    await expect(heading('Add contact')).toBeFocused();
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('#app :focus:not([role=dialog] *)')).toHaveCount(
      0,
    );

    await press('Calm', 'Close');
    await expect(
      page.getByRole('alertdialog').getByRole('heading'),
    ).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(control('Close')).toBeFocused();
    await press('Close', 'Discard');
    await expect(control('Add contact')).toBeFocused();
  });

  test('goes to the first invalid field, typed or chosen', async ({ page }) => {
    const { press, type, field } = await openSample(page);
    await press('Add debt');
    await type('Original amount', 'lots');
    await press('Save debt');
    await expect(field('Creditor')).toBeFocused();
    await expect(field('Creditor')).toBeInViewport({ ratio: 1 });

    await type('Creditor', 'Kestrel Water');
    await press('Save debt');
    await expect(field('Original amount')).toBeFocused();

    await type('Original amount', '');
    await press('Save debt', 'Add contact', 'Save contact');
    await expect(
      page.locator(':focus').getByRole('radiogroup'),
    ).toHaveAccessibleName('Tone');
  });
});

test('errors and each new outcome reach the live region', async ({ page }) => {
  const { press, type } = await openSample(page);
  await page.locator('#announcements[aria-live]').evaluate(region => {
    new MutationObserver(changes => {
      for (const line of changes.flatMap(change => [...change.addedNodes])) {
        window.lastSaid = line.textContent;
      }
    }).observe(region, { childList: true });
  });
  const said = () =>
    expect.poll(() => page.evaluate(() => window.lastSaid ?? ''));

  await press('Harbor Dental', 'Run quorum');
  await type('Proposed payment', '');
  await press('Save decision');
  await said().toContain('Enter an amount above 0');
  await type('Proposed payment', '50');
  await press('General');
  await said().toContain('Data is missing');
  await type('Available funds', '1000');
  await said().toContain('Payment can be considered');
  await press('Housing');
  await said().toContain('Pausing is advisable');
  await choose(page, { failNextWrite: true });
  await press('Save decision');
  await said().toContain('could not be saved');
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a sheet ${moves ? 'rises into place' : 'keeps still under reduced motion'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const { press, see } = await openSample(page);
    await page.evaluate(() => {
      window.transforms = new Set();
      new MutationObserver(() => {
        for (const sheet of document.querySelectorAll('[role=dialog]')) {
          window.transforms.add(sheet.style.transform);
        }
      }).observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
    });
    await press('On a call');
    await see('home.whoIsCalling');
    await atRest(page);

    expect(await page.evaluate(() => window.transforms.size > 1)).toBe(moves);
  });
}

test.describe('with the keyboard up', () => {
  const FORMS = [
    {
      place: 'screen',
      opener: 'Edit',
      label: 'Original amount',
      save: 'Save debt',
      saved: 'debtForm.saved',
    },
    {
      place: 'sheet',
      opener: 'Add contact',
      choices: ['Calm', '1'],
      label: 'Amount mentioned',
      save: 'Save contact',
      saved: 'contact.saved',
    },
  ];
  const PHONES = [
    { width: 390, height: 844, keyboard: 336, textScale: 1 },
    { width: 320, height: 568, keyboard: 260, textScale: 2 },
  ];

  for (const { place, opener, choices = [], label, save, saved } of FORMS) {
    for (const { width, height, keyboard, textScale } of PHONES) {
      test(`a ${place} shows its field and saves, ${width} wide at ${textScale * 100}%`, async ({
        page,
      }) => {
        await page.setViewportSize({ width, height });
        const { press, field, control, text } = await openSample(page, {
          textScale,
        });
        await press('Alder Energy', opener, ...choices);
        await field(label).fill('1500');
        await page.setViewportSize({ width, height: height - keyboard });
        await atRest(page);

        await expect(field(label)).toBeFocused();
        await expect(field(label)).toBeInViewport({ ratio: 1 });
        // With large text Save follows the form, so as to leave the field room.
        if (textScale > 1) {
          await control(save).scrollIntoViewIfNeeded();
        }
        await expect(control(save)).toBeInViewport({ ratio: 1 });
        await control(save).tap();
        await expect(text(saved)).toBeInViewport();
      });
    }
  }
});

test('a toast keeps above the outcome in a tall footer', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { press, type, text } = await openSample(page);
  await press('Alder Energy', 'Run quorum');
  await type('Proposed payment', '50');
  await press('General', 'Pause');

  await expect(async () => {
    const toast = await text('quorum.pause.done').boundingBox();
    const outcome = await text('Data is missing').boundingBox();
    expect(toast.y + toast.height).toBeLessThan(outcome.y);
  }).toPass();
});

test('the amount on a call, and all five checks, show without scrolling', async ({
  page,
}) => {
  const { press, type, field } = await openSample(page);
  await press('On a call');
  await page.getByRole('dialog').getByText('Alder Energy').click();
  await expect(field('Amount mentioned')).toBeInViewport({ ratio: 1 });

  await press('Back', 'Harbor Dental', 'Run quorum');
  await type('Proposed payment', '50');
  await type('Available funds', '1000');
  await press('Housing');
  for (const name of ['Basic expenses: Pass', 'Evidence: Pass']) {
    await expect(page.getByRole('group', { name })).toBeInViewport({
      ratio: 1,
    });
  }
});
