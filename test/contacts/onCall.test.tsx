import { screen } from '@testing-library/react-native';
import {
  launchWith,
  leave,
  press,
  restart,
  shown,
  type,
  wait,
} from '../support/app';
import { atEveryStep } from '../support/faults';
import { planted } from '../support/log';
import { aContact, aDebt, aRule, NOW } from '../support/records';
import { lacks, pressEach, sees } from './support';

const debt = aDebt({
  confirmedBalance: 124050,
  disputedAmount: 50000,
  collector: 'Northgate',
  reference: 'AE-42',
});
const other = aDebt({ creditor: 'Harbor Dental' });

async function takeCall(records = { debts: [debt] }) {
  const phone = await launchWith(records);
  await press('On a call');
  return phone;
}

async function startLogging() {
  await press('Log this call');
  await press('Hostile');
  await press('5');
}

test('six taps from Home log a call, and Back leads home', async () => {
  const phone = await takeCall({ debts: [debt, other] });
  await press(/Alder Energy/);
  sees(/I can’t agree to anything/);
  await startLogging();
  await press('Save contact');
  expect(await phone.read('contacts')).toMatchObject([
    { debtId: debt.id, at: NOW, channel: 'call', amountMentioned: null },
  ]);
  sees('Call · Hostile');
  await press('Back');
  sees('Next due dates');
});

test('the figures, last response and enabled rules are at hand', async () => {
  await takeCall({
    debts: [debt],
    contacts: [
      aContact(debt, { at: NOW - 864e5, confirmedResponse: 'Write to me' }),
      aContact(debt),
    ],
    rules: [aRule(), aRule({ id: 'housing', kind: 'housing', enabled: false })],
  });
  [
    '$1,240.50',
    '$500.00',
    'AE-42',
    'Northgate',
    '“Write to me” · Mar 7',
    'Sleep on it first',
    'No promising under pressure',
  ].forEach(sees);
  expect(screen.queryByText(/housing money/)).toBeNull();
});

test('a threat noted during a call comes back as theirs, also after a kill', async () => {
  // Jest's phone has 200% text, which leaves no room for the script above the keyboard.
  const phone = await restart(await launchWith({ debts: [debt] }), {
    textScale: 0.5,
  });
  await press('On a call');
  await type('Confirmed response', 'Write to me');
  expect(screen.getAllByText(/send me that in writing/)).toHaveLength(1);
  await type('What they said', 'Pay or we visit', { stay: true });
  expect(screen.getAllByText(/send me that in writing/)).toHaveLength(2);
  await leave();
  await restart(phone);
  await press('Continue');
  await startLogging();
  await pressEach('Save contact', 'Back', 'On a call');
  expect(screen.root).toHaveTextContent(
    /Last time they said“Pay or we visit” · Mar 8Last time you said“Write to me”/,
  );
});

test('each missed call takes one tap, and Undo takes back the last', async () => {
  const phone = await takeCall();
  await press('Missed call');
  await wait(60_000);
  await press('Missed call');
  sees('2 missed calls logged, the last at 12:01');
  await press('Undo');
  expect(await phone.read('contacts')).toMatchObject([
    { at: NOW, missed: true, tone: null, pressure: null },
  ]);
  await press('Undo');
  lacks(/logged/);
  expect(await phone.read('contacts')).toEqual([]);
});

test('with large text the script comes before the name, and can be called up beside the fields', async () => {
  await takeCall();
  const texts = screen.getAllByText(/Alder Energy|can’t agree/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    expect.stringMatching(/can’t agree/),
    'Alder Energy',
  ]);
  await press('What you can say');
  sees(/can’t agree[^]*in writing[^]*reference/);
});

test('a doubtful figure is never shown as confirmed', async () => {
  const reviewFlags = ['confirmedBalance', 'disputedAmount'];
  await takeCall({ debts: [{ ...debt, reviewFlags }] });
  await type('Amount mentioned', '2000');
  ['$1,240.50 needs review', '$500.00 needs review'].forEach(sees);
  expect(screen.getAllByText('Not confirmed')).toHaveLength(2);
  expect(screen.queryByText(/^Confirmed|more than you/)).toBeNull();
});

test('a call can be logged while its history cannot be read', async () => {
  const phone = await launchWith({ debts: [debt] });
  jest
    .spyOn(phone.services.repository, 'read')
    .mockRejectedValue(planted(new Error('Unreadable')));
  await press('On a call');
  sees(/could not be read/);
  await startLogging();
  await press('Save contact');
  expect(await phone.read('contacts')).toHaveLength(1);
});

test('a typed amount survives a closed sheet and a change of caller', async () => {
  const phone = await takeCall({ debts: [debt, other] });
  await press(/Harbor Dental/);
  await type('Amount mentioned', '1450', { stay: true });
  await press('Log this call');
  expect(shown('Amount mentioned')).toBe('$1,450.00');
  await press('Close');
  await press('Change caller');
  await press(/Alder Energy/);
  sees('$209.50 more than you have confirmed');
  await startLogging();
  await press('Save contact');
  sees(/Mentioned \$1,450\.00/);
  expect(await phone.read('contacts')).toMatchObject([{ debtId: debt.id }]);
});

test('an unclear amount is kept as typed, and leaving it asks first', async () => {
  await takeCall();
  await type('Amount mentioned', '1.450');
  await press('Log this call');
  sees(/ambiguous/);
  await press('Close');
  await press('Back');
  await press('Keep editing');
  expect(shown('Amount mentioned')).toBe('1.450');
  await press('Back');
  await press('Discard');
  sees('Next due dates');
});

describe('an earlier draft is not mixed into this call', () => {
  const fields = { tone: 'calm', pressure: 0, amountMentioned: '$1.00' };
  const drafts = [{ id: `contacts:${debt.id}:`, debtId: debt.id, fields }];

  test.each([
    [
      ['Finish it first', 'Save contact', 'Log this call'],
      [100, 900],
    ],
    [['Discard'], [900]],
  ])('%j', async (taps, amounts) => {
    const phone = await takeCall({ debts: [debt], drafts });
    await type('Amount mentioned', '9');
    for (const name of ['Log this call', ...taps, 'Hostile', '5']) {
      await press(name);
    }
    await press('Save contact');
    const contacts = await phone.read('contacts');
    expect(contacts.map(contact => contact.amountMentioned)).toEqual(amounts);
  });
});

describe('someone else', () => {
  test('needs a name, which is kept in the draft and becomes a debt', async () => {
    const phone = await takeCall();
    await press('Someone else');
    expect(screen.queryByText('$1,240.50')).toBeNull();
    await type('Amount mentioned', '80');
    await startLogging();
    await press('Save contact');
    sees(/Enter a name/);
    await type('Creditor', 'O’Dell');
    await leave();
    phone.set({ now: NOW + 36e5 });
    await restart(phone);
    await press('Continue');
    await press('Save contact');
    const [, added] = await phone.read('debts');
    expect(added).toMatchObject({ creditor: 'O’Dell', confirmedBalance: null });
    expect(await phone.read('contacts')).toMatchObject([
      { debtId: added.id, at: NOW, amountMentioned: 8000 },
    ]);
    expect(await phone.read('drafts')).toEqual([]);
    ['O’Dell', 'Contact log'].forEach(sees);
  });

  test('is saved whole or stays a draft, whatever step fails', () =>
    atEveryStep(async withFault => {
      const phone = await takeCall({});
      await startLogging();
      await type('Creditor', 'O’Dell');
      await wait(1000);
      await withFault(phone, () => press('Save contact'));
      await restart(phone);
      const { length } = await phone.read('debts');
      expect(await phone.read('contacts')).toHaveLength(length);
      expect(await phone.read('drafts')).toHaveLength(1 - length);
    }));

  test('makes no new debt at the limit, but can still be about one of them', async () => {
    const rest = Array.from({ length: 1999 }, () => aDebt());
    const phone = await takeCall({ debts: [...rest, other] });
    await press('Someone else');
    await startLogging();
    await type('Creditor', 'O’Dell');
    await press('Save contact');
    expect(screen.getByText(/up to 2,000 debts/)).toBeVisible();
    await type('Creditor', 'Harbor');
    await press(/^Harbor Dental/);
    await press('Save contact');
    expect(await phone.read('contacts')).toMatchObject([{ debtId: other.id }]);
  });
});
