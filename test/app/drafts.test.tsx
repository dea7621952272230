// Whatever was being typed when the app was killed is offered back.
import { screen } from '@testing-library/react-native';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import {
  launch,
  launchWith,
  leave,
  press,
  restart,
  shown,
  type,
  wait,
} from '../support/app';
import { createPhone } from '../support/phone';
import { aContact, aDebt, aRule, NOW } from '../support/records';
import { version1File } from '../upgrade/support';

const debt = aDebt();
const other = aDebt({ creditor: 'Harbor Dental' });

const offered = () =>
  screen.queryAllByText(/^You were/).map(({ props }) => props.children);

async function kill(phone) {
  await wait(500);
  await restart(phone);
}

async function killAndResume(phone, sentence) {
  await kill(phone);
  expect(offered()).toEqual([expect.stringContaining(sentence)]);
  await press('Continue');
}

describe('On a call', () => {
  test('comes back with its amount and its time', async () => {
    const phone = await launchWith({ debts: [debt] });
    await press('On a call');
    await type('Amount mentioned', '740', { stay: true });
    phone.set({ now: NOW + 36e5 });
    await killAndResume(phone, 'on a call');
    expect(shown('Amount mentioned')).toBe('740');
    for (const name of ['Log this call', 'Hostile', '5', 'Save contact']) {
      await press(name);
    }
    expect(await phone.read('contacts')).toMatchObject([
      { debtId: debt.id, at: NOW, amountMentioned: 74000 },
    ]);
    expect(await phone.read('drafts')).toEqual([]);
  });

  test('is offered once, after a closed sheet and a change of caller', async () => {
    const phone = await launchWith({ debts: [debt] });
    await press('On a call');
    await type('Amount mentioned', '740');
    await press('Log this call');
    await press('Close');
    await press('Someone else');
    await killAndResume(phone, 'on a call');
    expect(screen.getByText(/don’t need to know who/)).toBeVisible();
    expect(shown('Amount mentioned')).toBe('$740.00');
    await press('Back');
    await press('Discard');
    expect(offered()).toEqual([]);
  });

  test('leaves nothing when nothing was typed', async () => {
    const phone = await launchWith({ debts: [debt] });
    await press('On a call');
    await leave();
    expect(await phone.read('drafts')).toEqual([]);
  });
});

describe('the quorum', () => {
  test('offers only what came after the last save, but with every input', async () => {
    const phone = await launchWith({ debts: [debt] });
    await press(/^Run quorum/);
    await press('General');
    await type('Proposed payment', '50', { stay: true });
    await wait(500);
    await press('Save decision');
    await type('Proposed payment', '50');
    await wait(500);
    expect(await phone.read('drafts')).toEqual([]);

    await type('Available funds', '900');
    await killAndResume(phone, 'running the quorum');
    await press('Save decision');
    expect((await phone.read('decisions'))[1]).toMatchObject({
      proposedAmount: 5000,
      availableFunds: 90000,
      source: 'general',
    });
    expect(screen.queryByText(/not saved yet/)).toBeNull();
    await press('Back');
    expect(offered()).toEqual([]);
  });

  test.each([
    ['Continue', '$900.00'],
    ['Discard', ''],
  ])(
    'asks about the draft of a debt that is picked later: %s',
    async (answer, funds) => {
      const phone = await launchWith({ debts: [debt, other] });
      await press(/^Run quorum/);
      await press(/Alder Energy/);
      await type('Available funds', '900');
      await kill(phone);
      await press(/^Run quorum/);
      await press(/Harbor Dental/);
      await type('Proposed payment', '50');
      await wait(500);
      await press(/^Change debt/);
      await press(/Alder Energy/);
      await press(answer);
      await killAndResume(phone, 'running the quorum');
      expect(shown('Proposed payment')).toBe('$50.00');
      expect(shown('Available funds')).toBe(funds);
    },
  );
});

test('the plan comes back under its cost sheet', async () => {
  const phone = await launchWith({ debts: [debt] });
  await press(/^Monthly plan/);
  await type('Income', '2000');
  await press('Add cost');
  await type('Name of the cost', 'Childcare');
  await killAndResume(phone, 'adding a cost');
  await type('Amount', '120');
  await press('Add to the list');
  await killAndResume(phone, 'monthly plan');
  await press('Save plan');
  expect(await phone.read('planLines')).toMatchObject([
    { amount: 200000 },
    { label: 'Childcare', amount: 12000 },
  ]);
  await kill(phone);
  expect(offered()).toEqual([]);
});

test.each([
  ['Add rule', 'writing a rule', ['Sleep on it first', 'Ask my sister']],
  [/^Edit/, 'editing a rule', ['Ask my sister']],
])('a rule comes back: %s', async (action, sentence, texts) => {
  const phone = await launchWith({ rules: [aRule()] });
  await press('Rules');
  await press(action);
  await type('Your rule', 'Ask my sister');
  await killAndResume(phone, sentence);
  await press('Save rule');
  expect((await phone.read('rules')).flatMap(({ text }) => text || [])).toEqual(
    texts,
  );
  expect(await phone.read('drafts')).toEqual([]);
});

test.each([
  ['Edit', 'Notes', 'editing this debt'],
  [/^Call/, 'Person', 'editing a contact'],
])('the draft of an edit says so: %s', async (action, field, sentence) => {
  const phone = await launchWith({ debts: [debt], contacts: [aContact(debt)] });
  await press('Debts');
  await press(/Alder Energy/);
  await press(action);
  await type(field, 'Billing');
  await killAndResume(phone, sentence);
  expect(shown(field)).toBe('Billing');
});

test('a giant paste stops neither other fields nor its own earlier text being kept', async () => {
  const phone = await launchWith({});
  await press('Add debt');
  await type('Notes', 'Rang twice');
  await wait(500);
  await type('Notes', 'x'.repeat(610_000));
  await type('Creditor', 'Alder');
  await killAndResume(phone, 'writing down a debt');
  expect([shown('Creditor'), shown('Notes')]).toEqual(['Alder', 'Rang twice']);
});

test('amounts are read at face value after two changes of currency, and a note is left alone', async () => {
  const phone = await launchWith({});
  await press('Add debt');
  await type('Creditor', '$5.00');
  await type('Confirmed balance', '1250');
  await kill(phone);
  await press('Settings');
  for (const code of ['KWD', 'JPY']) {
    await press(/^Currency/);
    await type('Search', code);
    await press(new RegExp(`^${code}`));
    await press('Change currency');
  }
  await killAndResume(phone, 'writing down a debt');
  expect(shown('Confirmed balance')).toBe('¥1,250');
  await press('Save debt');
  expect(await phone.read('debts')).toMatchObject([
    { creditor: '$5.00', confirmedBalance: 1250 },
  ]);
});

test('so is one that version 1 left in an earlier currency', async () => {
  const phone = createPhone();
  await phone.disk.set(
    DATABASE_FILE,
    await version1File(
      `UPDATE drafts SET fields = '{"amountMentioned":"₩1,250"}';
       UPDATE settings SET currency = 'USD', exponent = 2, language = 'en';
       UPDATE device SET lockOn = 0`,
    ),
  );
  await launch(phone);
  await press('Continue');
  expect(shown('Amount mentioned')).toBe('$1,250.00');
});
