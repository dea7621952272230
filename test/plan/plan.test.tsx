import { fireEvent, screen } from '@testing-library/react-native';
import { LIMITS } from '@/domain/records/limits';
import { budgetOf } from '@/domain/plan/budget';
import {
  launchWith,
  press,
  pressTwice,
  restart,
  settle,
  shown,
  type,
} from '../support/app';
import { atEveryStep } from '../support/faults';
import { aDebt } from '../support/records';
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

test('shares follow the typing, and the plan is kept only once it is saved', async () => {
  const debts = Object.entries({
    Ash: 50000,
    Birch: 100000,
    Cedar: 23300,
    Dale: 20000,
  }).map(([creditor, confirmedBalance]) =>
    aDebt({ creditor, confirmedBalance, desiredMinPayment: 2000 }),
  );
  const phone = await openPlan({ debts, planLines: [] });
  expect(screen.getByText(/Enter your monthly income/)).toBeVisible();
  await type('Monthly income', '1500');
  await press('Add cost');
  await type('Name of the cost', ' {{name}} $t(a) ');
  await type('Monthly amount', '200');
  await press('Add to the list');
  await type('Rent or mortgage', '1200', { stay: true });

  expect(row(/Ash/)).toHaveTextContent(/Desired minimum \$20\.00\$25\.87$/);
  expect(row(/Birch/)).toHaveTextContent(/\$51\.73$/);
  expect(row(/Cedar/)).toHaveTextContent(/\$7\.95 below the minimum\$12\.05$/);
  expect(row(/Dale/)).toHaveTextContent(/\$10\.35$/);
  expect(screen.getByText(/arithmetic, not advice/)).toBeVisible();
  expect(await phone.read('planLines')).toEqual([]);

  await press('Save plan');
  await restart(phone);
  await press(/Monthly plan/);
  expect(shown('Rent or mortgage')).toBe('$1,200.00');
  await press('Remove {{name}} $t(a)');
  expect(row(/Birch/)).toHaveTextContent(/\$155\.20$/);
  await press('Save plan');
  expect(await saved(phone)).toEqual({
    income: 150000,
    costs: [{ label: 'Rent or mortgage', amount: 120000 }],
  });
});

test('a priority debt is asked for its payment, and what was typed stays', async () => {
  await openPlan({ debts: [aDebt({ priority: true })] });
  await type('Rent', '2100');
  await press(/Add the desired minimum/);
  await type('Desired minimum payment', '50');
  await press('Save debt');
  expect(shown('Rent')).toBe('$2,100.00');
  expect(
    screen.getByText(/\$13\.00 short of the priority payments/),
  ).toBeVisible();
});

test('an unreadable amount hides the results and blocks the save', async () => {
  const phone = await openPlan();
  await type('Rent', '1.234');
  expect(screen.queryByText('Left after essential costs')).toBeNull();
  await press('Save plan');
  expect(phone.announced.at(-1)).toMatch(/Not saved yet.*ambiguous/);
  expect(shown('Rent')).toBe('1.234');
  expect(await phone.read('planLines')).toEqual(PLAN_LINES);
});

test('a new cost needs a name and an amount', async () => {
  await openPlan();
  await press('Add cost');
  await press('Add to the list');
  expect(screen.getByText('Enter a name for this cost.')).toBeVisible();
  expect(screen.getByText(/Enter an amount/)).toBeVisible();
});

test('the limit on costs is named', async () => {
  const planLines = Array.from({ length: LIMITS.planCosts }, (_, i) => ({
    ...PLAN_LINES[1],
    id: `cost-${i}`,
  }));
  await openPlan({ planLines });
  await press('Add cost');
  expect(screen.getByText(/The limit is 30 costs/)).toBeOnTheScreen();
});

test('leaving asks about a change made after a save', async () => {
  await openPlan();
  await type('Rent', '900');
  await press('Save plan');
  await type('Rent', '950');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a save with the keyboard still up leaves nothing to ask about', async () => {
  await openPlan();
  await type('Rent', '900', { stay: true });
  await press('Save plan');
  await settle(() => fireEvent(screen.getByLabelText('Rent'), 'blur'));
  await press('Back');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('a failed save keeps the form, and two taps then write once', async () => {
  const phone = await openPlan();
  await type('Rent', '900');
  phone.failNext('repository.write');
  await press('Save plan');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await pressTwice('Save plan');
  expect(await saved(phone)).toEqual({
    income: 213700,
    costs: [{ label: 'Rent', amount: 90000 }],
  });
});

test('a save is wholly made or not at all', () =>
  atEveryStep(async withFault => {
    const phone = await openPlan();
    await type('Monthly income', '10');
    await press('Remove Rent');
    const hit = await withFault(phone, () => press('Save plan'));
    await restart(phone);
    expect(await saved(phone)).toEqual(
      hit ? budgetOf(PLAN_LINES) : { income: 1000, costs: [] },
    );
  }));

test('a failed read can be retried, and an unreadable line is counted and kept', async () => {
  const phone = await launchWith({ debts: [aDebt()], planLines: PLAN_LINES });
  await phone.sql("UPDATE planLines SET amount = 'x' WHERE id = 'rent'");
  phone.failNext('repository.read');
  await press(/Monthly plan/);
  await press('Try again');
  expect(screen.getByText(/1 entry can’t be read/)).toBeVisible();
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
  expect(shown('Creditor')).toBe('Lender 11.');
});
