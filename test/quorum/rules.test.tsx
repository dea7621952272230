import { screen } from '@testing-library/react-native';
import { launchWith, press, pressTwice, restart, type } from '../support/app';
import { outcome, propose, results, soundDebt } from '../support/quorum';
import { aContact, aRule, someEvidence } from '../support/records';

const HOUSING = 'No paying with housing money';
const PRESSURE = 'No promising under pressure';
const toggle = name => screen.getByRole('switch', { name });
const customRules = async phone =>
  (await phone.read('rules')).filter(({ kind }) => kind === 'custom');

async function openRules(records = {}) {
  const phone = await launchWith(records);
  await press('Rules');
  return phone;
}

test('the four built-in rules start on, can only be switched, and stay switched', async () => {
  const phone = await openRules();
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  await press(HOUSING);
  await restart(phone);
  await press('Rules');
  expect(toggle(HOUSING)).not.toBeChecked();
});

test('a switch that could not be saved says so and stays as it was', async () => {
  const phone = await openRules();
  phone.failNext('repository.write');
  await press(HOUSING);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(toggle(HOUSING)).toBeChecked();
});

test('switching the pressure rule off removes its warning, but the check still fails', async () => {
  const debt = soundDebt();
  await openRules({
    debts: [debt],
    evidence: [someEvidence(debt)],
    contacts: [aContact(debt, { pressure: 4 })],
  });
  await press(PRESSURE);
  await press('Home');
  await press('Run quorum');
  await propose();
  expect(screen.queryByText(PRESSURE)).toBeNull();
  expect(results()).toBe('Pass Pass Pass Fail Pass');
  expect(outcome()).toBe('Pausing is advisable');
});

test('a custom rule is added once, switched, edited and deleted, and its text stays text', async () => {
  const phone = await openRules();
  await press('Add rule');
  await type('Your rule', ' Ask Sam ');
  await pressTwice('Save rule');
  await press('Ask Sam');

  const text = '<b>x</b> {{rule}} $t(common.ok)';
  await press('Edit: Ask Sam');
  await type('Your rule', text);
  await press('Save rule');
  expect(await customRules(phone)).toMatchObject([{ text, enabled: false }]);

  await press(`Delete: ${text}`);
  expect(
    screen.getByText(`“${text}” will be deleted.`, { exact: false }),
  ).toBeVisible();
  await press('Cancel');
  await press(`Delete: ${text}`);
  await press('Delete');
  expect(await customRules(phone)).toEqual([]);
  expect(screen.getAllByRole('switch')).toHaveLength(4);
});

test('a blank rule, a long one and a failed write each keep the sheet open', async () => {
  const phone = await openRules();
  await press('Add rule');
  await type('Your rule', '  ');
  await press('Save rule');
  expect(screen.getByText(/Write the rule/)).toBeVisible();
  await type('Your rule', 'x'.repeat(301));
  await press('Save rule');
  expect(screen.getByText(/limit is 300 characters/)).toBeVisible();
  await type('Your rule', 'x'.repeat(300));
  phone.failNext('repository.write');
  await press('Save rule');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await press('Close');
  await press('Keep editing');
  await press('Save rule');
  expect(await customRules(phone)).toMatchObject([{ text: 'x'.repeat(300) }]);
});

test('unreadable rules are counted, and a built-in one counts as on until it is switched', async () => {
  const phone = await launchWith({
    rules: [aRule(), aRule({ id: 'housing', kind: 'housing', text: '' })],
  });
  await phone.sql(
    "UPDATE rules SET createdAt = 'odd' WHERE kind IN ('custom', 'housing')",
  );
  await restart(phone);
  await press('Rules');
  expect(screen.getByText(/^2 rules can’t be read/)).toBeVisible();
  expect(toggle(HOUSING)).toBeChecked();
  await press(HOUSING);
  expect(toggle(HOUSING)).not.toBeChecked();
  expect(screen.getByText(/^1 rule can’t be read/)).toBeVisible();
  expect(
    await phone.sql("SELECT id FROM rules WHERE kind = 'custom'"),
  ).toHaveLength(1);
});
