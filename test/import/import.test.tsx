import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { launchWith, press, pressTwice, restart } from '../support/app';
import { atEveryStep } from '../support/faults';
import { aDebt, someSettings } from '../support/records';
import { exported } from '../support/summary';

const sample = name => readFileSync(`test/cases/import/${name}.csv`);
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
  const phone = await openWith(sample('spreadsheet'));
  expect(screen.getByText('€1,240.50')).toBeVisible();
  expect(screen.getByText('Mar 25, 2027')).toBeVisible();
  expect(screen.getByText('2 title or totals rows are skipped.')).toBeVisible();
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
  const phone = await openWith(sample('ambiguous-dates'));
  expect(importButton()).toBeDisabled();
  expect(phone.announced).toContain(
    'How should “03/04/2027” under “Due” be read?',
  );
  await press('Day first: Apr 3, 2027');
  await press('Confirmed');
  await press('Import');
  expect(await phone.read('debts')).toMatchObject([
    { dueDate: '2027-04-03', reviewFlags: [] },
    { dueDate: '2027-06-05', reviewFlags: [] },
  ]);
});

test('columns can be matched by hand', async () => {
  const phone = await openWith('Gläubiger;Betrag\nAlder;86,50');
  await press(/Gläubiger/);
  await press('Creditor', { role: 'radio' });
  await press(/Betrag/);
  await press('Balance', { role: 'radio' });
  await press('Import');
  expect(await phone.read('debts')).toMatchObject([
    { creditor: 'Alder', confirmedBalance: 8650 },
  ]);
});

test('an unreadable row is listed, and a duplicate is added only when ticked', async () => {
  const phone = await openWith(
    'Creditor,Balance\nALDER ENERGY,5\nBirch,lots\nPine,7',
    [aDebt()],
  );
  expect(screen.getByText('Line 3')).toBeVisible();
  expect(screen.getByText(/“lots” under “Balance”/)).toBeVisible();
  expect(
    screen.getByText(/duplicate of a debt that you already have/),
  ).toBeVisible();
  expect(phone.announced).toContain(
    '1 debt will be added. 1 row can’t be read.',
  );
  await press('ALDER ENERGY', { role: 'checkbox' });
  await press('Pine', { role: 'checkbox' });
  await press('Import');
  expect((await phone.read('debts')).map(debt => debt.creditor)).toEqual([
    'Alder Energy',
    'ALDER ENERGY',
  ]);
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
  const phone = await openImport();
  for (const [file, reason] of [
    [Buffer.from('Creditor\nCrédit', 'latin1'), /pick CSV UTF-8/],
    [Buffer.alloc(5_000_001), /limit of 5 MB/],
    ['', /no debts in it/],
    ['Creditor,Balance (USD)\nA,1', /in USD, and yours are in EUR/],
    [`Creditor\n${'A\n'.repeat(2001)}`, /limit of 2,000 debts/],
  ]) {
    phone.nextPick(file);
    await press(/^Choose (another )?file$/);
    expect(screen.getByText(reason)).toBeVisible();
    expect(phone.announced.at(-1)).toMatch(reason);
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
    expect(await phone.fileNames()).toEqual([]);
  }
  phone.nextPick(sample('clean'));
  await press('Choose another file');
  // Cancelling the picker keeps the preview.
  await press('Choose another file');
  expect(importButton()).toBeEnabled();
});

test.each(['files.pick', 'files.readText'])(
  'a failure of %s is shown',
  async call => {
    const phone = await openImport();
    phone.nextPick(sample('clean'));
    phone.failNext(call);
    await press('Choose file');
    expect(screen.getByText(/could not be opened/)).toBeVisible();
    expect(await phone.fileNames()).toEqual([]);
  },
);

test('more rows than there is room for are refused until some are unticked', async () => {
  await openWith(sample('clean'), manyDebts(1998));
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
  const phone = await openWith(sample('clean'));
  phone.failNext('repository.write');
  await press('Import');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await press('Import');
  expect(await phone.read('debts')).toHaveLength(3);
});

test('an interrupted import adds every debt or none, and leaves no file', async () => {
  await atEveryStep(async withFault => {
    const phone = await openImport();
    phone.nextPick(sample('clean'));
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
