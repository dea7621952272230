import { screen } from '@testing-library/react-native';
import { launchWith, press, pressTwice, restart, wait } from '../support/app';
import { atEveryStep } from '../support/faults';
import { aContact, aDebt, aDecision, aPayment } from '../support/records';
import { PLAN_LINES } from '../support/summary';

const alder = aDebt({ notes: 'My own note' });
const RECORDS = {
  debts: [alder],
  contacts: [aContact(alder, { confirmedResponse: 'In writing, please' })],
  decisions: [aDecision(alder, { outcome: 'pause' })],
  planLines: PLAN_LINES,
};

async function goToExport() {
  await press('Settings');
  await press(/Export summary/);
}

async function openExport(records = RECORDS, options) {
  const phone = await launchWith(records, options);
  await goToExport();
  return phone;
}

test('every line of the text is shown before it is shared', async () => {
  const phone = await openExport();
  expect(screen.queryByText(/My own note|Monthly income/)).toBeNull();
  await press('Include private notes');
  await press('Include the budget');
  await press('Share');
  const [{ text, mimeType }] = phone.shared;
  expect(mimeType).toBe('text/plain');
  expect(text).toMatch(/Monthly income[^]*My own note[^]*Pausing is advisable/);
  for (const line of text.split('\n').filter(Boolean)) {
    expect(screen.getAllByText(line.trim())[0]).toBeOnTheScreen();
  }
  expect(await phone.fileNames()).toEqual([]);
});

test('the preview follows the format, and file names tell nothing', async () => {
  const phone = await openExport();
  await press('CSV');
  expect(screen.getByText('Confirmed balance: 500.00')).toBeOnTheScreen();
  expect(screen.queryByText(/In writing/)).toBeNull();
  await press('Share');
  await press('PDF');
  expect(screen.getByText(/In writing, please/)).toBeOnTheScreen();
  await press('Share');
  const named = end =>
    expect.stringMatching(`^fernfold-2027-03-08-[0-9a-f]{8}.${end}$`);
  expect(phone.shared).toMatchObject([
    { name: named('csv'), mimeType: 'text/csv', title: 'Fernfold summary' },
    { name: named('pdf'), mimeType: 'application/pdf' },
  ]);
  expect([...phone.shared[0].bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a history that runs over several cards shows each entry once', async () => {
  const payments = Array.from({ length: 15 }, (_, i) =>
    aPayment(alder, { amount: 100 + i }),
  );
  await openExport({ debts: [alder], payments });
  expect(screen.getAllByText(/ · Payment · /)).toHaveLength(15);
  expect(screen.getAllByText('Payments')).toHaveLength(1);
});

test.each([
  ['en-US', 'letter'],
  ['es-MX', 'letter'],
  ['ca-ES', 'a4'],
])('%s prints on %s', async (locale, paper) => {
  const phone = await openExport(RECORDS, { region: { locale } });
  await press('PDF');
  await press('Share');
  expect(phone.printed).toMatchObject([{ paper }]);
});

test('one debt’s export is the same whatever other debts there are', async () => {
  async function exportsOfAlder(others) {
    const payments = others.map(debt => aPayment(debt));
    const phone = await launchWith({
      ...RECORDS,
      debts: [alder, ...others],
      payments,
    });
    await phone.sql("UPDATE payments SET amount = 'x' WHERE debtId = 'broken'");
    await phone.sql("UPDATE debts SET dueDate = 'x' WHERE id = 'broken'");
    await restart(phone);
    await press('Debts');
    await press(/Alder Energy/);
    await press(/Export/);
    await press('Include the budget');
    for (const format of ['Text', 'CSV', 'PDF']) {
      await press(format);
      await press('Share');
    }
    return phone.shared.map(({ text }) => text);
  }

  const alone = await exportsOfAlder([]);
  expect(alone).toEqual(Array(3).fill(expect.stringMatching(/2,?137\.00/)));
  expect(
    await exportsOfAlder([
      aDebt({ creditor: 'Pine', priority: true, desiredMinPayment: 4000 }),
      aDebt({ creditor: 'Orbit' }),
      aDebt({ id: 'broken' }),
    ]),
  ).toEqual(alone);
});

test.each([
  ['Text', 'files.writeText', /The file could not be made/],
  ['PDF', 'printer.toPdf', /The file could not be made/],
  ['CSV', 'sharing.share', /The sharing menu did not open/],
])(
  '%s: when %s throws, it says so and leaves no file',
  async (format, call, message) => {
    const phone = await openExport();
    await press(format);
    phone.failNext(call);
    await press('Share');
    expect(screen.getByText(message)).toBeVisible();
    expect(phone.announced.at(-1)).toMatch(message);
    expect(await phone.fileNames()).toEqual([]);
    await press('Share');
    expect(screen.queryByText(message)).toBeNull();
    expect(phone.shared).toHaveLength(1);
  },
);

test('two taps open one share sheet, and cancelling keeps nothing', async () => {
  const phone = await openExport();
  phone.nextShare('cancelled');
  await pressTwice('Share');
  expect(phone.shared).toHaveLength(1);
  expect(await phone.fileNames()).toEqual([]);
});

test('a share sheet that never answers keeps nobody waiting', async () => {
  const phone = await openExport();
  phone.holdNext('sharing.share');
  await press('Share');
  await wait(1000);
  await press('Share');
  expect(phone.callsTo('sharing.share')).toHaveLength(2);
  // The first sheet may still be open, and needs its file.
  expect(await phone.fileNames()).toHaveLength(1);
});

test('a file that was handed over is not overwritten by a fuller one', async () => {
  const phone = await openExport();
  phone.nextShare('handedOver');
  await press('Share');
  await press('Include private notes');
  await press('Share');
  expect(await phone.fileNames()).toEqual([`outbox/${phone.shared[0].name}`]);
  expect(phone.shared[1].name).not.toBe(phone.shared[0].name);
});

test('no file is left after a restart, wherever the export stops', () =>
  atEveryStep(async withFault => {
    const phone = await openExport();
    await withFault(phone, () => press('Share'));
    await restart(phone);
    expect(await phone.fileNames()).toEqual([]);
  }));

test('a failed read offers nothing to share, and an unreadable row is counted', async () => {
  const phone = await launchWith(RECORDS);
  await phone.sql("UPDATE contacts SET tone = 'x'");
  phone.failNext('repository.read');
  await goToExport();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await press('Try again');
  expect(screen.getByText(/1 entry can’t be read/)).toBeOnTheScreen();
});

test('with no debts it leads to adding one', async () => {
  await openExport({});
  expect(screen.getByText('Nothing to export yet')).toBeVisible();
  await press('Add debt');
  expect(screen.getByLabelText('Creditor')).toBeVisible();
});
