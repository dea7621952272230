import { screen } from '@testing-library/react-native';
import {
  launchWith,
  leave,
  pickDate,
  press,
  pressBack,
  pressTwice,
  restart,
  shown,
  type,
  wait,
} from '../support/app';
import { aDebt, someSettings, TODAY } from '../support/records';

const button = name => screen.queryByRole('button', { name });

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
    { amount: 12050, applied: 12050, paidOn: TODAY, note: 'By transfer' },
  ]);
  expect(button(/Mark settled|Move due date/)).toBeNull();
  await press('Done');
  expect(screen.getByText('$120.50 paid')).toBeVisible();
  expect(screen.getByText('$379.50 remaining')).toBeVisible();
  await press('Back');
  await press('Home');
  expect(screen.getByText(/\$120\.50/)).toBeVisible();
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
  [null, null, 0, /only recorded/],
  [50000, 45000, 5000, /\$450\.00, and still needs review/],
])(
  'a flagged balance of %s stays flagged',
  async (before, after, applied, words) => {
    const reviewFlags = ['confirmedBalance'];
    const phone = await typePayment('50', {
      confirmedBalance: before,
      reviewFlags,
    });
    await press('Save payment');
    expect(screen.getByText(words)).toBeVisible();
    await expectStored(phone, { confirmedBalance: after, reviewFlags }, [
      { applied },
    ]);
  },
);

test('nothing is written until every question is answered', async () => {
  const phone = await typePayment('600', { disputedAmount: 20000 });
  await pickDate('Date', '2027-03-01');
  const answers = ['No, lower the balance', 'Record it'];
  async function answer(count) {
    for (const label of ['Save payment', ...answers.slice(0, count)]) {
      await press(label);
    }
  }
  for (const count of [0, 1, 2]) {
    await answer(count);
    await pressBack();
    expect(shown('Amount paid')).toBe('$600.00');
    await expectStored(phone, { confirmedBalance: 50000 }, []);
  }

  await answer(2);
  await type('Still disputed', '200.01');
  await press('Save payment');
  expect(screen.getByText(/Enter \$200\.00 or less/)).toBeVisible();
  await type('Still disputed', '50');
  await press('Save payment');
  await press('Mark settled');
  await expectStored(
    phone,
    { confirmedBalance: 0, disputedAmount: 5000, settled: true },
    [{ amount: 60000, applied: 50000, disputedApplied: 15000 }],
  );
});

test('a payment that the balance already includes is only recorded', async () => {
  const phone = await typePayment('600');
  await pickDate('Date', '2027-03-07');
  await press('Save payment');
  await press('Yes, already included');
  await press('Done');
  expect(screen.getByText('Mar 7 · balance unchanged')).toBeVisible();
  await expectStored(phone, { confirmedBalance: 50000 }, [{ applied: 0 }]);
});

test('a repeating due date moves on once for each payment, and its reminder follows', async () => {
  const phone = await typePayment(
    '10',
    { dueDate: '2027-01-31', repeat: 'monthly', balanceTypedOn: '2027-01-12' },
    { settings: [someSettings({ remindersOn: true, reminderLeadDays: 0 })] },
    { now: Date.parse('2027-01-20T12:00:00Z') },
  );
  for (const dueDate of ['2027-02-28', '2027-03-31']) {
    await press('Save payment');
    phone.failNext('repository.write');
    await press(/Move due date/);
    expect(screen.getByText(/could not be saved/)).toBeVisible();
    await pressTwice(/Move due date/);
    expect(button(/Move due date/)).toBeNull();
    expect(await phone.read('debts')).toMatchObject([{ dueDate }]);
    expect(await phone.reminders()).toMatchObject([
      { fireAt: Date.parse(`${dueDate}T09:00:00Z`) },
    ]);
    await press('Done');
    await press('Record payment');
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
