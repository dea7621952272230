// Touches as a phone's responder system delivers them. The browser tests cover the view that
// lies over the spot; these cover a touch that began before that view was there.
import { screen } from '@testing-library/react-native';
import { launchWith, press, settle, wait } from '../support/app';
import { aDebt } from '../support/records';

const removeButtons = () => screen.getAllByRole('button', { name: /^Remove/ });

function tap({ props }, pageX, pageY) {
  const event = {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX, pageY },
  };
  return settle(() => {
    props.onResponderGrant(event);
    props.onResponderRelease(event);
  });
}

test('only the tapped spot is covered, and only briefly', async () => {
  await launchWith({ debts: [aDebt()] });
  await press(/^Monthly plan/);
  await tap(removeButtons()[0], 330, 300);
  expect(screen.getByTestId('tap-shield')).toHaveStyle({
    left: 306,
    top: 276,
    width: 48,
    height: 48,
  });
  await tap(removeButtons()[0], 335, 295);
  expect(removeButtons()).toHaveLength(3);

  await tap(removeButtons()[1], 330, 370);
  expect(removeButtons()).toHaveLength(2);

  await wait(500);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
  await tap(removeButtons()[1], 330, 370);
  expect(removeButtons()).toHaveLength(1);
});
