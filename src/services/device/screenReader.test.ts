import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';
import { screenReader } from './screenReader';

test('an announcement waits for what is being said', () => {
  screenReader.announce('Saved');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Saved', { queue: true });
});

test('focus moves to a view, unless it has gone', () => {
  const view = {};
  screenReader.focus(null);
  screenReader.focus(view);
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([
    [view, 'focus'],
  ]);
});

test('the keyboard closes only when its own field is covered', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({});
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockImplementation();
  const form = { contains: () => true };

  screenReader.setCovered(null, true);
  screenReader.setCovered({ contains: () => false }, true);
  screenReader.setCovered(form, false);
  expect(dismiss).not.toHaveBeenCalled();

  screenReader.setCovered(form, true);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
