import { screen } from '@testing-library/react-native';
import {
  launchWith,
  leave,
  pickDate,
  press,
  pressTwice,
  restart,
  shown,
  type,
  wait,
} from '../support/app';
import { aDebt } from '../support/records';

async function openNewDebt(records = {}, options) {
  const phone = await launchWith(records, options);
  await press('Add debt');
  await type('Creditor', 'Alder Energy');
  return phone;
}

test('an amount shows as it was understood, and blank differs from 0', async () => {
  const phone = await openNewDebt();
  await type('Confirmed balance', ' 1234,5 ');
  await type('Desired minimum payment', '0');
  expect(shown('Confirmed balance')).toBe('$1,234.50');
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([
    { confirmedBalance: 123450, desiredMinPayment: 0, originalAmount: null },
  ]);
});

test.each([
  ['Creditor', '   ', /Enter the creditor’s name/],
  ['Creditor', '😀'.repeat(81), /limit is 80 characters, and this has 81/],
  ['Notes', 'n'.repeat(5001), /limit is 5,000 characters/],
  ['Confirmed balance', '1.234', /ambiguous/],
  ['Disputed portion', '-5', /can’t be negative/],
  ['Original amount', '10000000000', /limit .* \$9,999,999,999\.99/],
])('%s refuses bad text and keeps it (%#)', async (label, text, message) => {
  const phone = await openNewDebt();
  await type(label, text);
  await press('Save debt');
  expect(screen.getByText(message)).toBeVisible();
  expect(phone.announced.at(-1)).toMatch(message);
  expect(shown(label)).toBe(text);
  expect(await phone.read('debts')).toEqual([]);
});

test('an error between two fields goes when either is changed', async () => {
  await openNewDebt();
  await type('Disputed portion', '200');
  await type('Original amount', '100');
  await pickDate('Due date', '2101-01-01');
  await press('Save debt');
  expect(screen.getByText(/between 1900 and 2100/)).toBeVisible();
  expect(screen.getByText(/more than the original/)).toBeVisible();
  await type('Original amount', '200');
  expect(screen.queryByText(/more than the original/)).toBeNull();
});

test('a dispute above the balance is pointed out, and can still be saved', async () => {
  const phone = await openNewDebt();
  const remark = () => screen.queryByText(/more than the balance/);
  await type('Disputed portion', '300');
  expect(remark()).toBeNull();
  await type('Confirmed balance', '300');
  expect(remark()).toBeNull();
  await type('Confirmed balance', '299.99');
  expect(remark()).toBeVisible();
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([{ disputedAmount: 30000 }]);
});

test('a toggle goes both ways, on an empty field too', async () => {
  const phone = await openNewDebt();
  await press('Original amount: Confirmed');
  await press('Due date: Confirmed');
  await press('Due date: Needs review');
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([
    { reviewFlags: ['originalAmount'] },
  ]);
});

test('"Repeats" appears once there is a due date', async () => {
  const phone = await openNewDebt();
  expect(screen.queryByText('Repeats')).toBeNull();
  await pickDate('Due date', '2027-03-12');
  await press('Weekly');
  await press('Priority debt');
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([
    { repeat: 'weekly', priority: true },
  ]);
});

test('two taps on Save write one row', async () => {
  const phone = await openNewDebt();
  await pressTwice('Save debt');
  expect(await phone.read('debts')).toHaveLength(1);
});

test('a failed write keeps the form and its values, and can be tried again', async () => {
  const phone = await openNewDebt();
  await wait(1000);
  phone.failNext('repository.write');
  await press('Save debt');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(shown('Creditor')).toBe('Alder Energy');
  await press('Save debt');
  expect(await phone.read('debts')).toHaveLength(1);
});

test('leaving a changed form asks first, and discarding drops its draft', async () => {
  const phone = await openNewDebt();
  await wait(1000);
  await press('Back');
  await press('Keep editing');
  expect(shown('Creditor')).toBe('Alder Energy');
  await press('Back');
  await press('Discard');
  expect(screen.getByText('No debts yet')).toBeVisible();
  expect(await phone.read('drafts')).toEqual([]);
});

test('text is offered back after the app is killed, until it is saved', async () => {
  const phone = await openNewDebt();
  await press(/More details/);
  await type('Reference number', 'AE-42', { stay: true });
  await leave();
  await restart(phone);
  await press('Continue');
  expect(shown('Creditor')).toBe('Alder Energy');
  expect(shown('Reference number')).toBe('AE-42');
  await press('Save debt');
  await wait(1000);
  expect(await phone.read('drafts')).toEqual([]);
  expect(await phone.read('debts')).toMatchObject([{ reference: 'AE-42' }]);
});

test('at the limit, Add debt names it before anything is typed', async () => {
  await launchWith({ debts: Array.from({ length: 2000 }, () => aDebt()) });
  await press('Add debt');
  expect(screen.getByText(/up to 2,000 debts/)).toBeVisible();
});
