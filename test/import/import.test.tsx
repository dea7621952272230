import { screen } from '@testing-library/react-native';
import { openDates } from '@/domain/schedule/due';
import { launchWith, press, pressTwice, restart } from '../support/app';
import { atEveryStep } from '../support/faults';
import { sample } from '../support/import';
import { expectLogged } from '../support/log';
import { aDebt, anAgreement, aPayment, someSettings } from '../support/records';
import { exported } from '../support/summary';

const importButton = () => screen.getByRole('button', { name: 'Import' });
const manyDebts = length =>
  Array.from({ length }, () => aDebt({ creditor: 'Elm' }));

async function openImport(debts = []) {
  const phone = await launchWith({
    debts,
    settings: [someSettings({ currency: 'EUR' })],
  });
  await press(debts.length > 0 ? 'Settings' : 'Debts');
  await press(/Import debts/);
  return phone;
}

async function openWith(file, debts) {
  const phone = await openImport(debts);
  phone.nextPick(file);
  await press('Choose file');
  return phone;
}

test('a spreadsheet is previewed, imported as needing review, and shown in the Debt list', async () => {
  const phone = await openWith(sample('spreadsheet.csv'));
  expect(screen.getByText('€1,240.50')).toBeVisible();
  expect(screen.getByText('Mar 25, 2027')).toBeVisible();
  expect(screen.getByText('3 debts will be added')).toBeVisible();
  expect(phone.announced).toContain('3 debts will be added: €3,626.50');
  expect(await phone.fileNames()).toEqual([]);
  expect(await phone.read('debts')).toEqual([]);

  await pressTwice('Import');
  expect(phone.callsTo('repository.write')).toHaveLength(1);
  expect(await phone.read('debts')).toMatchObject([
    {
      confirmedBalance: 124050,
      dueDayOfMonth: 25,
      reviewFlags: ['confirmedBalance', 'dueDate'],
    },
    { creditor: 'Crédit Sauvé', confirmedBalance: 8600 },
    { notes: 'Two months', reviewFlags: ['confirmedBalance'] },
  ]);
  expect(phone.announced).toContain('3 debts imported');
  expect(screen.getByRole('button', { name: 'Debts' })).toBeSelected();
  expect(screen.getByText('Pine Lettings')).toBeVisible();
});

test('dates that could be read two ways wait for an answer', async () => {
  const phone = await openWith(sample('ambiguous-dates.csv'));
  expect(importButton()).toBeDisabled();
  expect(phone.announced).toContain('Which day is “03/04/2027”?');
  await press(/^Day first/);
  await press('Confirmed');
  await press('Import');
  expect(await phone.read('debts')).toMatchObject([
    { dueDate: '2027-04-03', reviewFlags: [] },
    { dueDate: '2027-06-05', reviewFlags: [] },
  ]);
});

async function matchByHand() {
  const phone = await openWith('Art;Gläubiger;Betrag\nStrom;Alder;86,50');
  await press(/^Gläubiger/);
  await press('Creditor', { role: 'radio' });
  await press(/^Betrag/);
  await press('Balance', { role: 'radio' });
  return phone;
}

test('columns can be matched by hand', async () => {
  const phone = await matchByHand();
  await press('Import');
  expect(await phone.read('debts')).toMatchObject([
    { creditor: 'Alder', confirmedBalance: 8650 },
  ]);
  expect(screen.getByRole('button', { name: 'Debts' })).toBeSelected();
});

test('leaving after matching columns by hand asks first', async () => {
  const phone = await matchByHand();
  await press('Choose another file');
  await press('Keep editing');
  expect(phone.callsTo('files.pick')).toHaveLength(1);
  await press('Back');
  await press('Keep editing');
  expect(importButton()).toBeEnabled();
  await press('Back');
  await press('Discard');
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test('a workbook offers its sheets, and each keeps its own ticks', async () => {
  const phone = await openWith(sample('workbook.xlsx'));
  await press('Rook Card', { role: 'checkbox' });
  await press('Sheet: Debts');
  await press('Budget', { role: 'radio' });
  expect(screen.queryByRole('checkbox', { name: 'Rook Card' })).toBeNull();
  await press('Sheet: Budget');
  await press('Debts', { role: 'radio' });
  await press('Import');
  expect(await phone.read('debts')).toMatchObject([
    { creditor: 'Café O’Dell', confirmedBalance: 21430 },
  ]);
});

test('"Latest of each" dates each balance by its row', async () => {
  const phone = await openWith(sample('dated-balances.csv'));
  await press(/^Latest of each/);
  expect(screen.getByText('€4,515.50')).toBeVisible();
  await press('Import');
  expect(await phone.read('statedBalances')).toMatchObject([
    { amount: 81550, day: '2027-01-01' },
    { amount: 370000, day: '2027-01-01' },
  ]);
});

test('every row with a name can be ticked, and the total follows', async () => {
  const phone = await openWith(
    'Creditor,Balance\nALDER ENERGY,5\nBirch,{{cell}} $t(common.ok)\nPine,7.33333\nTotal,64.20\n,9',
    [aDebt()],
  );
  for (const text of [
    /^“{{cell}} \$t\(common.ok\)” under “Balance” can’t be read/,
    /^“7.33333” under “Balance” was rounded/,
    /duplicate of a debt that you already have/,
    '1 row has an amount and no name.',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  for (const name of ['ALDER ENERGY', 'Pine', 'Total']) {
    await press(name, { role: 'checkbox' });
  }
  expect(screen.getByText('€69.20')).toBeVisible();
  await press('Confirmed');
  await press('Import');
  expect(await phone.read('debts')).toMatchObject([
    { creditor: 'Alder Energy' },
    { creditor: 'ALDER ENERGY', reviewFlags: [] },
    { creditor: 'Birch', reviewFlags: ['confirmedBalance'] },
    { creditor: 'Total', confirmedBalance: 6420 },
  ]);
});

const exportOf = (debts, history) =>
  exported(
    'csv',
    { debts, ...history },
    { settings: { currency: 'EUR' }, notes: true },
  );

/** The debt after an export and an import, with the next dates that are due. */
async function carriedOver(debt, history) {
  const phone = await openWith(exportOf([debt], history));
  await press('Import');
  const [imported] = await phone.read('debts');
  return { ...imported, dates: openDates(imported, '2027-01-01', 3) };
}

const paymentFor = (debt, fields) =>
  aPayment(debt, { paidOn: '2027-01-31', ...fields });

test('a monthly due date that February shortened returns to the 31st', async () => {
  const due = { dueDate: '2027-02-28', repeat: 'monthly', dueDayOfMonth: 31 };
  const { dates } = await carriedOver(aDebt(due));
  expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('an agreement goes on from where it was', async () => {
  const debt = aDebt();
  const terms = {
    frequency: 'monthly',
    firstDate: '2027-01-31',
    amount: 3300,
    count: 3,
    total: 10000,
    settles: true,
  };
  expect(
    await carriedOver(debt, {
      agreements: [anAgreement(debt, { ...terms, enteredOn: '2027-01-20' })],
      payments: [paymentFor(debt, { amount: 3300 })],
    }),
  ).toMatchObject({
    confirmedBalance: 50000,
    agreed: { standing: 'inWriting', count: 2, settles: true },
    agreedAmount: 3300,
    agreedLeft: 6700,
    dates: ['2027-02-28', '2027-03-31'],
  });
});

test('a single due date that was paid does not come back overdue', async () => {
  const debt = aDebt({ dueDate: '2027-01-31', desiredMinPayment: 2500 });
  const payments = [paymentFor(debt, { amount: 2500, scheduleNumber: 1 })];
  expect((await carriedOver(debt, { payments })).dates).toEqual([]);
});

test('our own export imports past the size limit of other files', async () => {
  const notes = '信'.repeat(5000);
  const csv = exportOf(Array.from({ length: 400 }, () => aDebt({ notes })));
  expect(Buffer.byteLength(csv)).toBeGreaterThan(6_000_000);
  const phone = await openWith(csv);
  await press('Import');
  expect(await phone.read('debts')).toMatchObject(Array(400).fill({ notes }));
});

test('our own export keeps its flags and statuses', async () => {
  const states = [
    { creditor: '=2+3', reviewFlags: ['dueDate'], pausedUntil: '2027-03-20' },
    { creditor: 'Total', reviewFlags: [], settled: true },
  ];
  const phone = await openWith(
    exported(
      'csv',
      { debts: states.map(aDebt) },
      { settings: { currency: 'EUR' } },
    ),
  );
  expect(screen.queryByText('Are these figures confirmed?')).toBeNull();
  await press('Import');
  expect(await phone.read('debts')).toMatchObject(states);
});

test('a refused file says why, leaves no copy, and another can be chosen', async () => {
  expectLogged('action.Import');
  const phone = await openImport();
  for (const [file, reason] of [
    ['%PDF-1.7', /pick Excel/],
    [`Creditor\n${'a'.repeat(10_001)}`, /limit of 10,000 characters/],
    [sample('workbook.xlsx').subarray(0, 3000), /could not be opened/],
    [Buffer.alloc(5_000_001), /limit of 5 MB/],
    ['', /no debts in it/],
    ['Creditor,Balance (USD)\nA,1', /in USD, and yours are in EUR/],
    [`Creditor\n${'A\n'.repeat(6000)}`, /limit of 6,000 rows/],
  ]) {
    phone.nextPick(file);
    await press(/^Choose (another )?file$/);
    expect(screen.getByText(reason)).toBeVisible();
    expect(phone.announced.at(-1)).toMatch(reason);
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
    expect(await phone.fileNames()).toEqual([]);
  }
  phone.nextPick(sample('clean.csv'));
  await press('Choose file');
  // Cancelling the picker keeps the preview.
  await press('Choose another file');
  expect(importButton()).toBeEnabled();
});

test.each(['files.pick', 'files.readBytes'])(
  'a failure of %s is shown',
  async call => {
    const phone = await openImport();
    phone.nextPick(sample('clean.csv'));
    phone.failNext(call);
    await press('Choose file');
    expect(screen.getByText(/could not be opened/)).toBeVisible();
    expect(await phone.fileNames()).toEqual([]);
  },
);

test('more rows than there is room for are refused until some are unticked', async () => {
  await openWith(sample('clean.csv'), manyDebts(1998));
  expect(
    screen.getByText(/up to 2,000 debts and has room for 2 more/),
  ).toBeVisible();
  expect(importButton()).toBeDisabled();
  await press('Pine Lettings', { role: 'checkbox' });
  expect(importButton()).toBeEnabled();
});

test('2,000 rows mount only a few cards, and fill the app to its limit', async () => {
  const rows = Array.from({ length: 2000 }, (_, at) => `Firm ${at},${at}.50`);
  const phone = await openWith(`Creditor,Balance\n${rows.join('\n')}`);
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
  await press('Import');
  expect(await phone.read('debts')).toHaveLength(2000);
  await press('Settings');
  await press(/Import debts/);
  expect(screen.getByText(/holds up to 2,000 debts/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});

test('a failed write keeps the preview, and can be tried again', async () => {
  const phone = await openWith(sample('clean.csv'));
  phone.failNext('repository.write');
  await press('Import');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await press('Import');
  expect(await phone.read('debts')).toHaveLength(3);
});

test('an interrupted import adds every debt or none, and leaves no file', async () => {
  await atEveryStep(async withFault => {
    const phone = await openImport();
    phone.nextPick(sample('clean.csv'));
    const step = await withFault(phone, async () => {
      await press('Choose file');
      if (screen.queryByRole('button', { name: 'Import' })) {
        await press('Import');
      }
    });
    await restart(phone);
    expect(step ? [0, 3] : [3]).toContain((await phone.read('debts')).length);
    expect(await phone.fileNames()).toEqual([]);
  });
});
