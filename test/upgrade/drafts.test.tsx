// Each draft is written as version 1's form stored it.
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { launch, press } from '../support/app';
import { createPhone } from '../support/phone';
import { version1File } from './support';

const at = '2027-03-01T10:00';
const instant = new Date(at).getTime();
const call = { at, opening: { shown: at, instant }, tone: 'calm', pressure: 1 };

test.each([
  [
    'debt::',
    { creditor: 'Birch', confirmedBalance: '$12.50' },
    'debts',
    { creditor: 'Birch', confirmedBalance: 1250 },
  ],
  [
    'debt:pine:',
    { confirmedBalance: '77', notes: 'Typed' },
    'debts',
    { id: 'pine', confirmedBalance: 7700, notes: 'Typed' },
  ],
  [
    'contact::',
    { ...call, creditor: 'Birch', amountMentioned: '740' },
    'contacts',
    { at: instant, amountMentioned: 74000 },
  ],
  [
    'contact:pine:',
    { ...call, amountMentioned: '', confirmedResponse: 'Typed' },
    'contacts',
    { debtId: 'pine', direction: null, confirmedResponse: 'Typed' },
  ],
  [
    'contact:pine:sample-8',
    { person: 'Typed' },
    'contacts',
    { id: 'sample-8', person: 'Typed' },
  ],
  [
    'payment:pine:',
    { amount: '$1.25', paidOn: '2027-03-07', note: 'Typed' },
    'payments',
    { amount: 125, paidOn: '2027-03-07', note: 'Typed' },
  ],
  [
    'payment:pine:sample-10',
    { amount: '3' },
    'payments',
    { id: 'sample-10', amount: 300 },
  ],
  [
    'evidence:pine:',
    { title: 'Typed', photoPath: 'gone.jpg' },
    'evidence',
    { debtId: 'pine', title: 'Typed', type: 'other', number: 2 },
  ],
  [
    'evidence:debt-1:evidence-3',
    { body: 'Typed' },
    'evidence',
    { id: 'evidence-3', body: 'Typed' },
  ],
])('the draft %s resumes and saves', async (id, fields, table, saved) => {
  const [form, debtId] = id.split(':');
  const phone = createPhone();
  await phone.disk.set(
    DATABASE_FILE,
    await version1File(
      `UPDATE drafts SET id = '${id}', debtId = nullif('${debtId}', ''), fields = '${JSON.stringify(fields)}'`,
    ),
  );
  await launch(phone);
  await press('Continue');
  await press(`Save ${form}`);
  expect(await phone.read(table)).toContainEqual(
    expect.objectContaining(saved),
  );
  expect(await phone.read('drafts')).toEqual([]);
  expect(await phone.read('attachments')).toHaveLength(1);
});
