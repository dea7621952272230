import { screen } from '@testing-library/react-native';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { launch, launchWith, press, restart, type, wait } from '../support/app';
import { expectLogged, planted } from '../support/log';
import { createPhone } from '../support/phone';
import { aDebt } from '../support/records';

const labelsOn = phone =>
  phone.services.log.entries().map(({ label }) => label);

async function failToSave(error) {
  const phone = await launchWith({});
  await press('Add debt');
  await type('Creditor', 'Secret Loans');
  await wait(500);
  phone.failNext('repository.write', error);
  await press('Save debt');
  return phone;
}

test('only a full disk is blamed on space, and the next try clears it', async () => {
  const phone = await failToSave(new Error('database or disk is full'));
  expect(screen.getByText(/out of space/)).toBeVisible();
  await type('Creditor', '');
  await press('Save debt');
  expect(screen.queryByText(/could not be saved/)).toBeNull();

  await type('Creditor', 'Alder');
  await wait(500);
  phone.failNext('repository.write', new TypeError('A bug'));
  await press('Save debt');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.queryByText(/space/)).toBeNull();
});

test('Settings shows and shares the log without the user’s text, and Reset clears it', async () => {
  const phone = await failToSave(new TypeError('Secret Loans is no number'));
  await restart(phone);
  await press('Settings');
  await press('Error log');
  expect(screen.getByText('form.debt · TypeError')).toBeVisible();
  await press('Share log');
  expect(phone.shared[0].text).toBe(
    'Fernfold · Error log\n\n2027-03-08T12:00:00.500Z  form.debt  TypeError\n',
  );
  phone.failNext('files.writeText');
  await press('Share log');
  expect(screen.getByText(/could not be shared/)).toBeVisible();

  await press('Close');
  await press('Reset data');
  await type('Type RESET to confirm', 'RESET');
  await press('Delete everything');
  expect(labelsOn(phone)).toEqual([]);
});

test('a crash while drawing is logged, and its screen shows the log', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const phone = await launchWith({});
  await press('Settings');
  const entries = jest
    .spyOn(phone.services.log, 'entries')
    .mockImplementation(() => {
      throw planted(new RangeError('A bug'));
    });
  await press('Error log');
  entries.mockRestore();
  expect(screen.getByText('This screen could not be shown')).toBeVisible();
  await press('Error log');
  expect(screen.getByText('draw · RangeError')).toBeVisible();
});

test('the log is at hand when the database will not open', async () => {
  const phone = createPhone();
  await phone.disk.set(DATABASE_FILE, new Uint8Array(4096).fill(7));
  phone.services.log.add('earlier', planted(new Error()));
  expectLogged('start');
  await launch(phone);
  await press('Error log');
  await press('Share log');
  expect(phone.shared[0].text).toContain('start  DatabaseOpenError damaged');
  expect(phone.shared[0].text).toContain('earlier  Error');
});

test('a search, an export and the rating window each log their failure', async () => {
  const phone = await launchWith({ debts: [aDebt()] });
  await press('Debts');
  phone.failNext('repository.searchHistory');
  await type('Search', 'x');
  await press('Settings');
  phone.failNext('review.request');
  await press('Rate app');
  await press('Export summary');
  phone.failNext('files.writeText');
  await press('Share');
  expect(labelsOn(phone)).toEqual([
    'search',
    'review.request',
    'action.Export',
  ]);
  expect(screen.queryByText(/space/)).toBeNull();

  phone.failNext('files.writeText', new Error('ENOSPC'));
  await press('Share');
  expect(screen.getByText(/out of space/)).toBeVisible();
});
