// What each screen must show before anything is scrolled.
import { sampleRecord } from '../../dev/sample/sampleRecord';
import { REVIEW_FIELDS } from '../../src/domain/records';
import {
  aContact,
  aDebt,
  insertsOf,
  NOW,
  someEvidence,
  someSettings,
  withOpenings,
} from '../support/records';
import { expect, openApp, test } from './support';
import { atRest, userOf } from './support/user';
import { LOCALES, wordsOf } from './support/words';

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

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`The sample record in ${language}`, () => {
    test.use({ locale });
    let user;
    test.beforeEach(async ({ page }) => {
      await openApp(page, { record: sampleRecord(NOW) });
      user = userOf(page, language);
    });

    test('Home', async ({ page }) => {
      const iPaid = page.getByRole('button', {
        name: wordsOf(language).get('schedule.iPaid'),
      });
      await expect(iPaid).toHaveCount(3);
      await user.see('290');
      await expectInFirstView(page, [
        ...[
          'terms.field.confirmedBalance',
          'home.disputed',
          'terms.needsReview',
        ].map(user.text),
        ...(await iPaid.all()),
        ...[
          'Northgate Recovery',
          'actions.addDebt',
          'actions.runQuorum',
          'actions.monthlyPlan',
        ].map(user.control),
      ]);
    });

    test('Debt detail', async ({ page }) => {
      await user.press('Harbor Dental');
      await user.see('detail.list.contacts');
      const [confirmed, toReview] = ['confirmed', 'needsReview'].map(key =>
        page.getByRole('group', {
          name: wordsOf(language).get(`terms.${key}`),
        }),
      );
      await expectInFirstView(page, [
        confirmed,
        toReview,
        user.text('schedule.next.afterAmount'),
        user.text('detail.list.contacts'),
        ...[
          'common.edit',
          'actions.addContact',
          'actions.addEvidence',
          'actions.recordPayment',
          'actions.markSettled',
          'actions.runQuorum',
        ].map(user.control),
      ]);
      const widthOf = async column => (await column.boundingBox()).width;
      expect(await widthOf(toReview)).toBeLessThan(
        (await widthOf(confirmed)) / 2,
      );
    });

    test('a new Debt form, and all of the new debt', async ({ page }) => {
      await user.press('actions.addDebt');
      await expectInFirstView(page, [
        ...['creditor', ...REVIEW_FIELDS].map(name =>
          user.field(`terms.field.${name}`),
        ),
        ...[...REVIEW_FIELDS, 'priority'].map(name =>
          user.control(`terms.field.${name}`),
        ),
        user.control('debtForm.save'),
      ]);
      await user.type('terms.field.creditor', 'Kestrel Water');
      await user.type('terms.field.confirmedBalance', '310');
      await user.press('debtForm.save');
      await user.see('detail.list.payments');
      await expectInFirstView(page, [user.control('actions.exportSummary')]);
    });

    test('Monthly plan', async ({ page }) => {
      await user.press('actions.monthlyPlan');
      await user.see('plan.left');
      await expectInFirstView(page, [
        ...['plan.left', 'plan.part.income', 'plan.part.essentials'].map(
          user.text,
        ),
        ...['common.edit', 'Pine Lettings', 'Harbor Dental'].map(user.control),
      ]);
      await expect(page.locator('#app input')).toHaveCount(0);
    });
  });
}

for (const respondBy of [null, '2027-03-15']) {
  test(`Home with six weekly debts, four of them overdue, and ${respondBy ? 'a' : 'no'} reply due`, async ({
    page,
  }) => {
    const debts = [3, 4, 5, 6, 8, 9].map(day =>
      aDebt({
        dueDate: `2027-03-0${day}`,
        repeat: 'weekly',
        desiredMinPayment: 2000,
        respondBy: day === 9 ? respondBy : null,
      }),
    );
    const user = await start(page, { debts });
    await user.see('Show 3 more');
    await expectInFirstView(page, [
      user.text('schedule.overdue.alone'),
      user.text('actions.addDebt'),
      user.control('actions.runQuorum'),
      user.control('actions.monthlyPlan'),
    ]);
  });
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
