// Drives the real App as a user would, on a phone from `phone.ts`. Await every helper: each
// returns once the app has finished reacting, so `screen.getBy…` can follow it.
//
//   const phone = await launchWith({ debts: [aDebt()] }, options?)   createPhone, seed and launch
//   await launch(phone, { textScale }?)   an unseeded phone opens on Setup
//   await restart(phone)                  kills the app and starts it on the same storage
//   await restart(phone, { tapping: debt.id })   …by a tap on that debt's reminder
//
//   await press('Save debt')              a string or RegExp; a button, tab, radio, switch…
//   await press('Paused', { role: 'radio', inside: element })   when the name alone is ambiguous
//   await pressTwice('Save debt')         two taps before the app can react to the first
//   await type('Creditor', 'Alder')       replaces the text and leaves the field ({ stay: true })
//   await pickDate('Due date', '2027-03-25')     or '2027-03-25T18:40'
//   shown('Creditor')                     the text in a field
//   await pressBack()                     resolves with whether the app handled it
//   await leave(); await comeBack()       the foreground
//   await tapNotification(debt.id)
//   await wait(31_000)                    moves the clock and runs the timers that fall due
//   await settle(action?)                 anything else that the app reacts to
//
// Timers are Jest's fake ones. Each helper runs about a tenth of a second of them and leaves
// the clock alone, so a toast stays, and a longer delay needs `wait`.
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { BackHandler, TextInput, View } from 'react-native';
import App from '../../App';
import { createPhone } from './phone';

const PRESSABLE =
  /^(button|checkbox|combobox|link|menuitem|option|radio|switch|tab)$/;
const MOMENT_MS = 50;
const MAX_ROUNDS = 100;

let running = null;

afterEach(() => {
  running = null;
  jest.useRealTimers();
});

function DatePicker({ label, value, valueText, onChange, children, ref }) {
  return (
    <View>
      {children}
      <TextInput
        ref={ref}
        aria-label={label}
        aria-valuetext={valueText}
        value={value}
        onChangeText={onChange}
      />
    </View>
  );
}

export async function settle(action = () => {}) {
  const { phone } = running;
  // The step is not awaited: a handler that waits on a held or stopped call never returns.
  const run = step =>
    act(async () => {
      step();
      await phone.idle();
    });

  await run(action);
  // Drawing starts more calls, and their answers start more drawing.
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const before = phone.answered();
    await run(() => jest.advanceTimersByTime(MOMENT_MS));
    await run(() => {});
    if (phone.answered() === before) {
      return;
    }
  }
  throw new Error('The app never stops calling its services');
}

export async function launch(
  phone = createPhone(),
  { textScale, tapping } = {},
) {
  // Rebooting comes first: a killed app gets no chance to tidy up as it unmounts.
  running?.phone.reboot();
  running?.view.unmount();
  phone.reboot();
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  // The navigator listens for the back button itself.
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => ({
      remove: phone.services.shell.onBack(listener),
    }));
  if (tapping) {
    phone.events.notificationTap(tapping);
  }
  const view = render(
    <App
      services={phone.services}
      DatePicker={DatePicker}
      textScale={textScale}
    />,
  );
  running = { phone, view };
  await settle();
  return phone;
}

export const restart = launch;

export async function launchWith(records, options) {
  const phone = createPhone(options);
  await phone.seed(records);
  return launch(phone);
}

const scope = inside => (inside ? within(inside) : screen);

export async function press(name, { role = PRESSABLE, inside } = {}) {
  const control = await scope(inside).findByRole(role, { name });
  await settle(() => fireEvent.press(control));
}

export function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  return settle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export const shown = label => screen.getByLabelText(label).props.value;

async function findInput(label, inside) {
  const labelled = await scope(inside).findAllByLabelText(label);
  const inputs = labelled.filter(element => element.type === 'TextInput');
  if (inputs.length !== 1) {
    throw new Error(`Found ${inputs.length} inputs labelled ${label}`);
  }
  return inputs[0];
}

export async function type(label, text, { stay = false, inside } = {}) {
  const input = await findInput(label, inside);
  await settle(() => fireEvent(input, 'focus', { nativeEvent: {} }));
  await settle(() => fireEvent.changeText(input, text));
  if (!stay) {
    await settle(() => fireEvent(input, 'blur', { nativeEvent: {} }));
  }
}

export async function pickDate(label, value, { inside } = {}) {
  const input = await findInput(label, inside);
  await settle(() => fireEvent.changeText(input, value));
}

export async function pressBack() {
  let handled;
  await settle(() => (handled = running.phone.events.back()));
  return handled;
}

export const leave = () => settle(() => running.phone.events.foreground(false));
export const comeBack = () =>
  settle(() => running.phone.events.foreground(true));
export const tapNotification = debtId =>
  settle(() => running.phone.events.notificationTap(debtId));

export function wait(ms) {
  const { phone } = running;
  phone.set({ now: phone.services.clock.now() + ms });
  return settle(() => jest.advanceTimersByTime(ms));
}
