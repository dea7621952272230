import { AccessibilityInfo, Keyboard, TextInput } from 'react-native';
import { screenReader } from './screenReader';

test('an announcement waits for what is being said', () => {
  screenReader.announce('Saved');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Saved', { queue: true });
});

describe('focus', () => {
  let focused;

  /** As in Fabric, the native view comes some frames after React has committed it. */
  function commit() {
    const view = { isConnected: true, mounted: false };
    setTimeout(() => (view.mounted = true), 100);
    return view;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    focused = [];
    AccessibilityInfo.sendAccessibilityEvent.mockImplementation(
      (view, event) => view.mounted && event === 'focus' && focused.push(view),
    );
  });
  afterEach(() => jest.useRealTimers());

  test('reaches a view that was only just committed, and the last request wins', () => {
    const title = commit();
    screenReader.focus(commit());
    screenReader.focus(title);
    jest.runAllTimers();
    expect(focused).toHaveLength(1);
    expect(focused[0]).toBe(title);
  });

  test('is not sent to a view that has gone', () => {
    screenReader.focus(null);
    jest.runAllTimers();
    const view = commit();
    screenReader.focus(view);
    view.isConnected = false;
    jest.runAllTimers();
    expect(focused).toEqual([]);
  });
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
