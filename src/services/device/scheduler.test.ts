import { notificationsDouble } from '../../../test/doubles/notifications';
import { PLATFORMS } from '../../../test/doubles/platform';

const DAY = 86_400_000;
const TOMORROW = Date.now() + DAY;
const NOTICE = {
  id: 'due',
  title: 'Fernfold',
  body: 'A date is near',
  channelName: 'Reminders',
};

let phone, scheduler, opened;

function entry() {
  require('./reminderTaps').listenForReminderTaps();
  scheduler = require('./scheduler').createScheduler();
}

function start(os) {
  phone = notificationsDouble(os);
  opened = [];
  return phone.launch(entry);
}

const listen = () => scheduler.onOpen(debtId => opened.push(debtId));

async function show(fireAt = TOMORROW) {
  await scheduler.schedule('rent', fireAt, NOTICE);
  phone.fire('due');
}

describe.each(PLATFORMS)('reminders on %s', os => {
  beforeEach(() => start(os));

  test('scheduling replaces the reminder with the same id', async () => {
    await scheduler.schedule('rent', TOMORROW, NOTICE);
    await scheduler.schedule('rent', TOMORROW + DAY, NOTICE);
    expect(await scheduler.pending()).toEqual([
      { id: 'due', debtId: 'rent', fireAt: TOMORROW + DAY, body: NOTICE.body },
    ]);
    expect(phone.alarms.get('due').timestamp).toBe(TOMORROW + DAY);
  });

  test('a time that has passed is rejected', async () => {
    await expect(
      scheduler.schedule('rent', Date.now() - 1, NOTICE),
    ).rejects.toThrow('future');
    expect(await scheduler.pending()).toEqual([]);
  });

  test('cancel removes one, and clear also removes what is showing', async () => {
    await show();
    await scheduler.schedule('gas', TOMORROW, { ...NOTICE, id: 'a' });
    await scheduler.schedule('tax', TOMORROW, { ...NOTICE, id: 'b' });
    await scheduler.cancel('a');
    expect([...phone.alarms.keys(), ...phone.showing.keys()]).toEqual([
      'b',
      'due',
    ]);
    await scheduler.clear();
    expect(phone.alarms.size + phone.showing.size).toBe(0);
  });

  test('what is listed after a force stop will really fire', async () => {
    await scheduler.schedule('rent', TOMORROW, NOTICE);
    phone.forceStop();
    await phone.launch(entry);
    expect(await scheduler.pending()).toHaveLength(1);
    expect(phone.alarms.get('due').timestamp).toBe(TOMORROW);
  });

  test.each([
    [true, 'granted'],
    [false, 'refused'],
  ])(
    'permission is unasked until the user answers %s',
    async (allows, answer) => {
      phone.allows = allows;
      expect(await scheduler.permission()).toBe('unasked');
      expect(await scheduler.requestPermission()).toBe(answer);
      expect(await scheduler.permission()).toBe(answer);
    },
  );

  test.each([
    ['foreground', true],
    ['background', false],
  ])('each tap in the %s opens the debt once', async (_, inForeground) => {
    listen();
    await show();
    await phone.tap('due', inForeground);
    expect(opened).toEqual(['rent']);
    await show(TOMORROW + 30 * DAY);
    await phone.tap('due', inForeground);
    expect(opened).toEqual(['rent', 'rent']);
  });

  test('the tap that starts the app opens the debt once', async () => {
    await show();
    await phone.launchByTap('due', () => {
      entry();
      listen();
    });
    expect(opened).toEqual(['rent']);
  });

  test('that tap waits for a listener, and a later one does not get it again', async () => {
    await show();
    await phone.launchByTap('due', entry);
    listen()();
    listen();
    expect(opened).toEqual(['rent']);
  });

  test('reopening from the app switcher does not replay it', async () => {
    await show();
    await phone.launchByTap('due', entry);
    await phone.launch(entry);
    listen();
    expect(opened).toEqual([]);
  });

  test('a swipe opens nothing, and neither does a stopped listener', async () => {
    const stop = listen();
    await show();
    await phone.swipeAway('due');
    stop();
    await phone.tap('due', true);
    expect(opened).toEqual([]);
  });
});

test('Android gets an inexact alarm, our icon and a channel with sound', async () => {
  await start('android');
  const { AlarmType } = require('react-native-notify-kit');
  await scheduler.schedule('rent', TOMORROW, NOTICE);
  expect(phone.alarms.get('due').alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
  phone.fire('due');
  const { android } = phone.showing.get('due');
  expect(android).toMatchObject({
    smallIcon: 'ic_notification',
    autoCancel: true,
    pressAction: { launchActivity: 'default' },
  });
  expect(phone.channels.get(android.channelId)).toMatchObject({
    name: 'Reminders',
    sound: 'default',
  });
});

test('a channel that the user has switched off counts as a refusal', async () => {
  await start('android');
  await scheduler.requestPermission();
  await scheduler.schedule('rent', TOMORROW, NOTICE);
  phone.channels.get('reminders').blocked = true;
  expect(await scheduler.permission()).toBe('refused');
});
