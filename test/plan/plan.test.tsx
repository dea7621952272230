import { screen } from '@testing-library/react-native';
import { LIMITS } from '@/domain/records/limits';
import { budgetOf } from '@/domain/plan/budget';
import {
  launchWith,
  press,
  pressTwice,
  restart,
  shown,
  type,
} from '../support/app';
import { atEveryStep } from '../support/faults';
import { aDebt, aPlanLine, someSettings } from '../support/records';
import { PLAN_LINES } from '../support/summary';

const row = name => screen.getByRole('button', { name });
const saved = async phone => budgetOf(await phone.read('planLines'));

async function openPlan(records, options) {
  const phone = await launchWith(
    { debts: [aDebt()], planLines: PLAN_LINES, ...records },
    options,
  );
  await press(/Monthly plan/);
  return phone;
}

async function editPlan(records) {
  const phone = await openPlan(records);
  await press('Edit');
  return phone;
}

test('the form comes first, and once there is a plan its result does', async () => {
  const debts = Object.entries({
    Ash: 50000,
    Birch: 100000,
    Cedar: 23300,
    Dale: 20000,
  }).map(([creditor, confirmedBalance]) =>
    aDebt({ creditor, confirmedBalance, desiredMinPayment: 2000 }),
  );
  const phone = await openPlan({ debts, planLines: [] });
  await type('Income', '300');
  await press('Income: Monthly');
  await press('Weekly');
  expect(screen.getByText('$1,300.00 a month')).toBeVisible();
  await press('Add income');
  await type('Name of the income', 'Benefit');
  await type('Amount', '600');
  await press('How often: Monthly');
  await press('Quarterly');
  await press('Add to the list');
  await press('Add cost');
  await type('Name of the cost', ' {{name}} $t(a) ');
  await type('Amount', '200');
  await press('Add to the list');
  await type('Rent or mortgage', '1200', { stay: true });
  expect(await phone.read('planLines')).toEqual([]);
  await press('Save plan');

  expect(row(/Ash/)).toHaveTextContent(/\$500\.00 undisputed\$25\.87$/);
  expect(row(/Birch/)).toHaveTextContent(/\$51\.73$/);
  expect(row(/Cedar/)).toHaveTextContent(/\$7\.95 below the minimum\$12\.05$/);
  expect(row(/Dale/)).toHaveTextContent(/\$10\.35$/);
  expect(screen.getByText('Arithmetic, not advice')).toBeVisible();

  await restart(phone);
  await press(/Monthly plan/);
  await press('Edit');
  expect(shown('Rent or mortgage')).toBe('$1,200.00');
  await press('Remove {{name}} $t(a)');
  await press('Save plan');
  expect(row(/Birch/)).toHaveTextContent(/\$155\.20$/);
  expect(await saved(phone)).toMatchObject({
    income: [
      { amount: 30000, period: 'weekly' },
      { label: 'Benefit', period: 'quarterly' },
    ],
    cost: [{ label: '', usual: 'housing', amount: 120000 }],
  });
  await press('Back');
  expect(screen.getByText('Next due dates')).toBeVisible();
});

test('our own labels in a saved plan follow the language', async () => {
  await launchWith({
    debts: [aDebt()],
    settings: [someSettings({ language: 'es' })],
    planLines: [aPlanLine('cost', 100, { usual: 'food' })],
  });
  await press(/Plan mensual/);
  expect(shown('Comida')).toBe('$1.00');
  expect(screen.getByText(/Escribe tus ingresos/)).toBeVisible();
});

test('a priority debt is asked for its payment', async () => {
  await openPlan({ debts: [aDebt({ priority: true })] });
  await press(/Add the desired minimum/);
  await type('Desired minimum payment', '113');
  await press('Save debt');
  expect(
    screen.getByText(/\$13\.00 short of the priority payments/),
  ).toBeVisible();
});

test('an unreadable amount blocks the save', async () => {
  const phone = await editPlan();
  await type('Rent', '1.234');
  await press('Save plan');
  expect(phone.announced.at(-1)).toMatch(/Not saved yet.*ambiguous/);
  expect(shown('Rent')).toBe('1.234');
  expect(await phone.read('planLines')).toEqual(PLAN_LINES);
});

test('a new cost needs a name and an amount', async () => {
  await editPlan();
  await press('Add cost');
  await press('Add to the list');
  expect(screen.getByText('Enter a name for it.')).toBeVisible();
  expect(screen.getByText(/Enter an amount/)).toBeVisible();
});

test('the limit on costs is named', async () => {
  const planLines = Array.from({ length: LIMITS.planLines }, (_, i) => ({
    ...PLAN_LINES[1],
    id: `cost-${i}`,
  }));
  await openPlan({ planLines });
  await press('Add cost');
  expect(screen.getByText(/The limit is 30 costs/)).toBeOnTheScreen();
});

test('leaving asks about a change', async () => {
  await editPlan();
  await type('Rent', '950');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a failed save keeps the form, and two taps then write once', async () => {
  const phone = await editPlan();
  await type('Rent', '900');
  phone.failNext('repository.write');
  await press('Save plan');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await pressTwice('Save plan');
  expect(await saved(phone)).toMatchObject({
    income: [{ amount: 213700 }],
    cost: [{ label: 'Rent', amount: 90000 }],
  });
});

test('a save is wholly made or not at all', () =>
  atEveryStep(async withFault => {
    const phone = await editPlan();
    await type('Income', '10');
    await press('Remove Rent');
    const hit = await withFault(phone, () => press('Save plan'));
    await restart(phone);
    expect(await saved(phone)).toMatchObject(
      hit ? budgetOf(PLAN_LINES) : { income: [{ amount: 1000 }], cost: [] },
    );
  }));

test('a failed read can be retried, and an unreadable line is counted and kept', async () => {
  const phone = await launchWith({ debts: [aDebt()], planLines: PLAN_LINES });
  await phone.sql("UPDATE planLines SET amount = 'x' WHERE id = 'rent'");
  phone.failNext('repository.read');
  await press(/Monthly plan/);
  await press('Try again');
  expect(screen.getByText(/1 entry can’t be read/)).toBeVisible();
  await press('Edit');
  await type('Food', '300');
  await press('Save plan');
  expect(await phone.sql('SELECT id FROM planLines')).toHaveLength(3);
});

test('a long group shows its first rows, and the rest on request', async () => {
  const debts = Array.from({ length: 12 }, (_, i) =>
    aDebt({ creditor: `Lender ${i}.`, confirmedBalance: 90000 - i }),
  );
  await openPlan({ debts });
  expect(screen.queryByText('Lender 11.')).toBeNull();
  await press('See all 12');
  await type('Search', '11.');
  await press(/Lender 11\./);
  expect(screen.getByRole('heading', { name: 'Lender 11.' })).toBeVisible();
});
