// Steps that the backup, restore and lock journeys share.
import { screen } from '@testing-library/react-native';
import { press, type } from '../../support/app';

export async function openSetting(name) {
  await press('Settings');
  await press(name);
}

export const shownCode = () =>
  screen
    .getAllByRole('listitem')
    .map(line => line.props.children)
    .join('');

export async function typeCodeBack() {
  const code = shownCode();
  await type('Recovery code', code);
  await press('Continue');
  return code;
}

/** As from a hardware keyboard. */
export async function enterPins(...pins) {
  for (const pin of pins) {
    await type('PIN', pin, { stay: true });
  }
}
