import { screen } from '@testing-library/react-native';
import {
  launchWith,
  leave,
  pickDate,
  press,
  restart,
  shown,
  type,
} from '../support/app';
import {
  aCharge,
  aContact,
  aDebt,
  aDecision,
  aPayment,
  aStatedBalance,
  evidenceWithFiles,
  NOW,
} from '../support/records';
import { PHOTO } from '../support/phone';
import { exported } from '../support/summary';

const DAY = 86_400_000;
const sees = text => expect(screen.getAllByText(text)[0]).toBeVisible();

async function openDebt() {
  await press('Debts');
  await press(/Alder Energy/);
}

async function open(fields, recordsOf = () => ({})) {
  const debt = aDebt(fields);
  const phone = await launchWith({ debts: [debt], ...recordsOf(debt) });
  await openDebt();
  return phone;
}

const debtOn = async phone => (await phone.read('debts'))[0];

test('a changed balance asks for its day, shows the result, and says what is unexplained', async () => {
  const phone = await open({ confirmedBalance: 55000 }, debt => ({
    payments: [aPayment(debt, { paidOn: '2027-03-07' })],
  }));
  await press('Edit');
  expect(screen.queryByLabelText('As of')).toBeNull();
  await type('Confirmed balance', '612');
  expect(shown('As of')).toBe('2027-03-08');
  await pickDate('As of', '2027-03-09');
  await press('Save debt');
  sees(/can’t be dated in the future/);
  await pickDate('As of', '2027-03-05');
  sees('The balance will be $562.00.');
  await press('Save debt');
  sees('Balance on Mar 7');
  await press(/Payments and charges$/);
  expect(
    screen.getByLabelText(/At first: \$600.00. Highest: \$612.00. Now: \$562/),
  ).toBeVisible();

  await press(/Mar 5 · \$12\.00 more than the entries explain/);
  await type('Balance', '600');
  sees('The balance will be $550.00.');
  await type('Balance', '590');
  await press('Save balance');
  await press(/\$10\.00 less than the entries explain/);
  await press('Delete balance');
  sees('The balance will be $550.00. This cannot be undone.');
  await press('Delete');
  expect((await debtOn(phone)).confirmedBalance).toBe(55000);
});

test('a statement whose figure equals today’s balance is recorded once it is ticked', async () => {
  const phone = await open({ confirmedBalance: 55000 }, debt => ({
    payments: [aPayment(debt, { paidOn: '2027-03-07' })],
  }));
  await press('Edit');
  await press('Save debt');
  expect(await phone.read('statedBalances')).toHaveLength(1);

  await press('Edit');
  await press('A new statement shows the same');
  await pickDate('As of', '2027-03-05');
  sees('The balance will be $500.00.');
  await press('Save debt');
  expect(await phone.read('statedBalances')).toMatchObject([
    { amount: 60000 },
    { amount: 55000, day: '2027-03-05' },
  ]);
  expect((await debtOn(phone)).confirmedBalance).toBe(50000);
});

test('adding a debt asks for no day', async () => {
  const phone = await launchWith({});
  await press('Add debt');
  await type('Creditor', 'Alder Energy');
  await type('Confirmed balance', '500');
  expect(screen.queryByLabelText('As of')).toBeNull();
  await press('Save debt');
  expect(await phone.read('statedBalances')).toMatchObject([
    { amount: 50000, day: '2027-03-08' },
  ]);
});

test('a disputed fee passes the original amount, the Debt form still saves, and a refund asks', async () => {
  const phone = await open({
    originalAmount: 10000,
    confirmedBalance: 10000,
    disputedAmount: 10000,
  });
  await press('Add charge');
  await type('Amount', '25');
  await press('I dispute this');
  await type('Note', 'Late fee');
  sees('The balance will be $125.00. The disputed portion will be $125.00.');
  await leave();
  await restart(phone);
  await press('Continue');
  await press('Save charge');
  ['Late fee', 'Mar 8 · Disputed', '+$25.00', '$25.00 in charges'].forEach(
    sees,
  );

  await press('Edit');
  expect(shown('Disputed portion')).toBe('$100.00');
  sees('Plus $25.00 in charges that you dispute.');
  await type('Notes', 'Wrote to them');
  await press('Save debt');
  expect(await debtOn(phone)).toMatchObject({
    notes: 'Wrote to them',
    disputedAmount: 12500,
  });

  await press('Add credit');
  await type('Amount', '25');
  await type('Still disputed', '100');
  await press('Save credit');
  expect(await debtOn(phone)).toMatchObject({
    confirmedBalance: 10000,
    disputedAmount: 10000,
  });
});

describe('a collector’s figure is held against the balance of its day', () => {
  const debt = aDebt({ confirmedBalance: 60000, paid: 40000 });
  const mention = (amountMentioned, daysAgo) =>
    aContact(debt, { amountMentioned, at: NOW - daysAgo * DAY });
  const records = {
    debts: [debt],
    statedBalances: [
      aStatedBalance(debt, { amount: 100000, day: '2027-03-01' }),
    ],
    payments: [aPayment(debt, { amount: 40000, paidOn: '2027-03-05' })],
    contacts: [mention(115000, 20), mention(100000, 6), mention(100000, 1)],
  };
  const excesses = [
    '$150.00 above the balance of Mar 1, 2027',
    '$400.00 above the balance on that day',
  ];

  test('on screen', async () => {
    await launchWith(records);
    await openDebt();
    await press(/Contact log$/);
    excesses.forEach(sees);
    expect(screen.getAllByText(/above the balance/)).toHaveLength(2);
  });

  test('in the report', () => {
    expect(exported('pdf', records).match(/\$\S+ above[^<\n]*/g)).toEqual(
      excesses,
    );
  });
});

test('the report has a statement with a running balance, and totals', () => {
  const debt = aDebt({ confirmedBalance: 46200 });
  const html = exported('pdf', {
    debts: [debt],
    charges: [aCharge(debt, { amount: 1200, day: '2027-03-01' })],
    payments: [aPayment(debt)],
  });
  const text = html.replace(/(<[^>]*>)+/g, '|');
  expect(text).toContain('|Total paid|$50.00|Total charges|$12.00|');
  expect(text).toContain(
    '|Balance stated|$500.00|$500.00|Mar 1, 2027|Charge|+$12.00|$512.00|Mar 8, 2027|Payment|−$50.00|$462.00|',
  );
});

test('a debt settled for less shows the day and what was paid, and nowhere what was left', async () => {
  const phone = await open({ confirmedBalance: 192000 }, debt => ({
    payments: [aPayment(debt, { amount: 128000, paidOn: '2027-03-01' })],
  }));
  const settled = 'Settled on Mar 8, 2027, $1,280.00 paid';
  const expectNoRemainder = () =>
    expect(
      JSON.stringify(screen.toJSON(), (key, value) =>
        key.startsWith('_') ? undefined : value,
      ),
    ).not.toContain('1,920');
  await press('Mark settled');
  sees(settled);
  await restart(phone);
  await press('Debts');
  sees(settled);
  await press(/Alder Energy/);
  await press(/^Payment\b/);
  expectNoRemainder();
  await press('Close');
  await press('Edit');
  expectNoRemainder();
  await press('Back');
  await press('Run quorum');
  await type('Proposed payment', '10');
  expectNoRemainder();

  const records = {};
  for (const table of ['debts', 'statedBalances', 'payments']) {
    records[table] = await phone.read(table);
  }
  const [text, pdf, csv] = ['text', 'pdf', 'csv'].map(format =>
    exported(format, records),
  );
  expect(text + pdf + csv).not.toMatch(/1,?920/);
  expect(text).toContain(settled);
  expect(pdf).toContain(settled);
  expect(csv).toMatch(/Settled,USD,,.*1280\.00.*,2027-03-08,*\r\n$/);
});

test('a decision shows the payment that came from it', async () => {
  const phone = await open({}, debt => ({
    statedBalances: [aStatedBalance(debt, { day: '2027-03-08' })],
    decisions: [aDecision(debt, { id: 'chosen' })],
  }));
  await press(/Payment can be considered/);
  await press('Record payment');
  await press('Save payment');
  sees('−$100.00');
  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
  expect(await phone.read('payments')).toMatchObject([
    { decisionId: 'chosen' },
  ]);
});

test.each([
  [
    'edited',
    async () => [await type('Balance', '501'), await press('Save balance')],
  ],
  [
    'deleted',
    async () => [await press('Delete balance'), await press('Delete')],
  ],
])(
  'a change to yen links to the entry in its way, and works once that is %s',
  async (_how, mend) => {
    const phone = await open({ confirmedBalance: 50050 });
    await press('Edit');
    await type('Confirmed balance', '500');
    await press('Save debt');
    async function changeToYen() {
      await press('Back');
      await press('Settings');
      await press(/^Currency/);
      await type('Search', 'JPY');
      await press(/JPY/);
      await press('Change currency');
    }
    await changeToYen();
    sees(/\$500\.50 \(Alder Energy\) would have to be rounded/);
    await press('Go to that amount');
    expect(shown('Balance')).toBe('$500.50');
    await mend();
    await changeToYen();
    expect((await debtOn(phone)).confirmedBalance).toBe(500);
  },
);

describe('an entry that cannot be read', () => {
  test('leaves the figures standing and in need of review, until it is deleted', async () => {
    const phone = await open({}, debt => ({ payments: [aPayment(debt)] }));
    await phone.sql('UPDATE payments SET amount = -1');
    await restart(phone);
    await openDebt();
    const standing = {
      confirmedBalance: 50000,
      reviewFlags: ['confirmedBalance'],
    };
    expect(await debtOn(phone)).toMatchObject(standing);

    await press('Add charge');
    await type('Amount', '5');
    expect(screen.queryByText(/The balance will be/)).toBeNull();
    await press('Save charge');
    expect(await debtOn(phone)).toMatchObject(standing);

    await press('Delete this entry');
    sees('The balance will be $555.00. This cannot be undone.');
    await press('Delete');
    expect(await debtOn(phone)).toMatchObject({
      confirmedBalance: 55500,
      reviewFlags: [],
    });
  });

  test.each([
    ['contacts', 'id = NULL'],
    ['evidence', "type = ''"],
    ['decisions', "checks = '['"],
    ['charges', "day = 'soon'"],
  ])('is deleted alone from %s with %s', async (table, damage) => {
    const phone = await open({}, debt => ({
      contacts: [aContact(debt), aContact(debt), aContact(debt)],
      decisions: [aDecision(debt), aDecision(debt), aDecision(debt)],
      charges: [aCharge(debt), aCharge(debt), aCharge(debt)],
      ...evidenceWithFiles(debt, ['a.jpg', 'b.jpg', 'c.jpg']),
      photos: { 'a.jpg': PHOTO, 'b.jpg': PHOTO, 'c.jpg': PHOTO },
    }));
    const left = async () =>
      (await phone.sql(`SELECT rowid AS n FROM ${table} ORDER BY n`)).map(
        ({ n }) => n,
      );
    await phone.sql(`UPDATE ${table} SET ${damage} WHERE rowid > 1`);
    await restart(phone);
    await openDebt();
    await press('Delete one entry');
    await press('Delete');
    expect(await left()).toEqual([1, 3]);
    await press('Delete this entry');
    await press('Delete');
    expect(await left()).toEqual([1]);
    expect(screen.queryByText(/can’t be read/)).toBeNull();
    const photos = (await phone.fileNames()).filter(name =>
      /^photos/.test(name),
    );
    expect(photos).toHaveLength(table === 'evidence' ? 1 : 3);
  });
});
