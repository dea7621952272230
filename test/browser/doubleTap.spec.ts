import { draftId } from '@/domain/forms/drafts';
import { put } from '@/domain/records';
import { expect, openApp, test } from './support';
import { tapTwice, watchTaps } from './support/doubleTap';
import { TOUR, walk } from './support/tour';
import { FULL } from './support/tour/record';
import { atRest, userOf } from './support/user';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => page.addInitScript(watchTaps));

test.describe('a double tap acts once', () => {
  for (const [name, leg] of Object.entries(TOUR)) {
    test(name, ({ page, problems }) =>
      walk(leg, { page, problems, tap: tapTwice }, () => {}),
    );
  }

  test('on a row that it removes, where the app does not fill the window', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 1200, height: 1000 });
    await openApp(page, FULL);
    const { press, control } = userOf(page, 'en', tapTwice);
    await press('actions.monthlyPlan', 'common.edit');
    await control('plan.remove').waitFor();
    const costs = page.getByRole('button', { name: /^Remove / });
    const before = await costs.count();
    await press('plan.remove');
    await expect(costs).toHaveCount(before - 1);
  });

  test('on "Add evidence" while a draft waits, whose question stays', async ({
    page,
  }) => {
    const draft = put('drafts', {
      id: draftId({ form: 'evidence', debtId: 'alder' }),
      debtId: 'alder',
      fields: { title: 'Final notice' },
    });
    await openApp(page, { ...FULL, record: [...FULL.record, draft] });
    const { press, text } = userOf(page, 'en', tapTwice);
    await press('tabs.Debts', 'Alder Energy', 'actions.addEvidence');
    await expect(text('fields.draftOffer.title')).toBeVisible();
  });

  test('on "Save decision" at 200% text, where Pause moves under it', async ({
    page,
  }) => {
    await openApp(page, { ...FULL, choices: { textScale: 2 } });
    const { press, type, text, control } = userOf(page, 'en', tapTwice);
    await press('actions.runQuorum', 'Harbor Dental', 'terms.source.general');
    await type('quorum.proposedAmount', '50');
    await press('quorum.save');
    await expect(text('quorum.saved')).toBeVisible();
    await expect(control('detail.resume')).toHaveCount(0);

    await press('actions.recordPayment');
    await expect(control('ledger.payments.save')).toBeVisible();
  });
});

test('the PIN pad takes the same key again at once', async ({ page }) => {
  await openApp(page, FULL);
  const { press, control, text } = userOf(page);
  await press('tabs.Settings', 'actions.appLock');
  await text('lock.about.title').waitFor();
  await press('actions.appLock', '4');
  await atRest(page);
  await page.evaluate(() => (window.tapEnded = Promise.withResolvers()));
  await control('4').click({ clickCount: 5 });
  await expect(text('lock.choose')).toHaveCount(0);
});
