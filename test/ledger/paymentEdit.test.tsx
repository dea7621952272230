import { screen } from '@testing-library/react-native';
import { launchWith, leave, press, restart, type } from '../support/app';
import { aDebt, aPayment } from '../support/records';

const ROW = /^Payment\b/;

/** $50 was paid, and $20 of it came off the disputed portion. */
async function openDebt(fields) {
  const debt = aDebt({
    confirmedBalance: 10000,
    disputedAmount: 10000,
    ...fields,
  });
  const payments = [
    aPayment(debt, { stillDisputed: 10000, givenUp: 2000, reached: 2000 }),
  ];
  const phone = await launchWith({ debts: [debt], payments });
  await press('Debts');
  await press(/Alder Energy/);
  return phone;
}

async function figures(phone) {
  const [debt] = await phone.read('debts');
  return [debt.confirmedBalance, debt.disputedAmount];
}

async function retype(label, text) {
  await press('Edit');
  await type(label, text);
  await press('Save debt');
}

async function edit(label, text) {
  await press(ROW);
  await type(label, text);
  await press('Save payment');
}

async function askToDelete() {
  await press(ROW);
  await press('Delete payment');
}

test('a new note asks nothing, and a new amount is applied afresh', async () => {
  const phone = await openDebt();
  await edit('Note', 'Ref 42');
  expect(screen.getByText('Ref 42')).toBeVisible();
  expect(await figures(phone)).toEqual([10000, 10000]);
  await edit('Amount paid', '10');
  expect(await figures(phone)).toEqual([14000, 12000]);
});

test('deleting says what it will leave, and reverses the payment', async () => {
  const phone = await openDebt();
  await askToDelete();
  expect(
    screen.getByText(/be \$150\.00.*be \$120\.00.*cannot be undone/),
  ).toBeVisible();
  await press('Delete');
  expect(await figures(phone)).toEqual([15000, 12000]);
  expect(await phone.read('payments')).toEqual([]);
});

test('an edit on a settled debt says that it stays settled', async () => {
  await openDebt({ settled: true });
  await press(ROW);
  expect(screen.getByText(/stays marked settled/)).toBeVisible();
});

test('a balance typed since is left alone', async () => {
  const phone = await openDebt();
  await retype('Confirmed balance', '300');
  expect(screen.getByText(/\$200\.00 more than the entries/)).toBeVisible();
  await edit('Amount paid', '40');
  await askToDelete();
  expect(screen.getByText(/be \$300\.00.*cannot be undone/)).toBeVisible();
  await press('Delete');
  expect(await figures(phone)).toEqual([30000, 12000]);
});

test('a disputed portion typed since is left alone', async () => {
  const phone = await openDebt();
  await retype('Disputed portion', '7');
  await askToDelete();
  await press('Delete');
  expect(await figures(phone)).toEqual([15000, 700]);
});

test('the draft of a payment that has become unreadable can be discarded', async () => {
  const phone = await openDebt();
  await press(ROW);
  await type('Note', 'Ref 42');
  await leave();
  await phone.sql('UPDATE payments SET amount = -1');
  await restart(phone);
  await press('Continue');
  expect(screen.getByText(/1 entry can’t be read/)).toBeVisible();
  await press('Discard the unfinished edit');
  expect(await phone.read('drafts')).toEqual([]);
  expect(await phone.sql('SELECT id FROM payments')).toHaveLength(1);
});
