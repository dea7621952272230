import { fireEvent, screen } from '@testing-library/react-native';
import {
  launchWith,
  pickDate,
  press,
  settle,
  shown,
  type,
} from '../support/app';
import { aPng } from '../support/documents';
import { aContact, aDebt, aPayment } from '../support/records';
import { button, open, recordWith, savedFiles } from './support';

const CITED = 'Evidence: E4 January statement';

test('a contact adds its evidence without losing what was typed', async () => {
  const phone = await launchWith({ debts: [aDebt()] });
  await open('Add contact', 'Channel: Call', 'Letter', 'Calm', '1');
  await pickDate('Date and time', '2027-02-20T09:00');
  await type('Person', 'Desk 4');
  for (const name of ['Attach evidence', 'Add photo', 'Save evidence']) {
    await press(name);
  }
  expect(shown('Person')).toBe('Desk 4');
  await press('Save contact');
  const [item] = await phone.read('evidence');
  expect(item).toMatchObject({ type: 'letter', datedOn: '2027-02-20' });
  expect(await phone.read('contacts')).toMatchObject([
    { person: 'Desk 4', evidenceId: item.id },
  ]);
  expect(await savedFiles(phone)).toHaveLength(1);
  expect(screen.getByText('Evidence: E1 February letter')).toBeVisible();
});

test('a contact points to an item, opens its pages, and lets it go', async () => {
  const record = recordWith({ 'a.png': aPng(30, 40) });
  const phone = await launchWith({
    ...record,
    contacts: [aContact(record.debts[0])],
  });
  await open(/Call · Neutral/, 'Attach evidence', /E4 January/, 'View pages');
  expect(screen.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
  await press('Close');
  await press('Save contact');
  expect(screen.getByText(CITED)).toBeVisible();
  for (const name of [/Call · Neutral/, CITED, 'None', 'Save contact']) {
    await press(name);
  }
  expect(await phone.read('contacts')).toMatchObject([{ evidenceId: null }]);
  expect(await phone.read('evidence')).toHaveLength(1);
});

test.each([
  ['in its form', ['Attach evidence', 'Save evidence', 'Save payment']],
  [
    'once it is saved',
    ['Save payment', 'Add receipt as evidence', 'Save evidence'],
  ],
])('a payment gets its receipt %s', async (_when, taps) => {
  const phone = await launchWith({ debts: [aDebt()] });
  await open('Record payment');
  await type('Amount paid', '50');
  for (const name of taps) {
    await press(name);
  }
  const [item] = await phone.read('evidence');
  expect(item.type).toBe('receipt');
  expect(await phone.read('payments')).toMatchObject([
    { amount: 5000, evidenceId: item.id },
  ]);
  expect(button('Add receipt as evidence')).toBeNull();
});

test('a form that is open twice keeps its photo when the other copy discards the draft', async () => {
  const phone = await launchWith({ debts: [aDebt()] });
  await open('Record payment');
  await type('Amount paid', '50');
  await press('Save payment');
  const addReceipt = button('Add receipt as evidence');
  await press('Add evidence');
  await press('Add photo');
  await settle(() => fireEvent.press(addReceipt));
  for (const name of ['Discard', 'Close', 'Save evidence']) {
    await press(name);
  }
  expect(await savedFiles(phone)).toHaveLength(1);
});

test('deleting an item clears the links to it, in a waiting draft too', async () => {
  const record = recordWith({});
  const [debt] = record.debts;
  const link = { evidenceId: record.evidence[0].id };
  const phone = await launchWith({
    ...record,
    contacts: [aContact(debt, link)],
    payments: [aPayment(debt, link)],
    drafts: [
      {
        id: `contacts:${debt.id}:`,
        debtId: debt.id,
        fields: { ...link, person: 'Sam' },
      },
    ],
  });
  await open(/^E4 January/, 'Delete evidence', 'Delete');
  expect(await phone.read('contacts')).toMatchObject([{ evidenceId: null }]);
  expect(await phone.read('payments')).toMatchObject([{ evidenceId: null }]);
  expect(await phone.read('drafts')).toMatchObject([
    { fields: { evidenceId: null, person: 'Sam' } },
  ]);
  expect(button(/Call · Neutral/)).not.toHaveTextContent(/Evidence/);
});
