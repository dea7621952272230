// A year of instalments, with the app opened once a month. What to expect is worked out here from the calendar.
import { storageKey } from '../../dev/browser/state';
import {
  aDebt,
  insertsOf,
  someSettings,
  withOpenings,
} from '../support/records';
import { expect, openApp, test } from './support';
import { reopenAt } from './support/openApp';
import { tapOnce, userOf } from './support/user';

test.use({ contextOptions: { reducedMotion: 'reduce' }, timezoneId: 'UTC' });

const [HOUR, DAY] = [3_600_000, 86_400_000];
const dayOf = (month, day) => Date.UTC(2027, 2 + month, day);
const datesOf = (length, dateAt) =>
  Array.from({ length }, (_, at) => ({ number: at + 1, ...dateAt(at) }));

const record = insertsOf(
  withOpenings({
    settings: [someSettings()],
    debts: [
      aDebt({
        creditor: 'Pine',
        confirmedBalance: 400000,
        desiredMinPayment: 2000,
        dueDate: '2027-03-05',
        repeat: 'weekly',
      }),
      aDebt({ creditor: 'Orbit', confirmedBalance: 100000 }),
      aDebt({ creditor: 'Northgate', confirmedBalance: 320000 }),
    ],
  }),
);

test('a year of weekly arrears, an agreement with a missed and a double payment, and a settlement', async ({
  page,
}) => {
  test.setTimeout(360_000);
  const { press, type, text, control } = userOf(page);
  const unpaid = {
    Pine: datesOf(200, at => ({ on: dayOf(0, 5 + 7 * at), cents: 2000 })),
    Orbit: datesOf(12, at => ({ on: dayOf(at, 10), cents: 4000 })),
    Northgate: datesOf(3, at => ({
      on: dayOf(at, 15),
      cents: at < 2 ? 42667 : 42666,
    })),
  };
  let today = dayOf(0, 1);

  const inWords = on =>
    new Date(on).toLocaleDateString('en-US', {
      month: 'short',
      day: 'numeric',
      timeZone: 'UTC',
    });
  const rowOf = (creditor, dates, when) => {
    const amount = (
      dates.reduce((sum, { cents }) => sum + cents, 0) / 100
    ).toFixed(2);
    return page.getByRole('button', {
      name: new RegExp(`^\\$${amount} ${creditor} ${when}`),
    });
  };
  const reminders = () =>
    page.evaluate(
      key =>
        JSON.parse(localStorage.getItem(key) ?? '[]')
          .map(({ fireAt }) => fireAt)
          .filter(at => at > Date.now())
          .sort(),
      storageKey('notices'),
    );

  async function agree(creditor, terms, ...ticks) {
    await press('Debts', creditor, 'Add agreement', 'Agreed in writing');
    for (const [label, value] of Object.entries(terms)) {
      await type(label, value);
    }
    await press(...ticks, 'Save agreement');
  }

  async function unfold() {
    while (await control('home.attention.more').isVisible()) {
      await press('home.attention.more');
    }
  }

  async function expectNextDatesAndReminders() {
    for (const [creditor, dates] of Object.entries(unpaid)) {
      const next = dates.find(({ on }) => on >= today);
      if (next) {
        const when =
          ['Today', 'Tomorrow'][(next.on - today) / DAY] ?? inWords(next.on);
        const place = creditor === 'Orbit' ? `.* ${next.number} of 12` : '';
        await expect(rowOf(creditor, [next], when + place)).toBeVisible();
      }
    }
    // A date inside the lead time had its reminder while the app was closed.
    const expected = Object.values(unpaid)
      .flat()
      .map(({ on }) => on - 2 * DAY + 9 * HOUR)
      .filter(at => at > today + 12 * HOUR)
      .sort()
      .slice(0, 50);
    await expect.poll(reminders).toEqual(expected);
  }

  await openApp(page, { record, now: today + 12 * HOUR });
  await agree('Orbit', {
    'Each payment': '40',
    'First payment': '2027-03-10',
    'Number of payments': '12',
  });
  await press('Switch on: Reminders', 'Back');
  await agree(
    'Northgate',
    { 'Each payment': '426.67', 'First payment': '2027-03-15', Total: '1280' },
    'Paying this total settles the debt',
  );
  await press('Back', 'Home');
  await expectNextDatesAndReminders();

  for (let month = 0; month < 12; month++) {
    today = dayOf(month, 20);
    await test.step(inWords(today), async () => {
      await reopenAt(page, today + 12 * HOUR);
      await expectNextDatesAndReminders();
      for (const [creditor, dates] of Object.entries(unpaid)) {
        const overdue = dates.filter(({ on }) => on < today);
        if (overdue.length === 0) {
          continue;
        }
        const row = rowOf(
          creditor,
          overdue,
          `Overdue since ${inWords(overdue[0].on)}`,
        );
        await unfold();
        await expect(row).toBeVisible();
        // June's is missed, so July's is double.
        if (creditor !== 'Orbit' || month !== 3) {
          await tapOnce(
            row.locator('../..').getByRole('button', { name: /^I paid/ }),
          );
          await press('Save payment');
          await expect(control('Save payment')).toBeHidden();
          await unfold();
          await expect(row).toBeHidden();
          await expect(control('Add receipt as evidence')).toBeVisible();
          dates.splice(0, overdue.length);
        }
      }
      if (month === 2) {
        await press('Mark settled');
      }
      await expect(control('Mark settled')).toBeHidden();
      await expectNextDatesAndReminders();
    });
  }

  await expect(control('Add a due date')).toBeVisible();
  await press('Debts');
  await expect(text('Settled on May 20, 2027, $1,280.00 paid')).toBeVisible();
  await expect(control('Orbit')).toContainText('$520.00');
  await expect(control('Pine')).toContainText('$2,980.00');
});
