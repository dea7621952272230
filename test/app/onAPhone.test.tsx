// What React Native and the phone's system do, and a browser does not.
import { render, screen } from '@testing-library/react-native';
import { PIN } from '../../dev/sample/secrets';
import { enterPins } from '../safety/backup/screens';
import { aRecord, phoneWithCode } from '../safety/backup/support';
import {
  comeBack,
  launch,
  launchWith,
  leave,
  press,
  pressBack,
  settle,
  type,
  wait,
} from '../support/app';

const RECORD = aRecord('Alder Energy');
const launchLocked = async () =>
  launch(await phoneWithCode(RECORD, { lockOn: true }));
const lastFocused = phone =>
  phone.callsTo('screenReader.focus').at(-1)[0].props;

test('the PIN pad’s field opens no system keyboard', async () => {
  const RealInput = jest.requireActual(
    'react-native/Libraries/Components/TextInput/TextInput',
  ).default;
  await launchLocked();
  const native = render(<RealInput {...screen.getByLabelText('PIN').props} />);
  expect(native.toJSON().props.showSoftInputOnFocus).toBe(false);
});

test('the keyboard corrects notes, and leaves names alone', async () => {
  await launchWith(RECORD);
  await press('Add debt');
  expect(screen.getByLabelText('Creditor')).toHaveProp('autoCorrect', false);
  expect(screen.getByLabelText('Notes')).not.toHaveProp('autoCorrect');
});

test('Back on the lock screen closes its sheet, and then leaves the app', async () => {
  const phone = await launchLocked();
  await press('Forgot PIN?');
  await pressBack();
  expect(phone.callsTo('shell.leave')).toHaveLength(0);
  await pressBack();
  expect(phone.callsTo('shell.leave')).toHaveLength(1);
});

test('a share sheet is closed only for the lock', async () => {
  const limitOn = phone => phone.callsTo('shell.closeShareSheetAfter').at(-1);
  expect(limitOn(await launchWith(RECORD))).toEqual([null]);
  expect(limitOn(await launchLocked())).toEqual([30_000]);
});

test('a dialog that opened behind the lock can be closed', async () => {
  const phone = await launchLocked();
  await enterPins(PIN);
  await press('Settings');
  await press(/^Currency/);
  await type('Search', 'KWD');
  await press(/KWD/);
  const release = phone.holdNext('repository.read');
  phone.failNext('repository.write');
  await press('Change currency');
  expect(screen.queryByText('OK')).toBeNull();
  await leave();
  await wait(30_000);
  await comeBack();
  await settle(release);
  await enterPins(PIN);
  await press('OK');
  expect(screen.getByRole('button', { name: /^Currency/ })).toBeVisible();
});

test('focus follows a dialog that takes a sheet’s place, and returns afterwards', async () => {
  const phone = await launchWith(RECORD);
  await press('Settings');
  await press(/^Currency/);
  expect(lastFocused(phone)).toMatchObject({
    children: 'Currency',
    accessible: true,
  });
  await type('Search', 'EUR');
  await press(/EUR/);
  expect(lastFocused(phone).role).toBe('heading');
  await press('Cancel');
  expect(lastFocused(phone).role).toBe('button');
});
