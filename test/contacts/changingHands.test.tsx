import { screen } from '@testing-library/react-native';
import {
  launchWith,
  pickDate,
  press,
  restart,
  tapNotification,
  type,
} from '../support/app';
import { atEveryStep } from '../support/faults';
import { PHOTO } from '../support/phone';
import {
  aDebt,
  aDecision,
  aPayment,
  aSentLetter,
  evidenceWithFiles,
  NOW,
} from '../support/records';
import { lacks, openDebt, pressEach, sees } from './support';

const HERON = { reference: 'HA-7741', phone: '555 0142' };
const alder = aDebt({
  ...HERON,
  collector: 'Heron Agency',
  lastEvidenceNumber: 3,
});
const mistake = aDebt({
  creditor: 'Kestrel',
  confirmedBalance: null,
  lastEvidenceNumber: 1,
});

async function typeOverCollector() {
  const phone = await openDebt({ debts: [alder, aDebt({ creditor: 'Pine' })] });
  await press('Edit');
  await type('Who is collecting', 'Kestrel');
  await type('Reference number', 'KC-1');
  await type('Phone number', '');
  return phone;
}

test('an earlier collector stays, and search and the caller picker find it', async () => {
  const phone = await typeOverCollector();
  await pickDate('Changed on', '2027-03-01');
  await press('Save debt');
  expect(await phone.read('collectors')).toMatchObject([
    { ...HERON, name: 'Heron Agency', until: '2027-03-01' },
  ]);
  sees('Mar 1 · From Heron Agency (HA-7741) to Kestrel (KC-1)');

  await restart(phone);
  await press('On a call');
  sees(/Earlier: Heron Agency · HA-7741 · 555 0142/);
  await pressEach('Close', 'Debts');
  for (const query of ['heron', 'ha-7741', '0142']) {
    await type('Search', query);
    sees('Alder Energy');
    lacks('Pine');
  }

  await pressEach(/Alder Energy/, /Collector changed/);
  await type('Name', 'Heron Ltd');
  await press('Save');
  expect((await phone.read('debts'))[0].earlierCollectors).toMatch(
    /^Heron Ltd/,
  );
  await pressEach(/Collector changed/, 'Delete collector', 'Delete');
  expect((await phone.read('debts'))[0].earlierCollectors).toBe('');
});

test('a correction leaves no earlier collector', async () => {
  const phone = await typeOverCollector();
  await pressEach('Keep the earlier collector', 'Save debt');
  sees(/^Kestrel/);
  expect(await phone.read('collectors')).toEqual([]);
});

describe('"Someone else"', () => {
  async function hostileCallFrom(name) {
    const phone = await launchWith({ debts: [alder] });
    await pressEach(
      'On a call',
      'Someone else',
      'Log this call',
      'Hostile',
      '5',
    );
    await type('Creditor', name);
    return phone;
  }

  test('with a known name is offered that debt, whose check 4 then fails', async () => {
    const phone = await hostileCallFrom('alder energy');
    await press('Save contact');
    sees(/Choose the debt that this is about/);
    await pressEach(/^Alder Energy/, 'Save contact', 'Run quorum');
    expect(await phone.read('debts')).toMatchObject([alder]);
    expect(await phone.read('contacts')).toMatchObject([
      { debtId: alder.id, person: '' },
    ]);
    expect(screen.root).toHaveTextContent(/Contact pressure.{0,3}Fail/);
  });

  test('comes back from a draft whose debt has gone, and is saved', async () => {
    const fields = { creditor: 'Kestrel', about: 'gone', missed: true };
    const phone = await launchWith({
      drafts: [{ id: 'contacts::', debtId: null, fields }],
    });
    await pressEach('Continue', 'Save contact');
    expect(await phone.read('debts')).toMatchObject([{ creditor: 'Kestrel' }]);
  });

  test('can still be a new debt under the same name', async () => {
    const phone = await hostileCallFrom('Alder Energy');
    await pressEach('A new debt', 'Save contact');
    expect(await phone.read('debts')).toHaveLength(2);
  });

  test.each([
    [[], 'Heron Agency', 'Kestrel', 0],
    [['Kestrel is collecting it now'], 'Kestrel', '', 1],
  ])(
    'with a new name can be put on an existing debt, after %j',
    async (ticks, collector, person, earlier) => {
      const phone = await hostileCallFrom('Kestrel');
      await pressEach(
        'Choose a debt from your list',
        /^Alder Energy/,
        ...ticks,
        'Save contact',
      );
      expect(await phone.read('debts')).toMatchObject([{ collector }]);
      expect(await phone.read('contacts')).toMatchObject([
        { debtId: alder.id, person },
      ]);
      expect(await phone.read('collectors')).toHaveLength(earlier);
    },
  );
});

describe('moving', () => {
  const files = evidenceWithFiles(mistake, ['a.jpg']);
  const [item] = files.evidence;
  const letter = aSentLetter(mistake, {
    at: NOW - 864e5,
    checkOn: '2027-03-08',
    evidenceId: item.id,
  });
  const RECORDS = {
    debts: [mistake, alder],
    contacts: [letter],
    ...files,
    photos: { 'a.jpg': PHOTO },
  };
  const owners = async (phone, table) =>
    (await phone.read(table)).map(({ debtId }) => debtId);

  test('a contact takes its wait along, and leaves its evidence', async () => {
    const phone = await openDebt(RECORDS);
    await pressEach(/Letter sent/, 'Move to another debt', /^Alder Energy/);
    sees(/Its evidence stays here/);
    await press('Move');
    lacks(/Letter sent|No answer/);
    expect(await phone.read('contacts')).toEqual([
      { ...letter, debtId: alder.id, evidenceId: null },
    ]);
    await tapNotification(alder.id);
    sees('No answer to your letter of Mar 7');
  });

  test('evidence takes the next number and its files, and loses its links, or nothing changes', () =>
    atEveryStep(async withFault => {
      const phone = await openDebt(RECORDS);
      await pressEach(/^E1 January/, 'Move to another debt', /^Alder Energy/);
      sees(/becomes E4 there.*loses that link/);
      const hit = await withFault(phone, () => press('Move'));
      await restart(phone);
      const [{ debtId, number }] = await phone.read('evidence');
      const [{ evidenceId }] = await phone.read('contacts');
      const [, { lastEvidenceNumber }] = await phone.read('debts');
      expect([debtId, number, evidenceId, lastEvidenceNumber]).toEqual(
        hit && debtId === mistake.id
          ? [mistake.id, 1, item.id, 3]
          : [alder.id, 4, null, 4],
      );
      expect(await owners(phone, 'attachments')).toEqual([debtId]);
      expect(await phone.fileNames()).toContain('photos/a.jpg');
    }));

  test('a debt made by mistake hands everything over and goes, or nothing changes', () =>
    atEveryStep(async withFault => {
      const phone = await openDebt({
        ...RECORDS,
        debts: [
          { ...mistake, notes: 'Rang twice', respondBy: '2027-03-20' },
          alder,
        ],
        decisions: [aDecision(mistake)],
        drafts: [
          {
            id: `contacts:${mistake.id}:`,
            debtId: mistake.id,
            fields: { person: 'Sam' },
          },
        ],
      });
      await pressEach('Edit', 'Merge into another debt', /^Alder Energy/);
      const hit = await withFault(phone, () => press(/as the new collector/));
      await restart(phone);
      const debts = await phone.read('debts');
      const merged = !hit || debts.length === 1;
      for (const table of [
        'contacts',
        'evidence',
        'attachments',
        'decisions',
        'drafts',
      ]) {
        expect(await owners(phone, table)).toEqual([
          (merged ? alder : mistake).id,
        ]);
      }
      expect(debts.at(-1)).toMatchObject(
        merged
          ? {
              collector: 'Kestrel',
              earlierCollectors: 'Heron Agency · HA-7741 · 555 0142',
              notes: 'Rang twice',
              respondBy: '2027-03-20',
              waits: [{ id: letter.id }],
              lastEvidenceNumber: 4,
            }
          : alder,
      );
      expect(await phone.read('contacts')).toMatchObject([
        { evidenceId: item.id },
      ]);
      expect(await phone.fileNames()).toContain('photos/a.jpg');
    }));

  test.each([
    ['a balance', { debts: [{ ...mistake, confirmedBalance: 0 }, alder] }],
    ['a payment', { payments: [aPayment(mistake)] }],
  ])('a debt with %s cannot', async (_name, records) => {
    await openDebt({ ...RECORDS, ...records });
    await press('Edit');
    expect(screen.getByRole('button', { name: 'Delete debt' })).toBeVisible();
    lacks('Merge into another debt');
  });
});
