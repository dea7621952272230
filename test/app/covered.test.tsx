import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchWith, press, type } from '../support/app';

/** What Android lets a Tab key reach: focusable or accessible controls, and enabled inputs. */
const reachable = () =>
  screen.root.findAll(({ type: kind, props }) =>
    kind === 'TextInput'
      ? !props.readOnly
      : kind === 'View' && props.role && (props.focusable || props.accessible),
  );

afterEach(() => jest.restoreAllMocks());

test('on Android a keyboard reaches nothing under a dialog, until it closes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await launchWith({});
  await press('Add debt');
  await type('Creditor', 'Alder');
  const before = reachable().length;

  await press('Back');
  expect(reachable().length).toBe(['Discard', 'Keep editing'].length);

  await press('Keep editing');
  expect(reachable().length).toBe(before);
});
