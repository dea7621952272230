// The product's twelve acceptance checks. Each starts from a fresh install and uses only the screens.
import { screen, within } from '@testing-library/react-native';
import { launch, pickDate, press, type } from './support/app';
import { createPhone } from './support/phone';

const see = text => expect(screen.getAllByText(text)[0]).toBeVisible();

async function setUp(options) {
  const phone = await launch(createPhone(options));
  await type('Minimum balance', '300');
  await press('Get started');
  return phone;
}

async function addDebt({ creditor = 'Alder Energy', due } = {}) {
  await press('Add debt');
  await type('Creditor', creditor);
  await type('Confirmed balance', '500');
  if (due) {
    await pickDate('Due date', due);
  }
  await press('Save debt');
}

async function addEvidence() {
  await press('Add evidence');
  await press('Receipt');
  await type('Title', 'January statement');
  await press('Save evidence');
}

async function addContact(at, pressure) {
  await press('Add contact');
  await pickDate('Date and time', at);
  await press('Insistent');
  await press(pressure);
  await press('Save contact');
}

async function runQuorum(source = 'General') {
  await press('Run quorum');
  await type('Proposed payment', '100');
  await type('Available funds', '1000');
  await press(source);
}

/** The smallest part of the screen that holds both texts. */
function around(text, other) {
  let part = screen.getAllByText(text).at(-1);
  while (within(part).queryAllByText(other).length === 0) {
    part = part.parent;
  }
  return within(part);
}

const RESULT = /^(Pass|Fail|Unknown)$/;
const resultOf = check => around(check, RESULT).getByText(RESULT);

test('1. After Setup, Home shows no debts and totals of 0 in the chosen currency', async () => {
  await launch();
  await press(/^Currency/);
  await type('Search', 'euro');
  await press(/^EUR/);
  await type('Minimum balance', '300');
  await press('Get started');
  see('No debts yet');
  expect(around('Confirmed balance', /€/).getByText('€0.00')).toBeVisible();
});

test('2. A new debt is listed as Active and counts on Home', async () => {
  await setUp();
  await addDebt();
  await press('Back');
  expect(around('Confirmed balance', /\$/).getByText('$500.00')).toBeVisible();
  await press('Debts');
  expect(screen.getByRole('button', { name: /Alder/ })).toHaveTextContent(
    /\$500\.00.*Active/,
  );
});

test('3. A due date that needs review moves column and puts the debt under review', async () => {
  await setUp();
  await addDebt({ due: '2027-03-25' });
  await press('Edit');
  await press('Due date: Confirmed');
  await press('Save debt');
  see('Under review');
  const heading = /^(Confirmed|Needs review)$/;
  expect(around('Mar 25, 2027', heading).getByText(heading)).toHaveTextContent(
    'Needs review',
  );
});

test('4. A date received after the due date blocks saving', async () => {
  const phone = await setUp();
  await addDebt({ due: '2021-05-01' });
  await press('Edit');
  await pickDate('Date received', '2021-06-01');
  await press('Save debt');
  see(/due date can’t be earlier than the date received/);
  expect(await phone.read('debts')).toMatchObject([{ receivedDate: null }]);
});

test('5. With no evidence, that check is unknown and data is missing', async () => {
  await setUp();
  await addDebt({ due: '2027-03-25' });
  await runQuorum();
  expect(resultOf('Basic expenses')).toHaveTextContent('Pass');
  expect(resultOf('Evidence')).toHaveTextContent('Unknown');
  see('Data is missing');
});

test('6. Pressure 5 yesterday fails its check, warns and advises a pause', async () => {
  await setUp();
  await addDebt({ due: '2027-03-25' });
  await addEvidence();
  await addContact('2027-03-07T18:40', '5');
  await runQuorum();
  expect(resultOf('Contact pressure')).toHaveTextContent('Fail');
  see('No promising under pressure');
  see('Pausing is advisable');
});

test('7. Housing money advises a pause, until that rule is switched off', async () => {
  await setUp();
  await addDebt({ due: '2027-03-25' });
  await addEvidence();
  await runQuorum('Housing');
  expect(screen.getAllByText('Pass')).toHaveLength(5);
  see('No paying with housing money');
  see('Pausing is advisable');

  await press('Back');
  await press('Discard');
  await press('Back');
  await press('Rules');
  await press('No paying with housing money');
  await press('Home');
  await runQuorum('Housing');
  see('Payment can be considered');
  expect(screen.queryByText('No paying with housing money')).toBeNull();
});

test('8. With the camera refused, a notice shows and text evidence saves', async () => {
  const phone = await setUp();
  await addDebt();
  await press('Add evidence');
  phone.nextPhoto({ type: 'refused', permanent: false });
  await press('Add photo');
  see('Camera not allowed — you can keep using text');
  await press('Handwritten');
  await type('Title', 'Meter reading');
  await type('Text', '40418 on 1 March');
  await press('Save evidence');
  see('E1 Meter reading');
  expect(await phone.read('evidence')).toMatchObject([
    { body: '40418 on 1 March' },
  ]);
});

test('9. Due in three days with a lead of two gives one reminder, tomorrow at 09:00', async () => {
  const phone = await setUp({ notifications: 'unasked' });
  await press('Settings');
  await press('Reminders');
  see('2 days before');
  await press('Home');
  await addDebt({ due: '2027-03-11' });
  expect(await phone.reminders()).toMatchObject([
    { fireAt: Date.parse('2027-03-09T09:00Z') },
  ]);
});

test('10. With no network, a debt, a contact and evidence are created, edited and deleted', async () => {
  const network = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
  const phone = await setUp();
  const stored = async () => [
    ...(await phone.read('debts')).map(debt => debt.creditor),
    ...(await phone.read('contacts')).map(contact => contact.pressure),
    ...(await phone.read('evidence')).map(evidence => evidence.title),
  ];
  await addDebt();
  await addContact('2027-03-07T18:40', '2');
  await addEvidence();
  expect(await stored()).toEqual(['Alder Energy', 2, 'January statement']);

  await press('Edit');
  await type('Creditor', 'Alder Gas');
  await press('Save debt');
  await press(/Call · Insistent/);
  await press('3');
  await press('Save contact');
  await press(/January statement/);
  await type('Title', 'February statement');
  await press('Save evidence');
  expect(await stored()).toEqual(['Alder Gas', 3, 'February statement']);

  await press(/Call · Insistent/);
  await press('Delete contact');
  await press('Delete');
  await press(/February statement/);
  await press('Delete evidence');
  await press('Delete');
  expect(await stored()).toEqual(['Alder Gas']);
  await press('Edit');
  await press('Delete debt');
  await press('Delete');
  expect(await stored()).toEqual([]);
  expect(network).not.toHaveBeenCalled();
});

test('11. Reset with "RESET" returns to Setup and empties the list', async () => {
  await setUp();
  for (const creditor of ['Alder Energy', 'Harbor Dental']) {
    await addDebt({ creditor });
    await press('Back');
  }
  await press('Settings');
  await press('Reset data');
  await type('Type RESET to confirm', 'RESET');
  await press('Delete everything');
  see('Welcome to Fernfold');
  await type('Minimum balance', '0');
  await press('Get started');
  await press('Debts');
  see('No debts yet');
});

test('12. The text export reaches the share sheet with the decision’s outcome', async () => {
  const phone = await setUp();
  await addDebt({ due: '2027-03-25' });
  await addEvidence();
  await runQuorum();
  await press('Save decision');
  await press('Back');
  await press('Back');
  await press('Settings');
  await press('Export summary');
  await press('Text');
  await press('Share');
  expect(phone.shared).toHaveLength(1);
  expect(phone.shared[0].text).toMatch(
    /Alder Energy[^]*Payment can be considered/,
  );
});
