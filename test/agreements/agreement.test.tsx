import { screen } from '@testing-library/react-native';
import { USER_TABLES } from '@/domain/records';
import { contentsOf } from '@/domain/safety/backup/contents';
import { readTables } from '@/store/job';
import {
  launchWith,
  leave,
  pickDate,
  press,
  pressTwice,
  restart,
  shown,
  type,
} from '../support/app';
import {
  aDebt,
  anAgreement,
  aPayment,
  NOW,
  someSettings,
  TODAY,
} from '../support/records';
import { exported, PLAN_LINES } from '../support/summary';

const debt = aDebt();
const see = text => expect(screen.getAllByText(text)[0]).toBeVisible();
const button = name => screen.queryByRole('button', { name });

/** 20 weekly in 12, from 26 February, with the first paid. So 5 March is overdue, and 12 March is next. */
const running = (terms = {}) => ({
  agreements: [
    anAgreement(debt, { firstDate: '2027-02-26', count: 12, ...terms }),
  ],
  payments: [
    aPayment(debt, {
      amount: 2000,
      paidOn: '2027-02-26',
      createdAt: NOW - 864e6,
    }),
  ],
});

async function openDetail(records) {
  const phone = await launchWith({ debts: [debt], ...records });
  await press('Debts');
  await press(/Alder Energy/);
  return phone;
}

async function typeTerms(terms, records) {
  const phone = await openDetail(records);
  await press('Add agreement');
  await press('Agreed in writing');
  await pickDate('First payment', '2027-03-10');
  for (const [label, text] of Object.entries({
    'Each payment': '40',
    ...terms,
  })) {
    await type(label, text);
  }
  return phone;
}

test('the sheet shows the last payment and the plan’s figure, and saves once', async () => {
  const phone = await typeTerms(
    { 'Number of payments': '12' },
    { planLines: PLAN_LINES },
  );
  see('Last payment on Feb 10, 2028');
  see(/leaves \$100\.00 a month.* \$60\.00 is left for your other debts/);
  await press('How often: Monthly');
  await press('Weekly');
  see(/it is \$73\.33 short/);
  await pressTwice('Save agreement');
  expect(await phone.read('agreements')).toMatchObject([
    { standing: 'inWriting', amount: 4000, frequency: 'weekly', count: 12 },
  ]);
  see('$40.00 weekly · 0 of 12 paid');
  see('$40.00 due on Mar 10');
  see('1 of 12');
});

test.each([
  [
    { 'Number of payments': '12', Total: '500' },
    /12 × \$40\.00 comes to \$480\.00/,
  ],
  [
    { 'Number of payments': '12', Total: '440' },
    /12 × \$40\.00 comes to \$480\.00/,
  ],
  [{ Total: '39.99' }, /less than one payment/],
  [{ Total: '0' }, /less than one payment/],
  [{ 'Number of payments': '0' }, /whole number/],
  [{ 'Number of payments': '900' }, /past 2100/],
  [{ 'Each payment': '0.01', Total: '9999999999' }, /past 2100/],
  [
    { 'Each payment': '9999999999', 'Number of payments': '2' },
    /limit for one amount/,
  ],
  [{}, /Enter the total that settles the debt/],
])('%j is refused inline', async (terms, message) => {
  const phone = await typeTerms(terms);
  await press('Paying this total settles the debt');
  await press('Save agreement');
  see(message);
  expect(await phone.read('agreements')).toEqual([]);
});

test('what a single payment hides does not block it, and a draft comes back', async () => {
  const phone = await typeTerms({ 'Number of payments': 'x', Total: '5' });
  await press('How often: Monthly');
  await press('Once');
  await leave();
  await restart(phone);
  await press('Continue');
  await press('Save agreement');
  expect(await phone.read('debts')).toMatchObject([
    { dueDate: '2027-03-10', agreedTotal: 4000 },
  ]);
  expect(await phone.read('drafts')).toEqual([]);
});

test('a routine payment takes two taps, and its receipt stays on offer', async () => {
  const phone = await launchWith({ debts: [debt], ...running() });
  see('Overdue since Mar 5 · 2 of 12');
  see('Mar 12 · 3 of 12');
  await press('I paid: Mar 5');
  await press('Save payment');
  expect(screen.queryByText(/Overdue/)).toBeNull();
  see('$20.00 Alder Energy');
  await press('Add receipt as evidence');
  await press('Save evidence');
  const [receipt] = await phone.read('evidence');
  expect((await phone.read('payments'))[1]).toMatchObject({
    amount: 2000,
    paidOn: TODAY,
    evidenceId: receipt.id,
  });
  expect(button('Add receipt as evidence')).toBeNull();
});

test('the payment sheet says how far ahead a payment counts, and that can be changed', async () => {
  await openDetail(running());
  await press('I paid: Mar 5');
  expect(button(/Counts ahead/)).toBeNull();
  await type('Amount paid', '80');
  see(/The due date will be Mar 19/);
  await press('Counts ahead toward: The payment of Mar 12');
  await press('3 payments, to Mar 26');
  await press('Save payment');
  see('$20.00 due on Apr 2');
});

test('a date can be skipped and brought back', async () => {
  await openDetail(running());
  await press('Skip a date');
  await press('Mar 5');
  expect(screen.queryByText(/overdue/)).toBeNull();
  await press('Skip a date');
  await press(/^Mar 5/);
  see('$20.00 overdue since Mar 5');
});

test('changed terms start at the next date, and the earlier ones stay in the history', async () => {
  const phone = await openDetail(running());
  await press(/1 of 12 paid/);
  await press('Change terms');
  expect([shown('First payment'), shown('Total')]).toEqual([
    '2027-03-12',
    '$220.00',
  ]);
  await press('Agreed by phone');
  await type('Each payment', '10');
  await press('Save agreement');
  see('$10.00 weekly · 0 of 22 paid');
  expect(screen.queryByText(/overdue/)).toBeNull();

  await press(/0 of 22 paid/);
  await press('End agreement');
  await press('End agreement');
  expect(button(/^I paid/)).toBeNull();
  expect(await phone.read('agreements')).toMatchObject([
    { amount: 2000 },
    { endedOn: TODAY },
  ]);
});

test('a mistake is corrected in place', async () => {
  const phone = await openDetail(running());
  await press(/1 of 12 paid/);
  await press('Correct a mistake');
  await type('Each payment', '25');
  see(/\$30\.00 is overdue since Feb 26/);
  await press('Save agreement');
  expect(await phone.read('agreements')).toMatchObject([{ amount: 2500 }]);
});

test('the last payment of a settlement offers to mark the debt settled', async () => {
  const phone = await launchWith({
    debts: [debt],
    ...running({ count: 2, settles: true }),
  });
  await press(/^I paid/);
  await press('Save payment');
  await press('Mark settled');
  expect(await phone.read('debts')).toMatchObject([
    { settled: true, paid: 4000 },
  ]);
});

test('the Debt form’s due date leads to the agreement, and keeps its toggle', async () => {
  const debts = [{ ...debt, receivedDate: TODAY }];
  const phone = await openDetail({ debts, ...running() });
  await press('Edit');
  await press('Due date: Mar 5');
  see('Agreement with Alder Energy');
  await press('Close');
  await press('Due date: Confirmed');
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([
    { dueDate: '2027-03-05', reviewFlags: ['dueDate'], agreedAmount: 2000 },
  ]);
});

test('the quorum starts with the agreed amount of whichever debt is chosen, and leaves the tick to the user', async () => {
  await launchWith({
    debts: [debt, aDebt({ creditor: 'Birch' })],
    ...running(),
  });
  await press('Run quorum');
  await press(/Alder Energy/);
  expect(shown('Proposed payment')).toBe('$20.00');
  see('Your agreement in writing: $20.00 weekly');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  await press('Change debt');
  await press(/Birch/);
  expect(shown('Proposed payment')).toBe('');
  await press('Back');
  see('Next due dates');
});

test('reminders are offered once, at the first due date', async () => {
  const phone = await openDetail();
  expect(button('Switch on: Reminders')).toBeNull();
  await press('Edit');
  await pickDate('Due date', '2027-03-20');
  await press('Save debt');
  await press('Switch on: Reminders');
  expect(await phone.reminders()).toHaveLength(1);

  await openDetail(running());
  expect(button('Switch on: Reminders')).toBeVisible();
  await press('Back');
  await press(/Alder Energy/);
  expect(button('Switch on: Reminders')).toBeNull();
});

test('the detail says why a date that is today has no reminder', async () => {
  await openDetail({
    debts: [aDebt({ dueDate: TODAY })],
    settings: [someSettings({ remindersOn: true })],
  });
  see(/because the date is today/);
});

describe.each(['agreements', 'payments'])(
  'with a row of %s that cannot be read',
  table => {
    async function damaged() {
      const phone = await launchWith({ debts: [debt], ...running() });
      await phone.sql(`UPDATE ${table} SET amount = 'x'`);
      return phone;
    }

    test('what is due stays, and needs review', async () => {
      const phone = await restart(await damaged());
      await press('Debts');
      await press(/Alder Energy/);
      see(/what is due stays as it was last saved/);
      expect((await phone.read('debts'))[0].reviewFlags).toContain('dueDate');
      await press('Add charge');
      await type('Amount', '5');
      await press('Save charge');
      expect(await phone.read('debts')).toMatchObject([
        { dueDate: '2027-03-05', agreedLeft: 22000 },
      ]);
    });

    test('a backup, which lacks the row, marks the due date for review', async () => {
      const { repository } = (await damaged()).services;
      const { records } = contentsOf(
        await readTables(repository, USER_TABLES),
        NOW,
      );
      expect(records.debts[0].reviewFlags).toContain('dueDate');
    });
  },
);

test('agreements are in every export, and their notes only if ticked', () => {
  const records = {
    debts: [debt],
    ...running({ settles: true, note: 'Ask for Jo' }),
  };
  expect(exported('csv', records)).toMatch(
    /Agreed in writing"?,"?20\.00"?,"?Weekly"?,"?11"?,"?220\.00"?,"?Yes/,
  );
  for (const format of ['text', 'pdf']) {
    expect(exported(format, records)).toMatch(
      /\$20\.00 weekly.*Agreed in writing/,
    );
    expect(exported(format, records)).not.toContain('Ask for Jo');
  }
});
