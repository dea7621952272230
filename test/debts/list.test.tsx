import { screen } from '@testing-library/react-native';
import { launchWith, press, restart, type } from '../support/app';
import { aContact, aDebt, someEvidence } from '../support/records';

const loan = (number, fields) =>
  aDebt({ creditor: `Loan ${number}`, ...fields });
const listed = () =>
  screen
    .queryAllByText(/^Loan \d+$/)
    .map(text => Number(text.children[0].slice(5)));

async function openList(records) {
  const phone = await launchWith(records);
  await press('Debts');
  return phone;
}

async function found(...queries) {
  const results = [];
  for (const query of queries) {
    await type('Search', query);
    results.push(listed().sort());
  }
  return results;
}

const referenced = () => [
  loan(1, { reference: '4929 1234 5678' }),
  loan(2, { reference: 'RF-1074-X', collector: 'Heron Agency' }),
  loan(3, { reference: 'AB CD/77' }),
];

test('search ignores spaces and punctuation in references and names', async () => {
  const debts = referenced();
  const contacts = [aContact(debts[0], { person: 'O’Brien' })];
  await openList({ debts, contacts });
  expect(await found('492912345678', 'rf1074x', 'abcd77', 'obrien')).toEqual([
    [1],
    [2],
    [3],
    [1],
  ]);
});

test('search needs every word, in any order and anywhere in the debt or its history', async () => {
  const debts = referenced();
  await openList({
    debts,
    contacts: [aContact(debts[1], { person: 'Maya' })],
    evidence: [
      someEvidence(debts[1], { body: 'a refund for the router' }),
      someEvidence(debts[2], { title: 'Refund' }),
    ],
  });
  expect(
    await found('refund', 'router refund', 'refund heron maya', 'refund 4929'),
  ).toEqual([[2, 3], [2], [2], []]);
});

test('a picker searches in the same way', async () => {
  const others = [4, 5, 6, 7, 8, 9].map(number => loan(number));
  await launchWith({ debts: [...referenced(), ...others] });
  await press(/^Run quorum/);
  expect(await found('492912345678', 'agency rf1074x', 'abcd77')).toEqual([
    [1],
    [2],
    [3],
  ]);
});

test('the chosen sort shows and is kept, and names are in natural order', async () => {
  const phone = await openList({ debts: [loan(10), loan(2), loan(1)] });
  await press('Sort by: Due date');
  await press('Name');
  await restart(phone);
  await press('Debts');
  expect(
    screen.getByRole('button', { name: 'Sort by: Name' }),
  ).toHaveTextContent('Name');
  expect(listed()).toEqual([1, 2, 10]);
});

test('a balance that needs review shows, marked as not confirmed', async () => {
  await openList({
    debts: [
      loan(1, { confirmedBalance: 91000, reviewFlags: ['confirmedBalance'] }),
      loan(2),
    ],
  });
  const row = name => screen.getByRole('button', { name });
  expect(row(/Loan 1/)).toHaveTextContent(/\$910\.00Not confirmed/);
  expect(row(/Loan 2/)).not.toHaveTextContent(/Not confirmed/);
});

test('two debts to one creditor differ by collector or reference', async () => {
  await openList({
    debts: [
      loan(1, { collector: 'Heron Agency', reference: 'HA-7741' }),
      loan(1, { reference: 'GAS-2' }),
    ],
  });
  expect(screen.getByText('Heron Agency · HA-7741')).toBeVisible();
  expect(screen.getByText('GAS-2')).toBeVisible();
});
