// What each screen must show before anything is scrolled.
import {
  aContact,
  aDebt,
  insertsOf,
  someEvidence,
  someSettings,
  withOpenings,
} from '../support/records';
import { expect, openApp, test } from './support';
import { atRest, userOf } from './support/user';
import { LOCALES } from './support/words';

test.use({ viewport: { width: 390, height: 844 } });

async function start(page, tables, language) {
  const settings = [someSettings()];
  const record = insertsOf(withOpenings({ settings, ...tables }));
  await openApp(page, { record });
  return userOf(page, language);
}

/** Each must be whole on the screen, with every list at its top. A footer hides what scrolls under it. */
async function expectInFirstView(page, locators) {
  await page.evaluate(() =>
    document.querySelectorAll('#app *').forEach(view => (view.scrollTop = 0)),
  );
  await atRest(page);
  for (const locator of locators) {
    await expect(locator).toBeInViewport({ ratio: 0.99, timeout: 2000 });
  }
}

test.describe('Payment quorum', () => {
  async function propose(user, funds = '1000') {
    await user.press('actions.runQuorum');
    await user.type('quorum.proposedAmount', '100');
    await user.type('quorum.availableFunds', funds);
    await user.press('terms.source.general');
  }

  const always = user => [
    user.field('quorum.proposedAmount'),
    user.field('quorum.availableFunds'),
    ...[
      'terms.source.housing',
      'quorum.agreedInWriting',
      'quorum.pause.action',
      'quorum.save',
    ].map(user.control),
    ...[0, 1, 2, 3, 4].map(row =>
      user.page.locator('#app').getByRole('group').nth(row),
    ),
  ];

  const pressured = aDebt({
    dueDate: '2027-03-10',
    disputedAmount: 12000,
    priority: true,
  });

  for (const [language, locale] of Object.entries(LOCALES)) {
    test.describe(language, () => {
      test.use({ locale });

      test('a pressured priority debt', async ({ page }) => {
        const user = await start(
          page,
          {
            debts: [pressured],
            contacts: [aContact(pressured, { tone: 'hostile', pressure: 5 })],
            evidence: [someEvidence(pressured)],
          },
          language,
        );
        await propose(user);
        await expectInFirstView(page, [
          ...always(user),
          ...[
            'terms.outcome.pause',
            'quorum.summary.fail',
            'quorum.summary.rule',
            'quorum.stakes.priority',
          ].map(user.text),
        ]);
      });

      test('a debt of which little is known', async ({ page }) => {
        const debts = [aDebt({ reviewFlags: ['confirmedBalance'] })];
        const user = await start(page, { debts }, language);
        await propose(user, '');
        await expectInFirstView(page, [
          ...always(user),
          ...['terms.outcome.missing', 'quorum.summary.unknown'].map(user.text),
          user.control('quorum.supply.balanceFlagged'),
          user.text('actions.addEvidence'),
        ]);
      });
    });
  }

  test('a saved decision is confirmed on the smallest phone', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const user = await start(page, { debts: [pressured] });
    await propose(user);
    await user.press('quorum.save');
    await user.see('quorum.saved');
    await expectInFirstView(page, [
      user.text('terms.outcome.missing'),
      user.text('quorum.saved'),
      user.control('actions.recordPayment'),
    ]);
  });
});
