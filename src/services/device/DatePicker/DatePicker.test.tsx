import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, NativeModules, Platform, Text } from 'react-native';
import { dateDialogsDouble } from '../../../../test/doubles/dateDialogs';
import { screenReader } from '../screenReader';

// Jest resolves iOS's files, so Android's are loaded by name, on their own.
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () => {
    const library = '@react-native-community/datetimepicker/src';
    jest.doMock(`${library}/picker`, () => ({
      date: require(`${library}/datepicker.android`).default,
      time: require(`${library}/timepicker.android`).default,
    }));
    const android = require(`${library}/DateTimePickerAndroid.android`);
    jest.dontMock(`${library}/picker`);
    return android;
  },
);

const { date, time, modules } = dateDialogsDouble();
Object.assign(NativeModules, modules);
const { DatePicker } = require('.');

const CONTACT = {
  mode: 'datetime',
  value: '2027-03-10T09:15',
  max: '2027-03-10T14:30',
};
const focus = jest.spyOn(screenReader, 'focus').mockImplementation();
const onChange = jest.fn();
const tapField = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Due date' }));
const user = action => act(async () => action());

function open(os, props) {
  Platform.OS = os;
  render(
    <DatePicker
      mode="date"
      value=""
      openAt="2027-03-10"
      min="1900-01-01"
      max="2100-12-31"
      onChange={onChange}
      label="Due date"
      valueText="Not set"
      doneLabel="Done"
      uses24HourClock
      {...props}
    >
      <Text>Choose a date</Text>
    </DatePicker>,
  );
  tapField();
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => global.setTimeZone('UTC'));

describe('on Android', () => {
  test.each(['UTC', 'Pacific/Kiritimati', 'America/Santiago'])(
    'the chosen day is the value, in %s',
    async zone => {
      global.setTimeZone(zone);
      open('android');
      expect(date.options).toMatchObject({
        value: +new Date(2027, 2, 10, 12),
        minimumDate: +new Date(1900, 0, 1),
        maximumDate: +new Date(2100, 11, 31, 23, 59),
      });
      await user(() => date.choose(2027, 9, 5));
      expect(onChange.mock.calls).toEqual([['2027-09-05']]);
      expect(time.options).toBeNull();
    },
  );

  test.each([true, false])(
    'the time follows the date (24 hours: %s)',
    async is24Hour => {
      open('android', { ...CONTACT, uses24HourClock: is24Hour });
      await user(() => date.choose(2027, 3, 8));
      expect(time.options).toMatchObject({
        is24Hour,
        value: +new Date(2027, 2, 8, 9, 15),
      });
      await user(() => time.choose(18, 5));
      expect(onChange.mock.calls).toEqual([['2027-03-08T18:05']]);
    },
  );

  test('a time past the limit stops at it', async () => {
    open('android', CONTACT);
    await user(() => date.choose(2027, 3, 10));
    await user(() => time.choose(18, 5));
    expect(onChange.mock.calls).toEqual([['2027-03-10T14:30']]);
  });

  test('cancelling either dialog changes nothing, and the field opens again', async () => {
    open('android', CONTACT);
    await user(date.cancel);
    tapField();
    await user(() => date.choose(2027, 3, 8));
    await user(time.cancel);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a double tap gives one dialog that answers', async () => {
    open('android');
    tapField();
    await user(() => date.choose(2027, 3, 8));
    expect(onChange.mock.calls).toEqual([['2027-03-08']]);
  });

  test('no dialog is left above the app after it has been away', async () => {
    open('android');
    const [, changed] = AppState.addEventListener.mock.lastCall;
    date.canDismiss = false;
    await user(() => changed('background'));
    date.canDismiss = true;
    await user(() => changed('active'));
    expect(date.options).toBeNull();
  });

  test('the dialog closes with its screen', async () => {
    open('android');
    await user(screen.unmount);
    expect(date.options).toBeNull();
  });
});

describe('on iOS', () => {
  const picker = () => screen.UNSAFE_queryByType('RNDateTimePicker');
  const done = () =>
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  test('Done takes the day that the calendar opened on', () => {
    open('ios', { dark: true });
    expect(picker().props).toMatchObject({
      displayIOS: 'inline',
      themeVariant: 'dark',
    });
    done();
    expect(onChange.mock.calls).toEqual([['2027-03-10']]);
    expect(picker()).toBeNull();
  });

  test.each([
    [240, 0.75],
    [400, 1],
  ])('in a field %i wide it is drawn at scale %d', (room, scale) => {
    open('ios');
    const panel = screen.getByRole('button', { name: 'Done' }).parent;
    fireEvent(panel, 'layout', { nativeEvent: { layout: { width: room } } });
    fireEvent(picker(), 'layout', { nativeEvent: { layout: { width: 320 } } });
    expect(picker()).toHaveStyle({ transform: [{ scale }] });
  });

  test('it opens within its limits', () => {
    open('ios', { max: '2027-01-31' });
    done();
    expect(onChange.mock.calls).toEqual([['2027-01-31']]);
  });

  test('each turn of the wheels is kept, in local time', () => {
    global.setTimeZone('Asia/Kathmandu');
    open('ios', CONTACT);
    const timestamp = +new Date(2027, 2, 9, 0, 5);
    fireEvent(picker(), 'change', { nativeEvent: { timestamp } });
    expect(onChange.mock.calls).toEqual([['2027-03-09T00:05']]);
  });

  test('a second tap folds it away, and an empty field stays empty', () => {
    open('ios');
    tapField();
    expect(picker()).toBeNull();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a screen reader gets the value, and a form can move it there', () => {
    const ref = createRef();
    open('ios', { ref });
    expect(
      screen.getByRole('button', { name: 'Due date', expanded: true }),
    ).toHaveAccessibilityValue({ text: 'Not set' });
    ref.current.focus();
    expect(focus.mock.lastCall[0].props.accessibilityLabel).toBe('Due date');
  });
});
