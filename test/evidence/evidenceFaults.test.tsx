import { HISTORY_TABLES } from '@/domain/records';
import { launchWith, press, restart, type, wait } from '../support/app';
import { atEveryStep } from '../support/faults';
import { aDocument, aPng } from '../support/documents';
import {
  aCharge,
  aContact,
  aCredit,
  aDebt,
  aDecision,
  anAgreement,
  anEarlierCollector,
  aPayment,
  evidenceWithFiles,
  someSettings,
} from '../support/records';
import { choose, open, openStored, savedFiles } from './support';

const PHOTO = aPng(30, 40);

async function openDebt() {
  const debt = aDebt({ dueDate: '2027-03-25', disputedAmount: 100 });
  const phone = await launchWith({
    settings: [someSettings({ remindersOn: true })],
    debts: [debt],
    contacts: [aContact(debt)],
    ...evidenceWithFiles(debt, ['old.jpg']),
    decisions: [aDecision(debt)],
    payments: [aPayment(debt)],
    charges: [aCharge(debt)],
    credits: [aCredit(debt)],
    collectors: [anEarlierCollector(debt)],
    agreements: [anAgreement(debt, { standing: 'offered', scheduleNumber: 0 })],
    drafts: [
      { id: `payments:${debt.id}:`, debtId: debt.id, fields: { note: 'x' } },
    ],
    photos: { 'old.jpg': PHOTO },
  });
  await open();
  return phone;
}

/** Each photo as 'old' or 'new', after checking that files and rows match one for one. */
async function photosOn(phone) {
  const names = await savedFiles(phone);
  return names.map(name => (name === 'old.jpg' ? 'old' : 'new')).sort();
}

test.each([
  {
    change: 'saving with a photo',
    taps: ['Add evidence', 'Add photo', 'Save evidence'],
    after: ['new', 'old'],
  },
  {
    change: 'removing a page',
    taps: [/January statement/, 'Remove page 1', 'Save evidence'],
    after: [],
  },
  {
    change: 'deleting evidence',
    taps: [/January statement/, 'Delete evidence', 'Delete'],
    after: [],
  },
])('$change happens wholly or not at all', async ({ taps, after }) => {
  const [openForm, prepare, confirm] = taps;
  await atEveryStep(async withFault => {
    const phone = await openDebt();
    await press(openForm);
    await type('Title', 'Final notice');
    await press(prepare);
    await wait(1000);
    const step = await withFault(phone, () => press(confirm));
    await restart(phone);
    const undone = step === 'repository.write';
    expect(await photosOn(phone)).toEqual(undone ? ['old'] : after);
    expect(await phone.read('drafts')).toHaveLength(undone ? 2 : 1);
  });
});

test.each([
  ['taking a photo', () => press('Add photo')],
  [
    'choosing files',
    phone =>
      choose(phone, { 'a.png': PHOTO, 'b.pdf': aDocument('statement.pdf') }),
  ],
  ['sharing', () => press('Share files')],
])('%s leaves no stray or missing file', async (_change, act) => {
  await atEveryStep(async withFault => {
    const phone = await openStored({ 'old.jpg': PHOTO });
    await withFault(phone, () => act(phone));
    await restart(phone);
    expect(await photosOn(phone)).toEqual(['old']);
  });
});

test('deleting a debt takes everything with it, or nothing', async () => {
  const tables = [...HISTORY_TABLES, 'drafts', 'reminders'];
  const steps = await atEveryStep(async withFault => {
    const phone = await openDebt();
    await press('Edit');
    await press('Delete debt');
    const step = await withFault(phone, () => press('Delete'));
    await restart(phone);
    const left = step === 'repository.write' ? 1 : 0;
    for (const table of ['debts', ...tables]) {
      expect(await phone.read(table)).toHaveLength(left);
    }
    expect(await photosOn(phone)).toHaveLength(left);
    expect(await phone.reminders()).toHaveLength(left);
  });
  expect(steps.sort()).toEqual([
    'files.remove',
    'files.remove',
    'repository.write',
    'scheduler.cancel',
  ]);
});
