import { screen, within } from '@testing-library/react-native';
import { launch, launchWith, press, restart, type, wait } from '../support/app';
import { createPhone } from '../support/phone';
import { aContact, aDebt, aPayment, someEvidence } from '../support/records';

const DAY = 86_400_000;
const names = () =>
  screen.queryAllByText(/Debt \w$/).map(text => text.children.at(-1).at(-1));
const debt = (letter, fields) =>
  aDebt({ creditor: `Debt ${letter}`, ...fields });

test('Setup starts on the phone’s currency, and keeps the figure when it changes', async () => {
  const phone = await launch(createPhone({ region: { currency: 'GBP' } }));
  await type('Minimum balance', '1,300');
  expect(screen.getByDisplayValue('£1,300.00')).toBeVisible();
  await press(/^Currency/);
  await type('Search', 'yen');
  await press(/^JPY/);
  await press('Get started');
  expect(await phone.read('settings')).toMatchObject([
    { currency: 'JPY', exponent: 0, minBasicBalance: 1300, pauseDays: 14 },
  ]);
});

test('Home lists respond-by dates, then overdue ones, then the next three', async () => {
  await launchWith({
    debts: [
      debt('F', { dueDate: '2027-06-01' }),
      debt('E', { dueDate: '2027-05-01' }),
      debt('D', { dueDate: '2027-03-09', pausedUntil: '2027-03-20' }),
      debt('C', { dueDate: '2027-03-08' }),
      debt('B', { dueDate: '2027-03-07' }),
      debt('A', { respondBy: '2027-03-15', pausedUntil: '2027-03-20' }),
      debt('S', { dueDate: '2027-03-08', settled: true }),
    ],
  });
  expect(names()).toEqual(['A', 'B', 'C', 'D', 'E']);
  expect(screen.getByText('Overdue since Mar 7 · whole balance')).toBeVisible();
  await press(/See all 4/);
  expect(names()).toEqual(['C', 'D', 'E', 'F']);
});

test('Home adds up payments since the start date, and counts what it cannot read', async () => {
  const [a, b] = [debt('A'), debt('B')];
  const phone = await launchWith({
    debts: [a, b],
    payments: [
      aPayment(a, { amount: 1100, paidOn: '2027-01-12' }),
      aPayment(a, { amount: 7000, paidOn: '2027-01-11' }),
    ],
  });
  expect(screen.getByText('$11.00')).toBeVisible();
  await phone.sql("UPDATE debts SET creditor = '' WHERE id = ?", [b.id]);
  await restart(phone);
  expect(screen.getByText(/1 debt can’t be read/)).toBeVisible();
  expect(screen.queryByText('$1,000.00')).toBeNull();
  await press('Debts');
  expect(screen.getByText(/1 debt can’t be read/)).toBeVisible();
});

test('Home mentions a backup after two weeks, and can be told not now', async () => {
  await launchWith({});
  await press('Add debt');
  await type('Creditor', 'Debt A');
  await press('Save debt');
  await press('Back');
  await wait(13 * DAY);
  expect(screen.queryByText(/no backup for two weeks/)).toBeNull();
  await wait(DAY);
  expect(screen.getByText(/no backup for two weeks/)).toBeVisible();
  await press('Not now');
  expect(screen.queryByText(/no backup for two weeks/)).toBeNull();
});

describe('the debt list', () => {
  const debts = [
    debt('A', { collector: 'Crédit Müller', reviewFlags: ['dueDate'] }),
    debt('B', { reference: 'X_9', settled: true }),
    debt('C', { notes: 'O’Dell said 100%', pausedUntil: '2027-03-08' }),
    debt('D'),
  ];
  beforeEach(async () => {
    await launchWith({
      debts,
      contacts: [aContact(debts[3], { person: 'José' })],
      evidence: [someEvidence(debts[0], { body: 'Signed by JOSE' })],
    });
    await press('Debts');
  });

  test('filters by status', async () => {
    const found = [];
    for (const status of ['Under review', 'Settled', 'Paused', 'Active']) {
      await press(status, { role: 'radio' });
      found.push(names().join(''));
    }
    expect(found).toEqual(['A', 'B', 'C', 'D']);
  });

  test('searches every kind of text, ignoring case and accents', async () => {
    const found = [];
    for (const query of [
      'credit MULLER',
      'x_9',
      '100%',
      "o'dell",
      'jose',
      'zz',
    ]) {
      await type('Search', query);
      found.push(names().sort().join(''));
    }
    expect(found).toEqual(['A', 'B', 'C', 'C', 'AD', '']);
    expect(screen.getByText('No debts match')).toBeVisible();
  });
});

test('Home’s totals lead to the debts that are disputed or need review', async () => {
  const reviewFlags = ['dueDate'];
  await launchWith({
    debts: [
      aDebt({ creditor: 'Ash', disputedAmount: 100 }),
      aDebt({ creditor: 'Birch', reviewFlags }),
      aDebt({ creditor: 'Cedar', reviewFlags, settled: true }),
    ],
  });
  await press(/^Disputed/);
  expect(screen.getByText('$1.00 disputed')).toBeVisible();
  expect(screen.queryByText('Cedar')).toBeNull();
  await press(/^Birch/);
  expect(screen.getByRole('heading', { name: 'Birch' })).toBeVisible();
});

test.each([
  ['on a balance that needs review', { reviewFlags: ['confirmedBalance'] }],
  ['above the balance', { confirmedBalance: 10000 }],
])('a dispute %s is one figure on Home', async (_name, fields) => {
  await launchWith({ debts: [aDebt({ disputedAmount: 12000, ...fields })] });
  expect(screen.getAllByText('Disputed')).toHaveLength(1);
  expect(screen.getByRole('button', { name: /^Disputed/ })).toHaveTextContent(
    /^Disputed\$120\.00/,
  );
});

test('overdue dates keep a group of their own, whatever else needs attention', async () => {
  await launchWith({
    debts: [
      debt('A', { respondBy: '2027-03-15' }),
      debt('B', { dueDate: '2027-03-07' }),
      debt('C', { dueDate: '2027-03-06', priority: true }),
      ...['D', 'E', 'F'].map(name => debt(name, { dueDate: '2027-04-01' })),
    ],
  });
  expect(names().join('')).toBe('ACDEF');
  const group = within(screen.getByLabelText('Overdue'));
  expect(group.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await press('Show 1 more: Overdue');
  expect(names().join('')).toBe('ACBDEF');
  expect(group.getAllByText(/Debt \w$/)).toHaveLength(2);
});

test('what needs attention shares five rows with the dates, and names the rest', async () => {
  await launchWith({
    debts: [
      ...['A', 'B', 'C'].map((name, at) =>
        debt(name, { respondBy: `2027-03-1${at}` }),
      ),
      ...['D', 'E', 'F'].map(name => debt(name, { dueDate: '2027-04-01' })),
    ],
  });
  expect(names().join('')).toBe('ADEF');
  expect(screen.getByText('Reply due')).toBeVisible();
  await press('Show 2 more');
  expect(names().join('')).toBe('ABCDEF');
});

test('Home says nothing about what one new debt does not have', async () => {
  await launchWith({ debts: [aDebt()] });
  expect(screen.queryByLabelText('Needs attention')).toBeNull();
  expect(screen.queryByText(/^(Paid|Unconfirmed)/)).toBeNull();
});

test('Home shows what the plan leaves, once there is one', async () => {
  await launchWith({ debts: [aDebt()] });
  await press(/^Monthly plan/);
  await type('Income', '900');
  await type('Food', '250');
  await press('Save plan');
  await press('Back');
  expect(
    screen.getByRole('button', { name: 'Monthly plan' }),
  ).toHaveTextContent(/\$650\.00/);
});
