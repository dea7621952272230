import { screen } from '@testing-library/react-native';
import {
  launchWith,
  leave,
  pickDate,
  press,
  pressTwice,
  restart,
  type,
  wait,
} from '../support/app';
import { aDebt, someSettings, TODAY } from '../support/records';

async function typePayment(amount, fields, records, options) {
  const phone = await launchWith(
    { debts: [aDebt(fields)], ...records },
    options,
  );
  await press('Debts');
  await press(/Alder Energy/);
  await press('Record payment');
  await type('Amount paid', amount);
  return phone;
}

async function expectStored(phone, debt, payments) {
  expect(await phone.read('debts')).toMatchObject([debt]);
  expect(await phone.read('payments')).toMatchObject(payments);
}

test('saving lowers the balance once, however many taps', async () => {
  const phone = await typePayment('120.50');
  await type('Note', 'By transfer');
  await pressTwice('Save payment');
  await expectStored(phone, { confirmedBalance: 37950 }, [
    { amount: 12050, paidOn: TODAY, note: 'By transfer' },
  ]);
  expect(screen.queryByText('The balance has reached 0.')).toBeNull();
  expect(screen.getByText('$120.50 paid')).toBeVisible();
  expect(screen.getByText('$379.50 remaining')).toBeVisible();
  await press('Back');
  await press('Home');
  expect(screen.getByText('$120.50')).toBeVisible();
});

test.each([
  ['0', TODAY, /above 0/],
  ['1.234', TODAY, /ambiguous/],
  ['5', '2027-03-09', /can’t be dated in the future/],
  ['5', '', /Choose a date/],
])('%s on "%s" is refused', async (amount, day, message) => {
  const phone = await typePayment(amount);
  await pickDate('Date', day);
  await press('Save payment');
  expect(screen.getByText(message)).toBeVisible();
  await expectStored(phone, { confirmedBalance: 50000 }, []);
});

test.each([
  [null, null, /No balance will be known/],
  [50000, 45000, /\$450\.00, and will need review/],
])('a flagged balance of %s stays flagged', async (before, after, words) => {
  const reviewFlags = ['confirmedBalance'];
  const phone = await typePayment('50', {
    confirmedBalance: before,
    reviewFlags,
  });
  expect(screen.getByText(words)).toBeVisible();
  await press('Save payment');
  await expectStored(phone, { confirmedBalance: after, reviewFlags }, [
    { amount: 5000 },
  ]);
});

test('nothing is written until every question is answered', async () => {
  const phone = await typePayment('600', { disputedAmount: 20000 });
  await pickDate('Date', '2025-12-01');
  await press('Save payment');
  expect(screen.getByText('Choose “Yes” or “No”.')).toBeVisible();
  await press('No');
  for (const still of ['', '200.01']) {
    await type('Still disputed', still);
    await press('Save payment');
    expect(screen.getByText(/from 0 to \$200\.00/)).toBeVisible();
    await expectStored(phone, { confirmedBalance: 50000 }, []);
  }

  await type('Still disputed', '50');
  expect(
    screen.getByText(/be \$0\.00\. Overpaid by \$100\.00\..*be \$50\.00/),
  ).toBeVisible();
  await press('Save payment');
  await press('Mark settled');
  await expectStored(
    phone,
    {
      confirmedBalance: 0,
      overpaid: 10000,
      disputedAmount: 5000,
      settled: true,
    },
    [{ amount: 60000, givenUp: 15000 }],
  );
  expect(screen.getByText('$100.00 overpaid')).toBeVisible();
});

test('text that is no amount blocks the save only while its question is asked', async () => {
  const phone = await typePayment('400', { disputedAmount: 20000 });
  await type('Still disputed', 'some');
  await press('Save payment');
  await expectStored(phone, { disputedAmount: 20000 }, []);
  await type('Amount paid', '40');
  await press('Save payment');
  await expectStored(phone, { disputedAmount: 20000 }, [{ amount: 4000 }]);
});

test('a payment that the balance already includes is only recorded', async () => {
  const phone = await typePayment('600');
  await pickDate('Date', '2026-01-01');
  await press('Yes');
  await press('Save payment');
  expect(
    screen.getByText(/Already in the balance of Jan 1, 2026/),
  ).toBeVisible();
  await expectStored(phone, { confirmedBalance: 50000 }, [{ amount: 60000 }]);
});

test('a repeating due date moves on once for each payment, and its reminder follows', async () => {
  const phone = await typePayment(
    '10',
    { dueDate: '2027-01-31', repeat: 'monthly' },
    { settings: [someSettings({ remindersOn: true, reminderLeadDays: 0 })] },
    { now: Date.parse('2027-01-20T12:00:00Z') },
  );
  for (const dueDate of ['2027-02-28', '2027-03-31']) {
    await press('Save payment');
    expect(await phone.read('debts')).toMatchObject([{ dueDate }]);
    expect((await phone.reminders())[0].fireAt).toBe(
      Date.parse(`${dueDate}T09:00:00Z`),
    );
    await press(/^I paid/);
    await type('Amount paid', '10');
  }
});

test('the receipt is offered as evidence, already titled', async () => {
  const phone = await typePayment('50');
  await press('Save payment');
  await press('Add receipt as evidence');
  await press('Save evidence');
  expect(await phone.read('evidence')).toMatchObject([
    { type: 'receipt', title: 'Payment on Mar 8, 2027' },
  ]);
});

test('a failed write keeps the form, and changes neither row', async () => {
  const phone = await typePayment('50');
  await wait(1000);
  phone.failNext('repository.write');
  await press('Save payment');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await expectStored(phone, { confirmedBalance: 50000 }, []);
  await press('Save payment');
  await expectStored(phone, { confirmedBalance: 45000 }, [{ amount: 5000 }]);
});

test('a draft comes back the next day with the date it was typed on', async () => {
  const phone = await typePayment('50');
  await leave();
  phone.set({ now: Date.parse('2027-03-09T12:00:00Z') });
  await restart(phone);
  await press('Continue');
  await press('Save payment');
  await wait(1000);
  await expectStored(phone, { confirmedBalance: 45000 }, [{ paidOn: TODAY }]);
  expect(await phone.read('drafts')).toEqual([]);
});
