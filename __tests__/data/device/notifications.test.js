import {MAX_REMINDERS} from '../../../logic/reminders/reminder';
import {createNotifyKitStandIn} from '../../support/notifyKitStandIn';
import {settle, startOnPlatform} from '../../support/onPlatform';

const WORDING = {title: 'Time to read', body: 'Today', channelName: 'Daily'};
const MORNING = {id: 'a', time: '07:30', weekdays: [1, 3], enabled: true};
const EVENT = 'app.notifee.notification-event';
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
const WEEKLY = 2;
const SEOUL_TO_LOS_ANGELES_MS = 16 * 3600 * 1000;

const loadAdapter = () =>
  jest.requireActual('../../../data/device/notifications');

describe.each(['android', 'ios'])('reminders on %s', (os) => {
  let adapter, phone, native, reactNative, tasks;

  beforeEach(async () => {
    ({phone, native} = createNotifyKitStandIn());
    ({reactNative, tasks} = startOnPlatform(os, {NotifeeApiModule: native}));
    adapter = loadAdapter();
    adapter.registerReminders();
    await settle();
  });

  const schedule = (...reminders) =>
    adapter.scheduleReminders(reminders, WORDING);

  /** Weekday and time of each pending trigger, on the local clock. */
  const pendingTimes = () =>
    [...phone.pending.values()]
      .map(({trigger}) => new Date(trigger.timestamp).toString())
      .map((text) => `${text.slice(0, 3)} ${text.slice(16, 21)}`)
      .sort();

  function returnToApp() {
    reactNative.AppState.addEventListener.mock.calls.at(-1)[1]('active');
    return settle();
  }

  function sendInBackground(type) {
    const event = {type, detail: {}};
    if (os === 'android') {
      tasks[EVENT](event);
    } else {
      reactNative.DeviceEventEmitter.emit(`${EVENT}-background`, event);
    }
    return settle();
  }

  test('each weekday repeats weekly, in the given words', async () => {
    await schedule(MORNING, {...MORNING, time: '21:00', enabled: false});
    expect(pendingTimes()).toEqual(['Mon 07:30', 'Wed 07:30']);
    for (const {notification, trigger} of phone.pending.values()) {
      expect(notification).toMatchObject({
        title: 'Time to read',
        body: 'Today',
      });
      expect(trigger.repeatFrequency).toBe(WEEKLY);
    }
    const channels = [...phone.channels.values()].map(({name}) => name);
    expect(channels).toEqual(os === 'android' ? ['Daily'] : []);
  });

  test('a new time keeps the weekdays; deleting leaves nothing', async () => {
    await schedule(MORNING);
    await schedule({...MORNING, time: '08:15'});
    expect(pendingTimes()).toEqual(['Mon 08:15', 'Wed 08:15']);
    await schedule();
    expect(pendingTimes()).toEqual([]);
  });

  test('of changes made at once, the last holds', async () => {
    await Promise.all([schedule(MORNING), schedule()]);
    expect(pendingTimes()).toEqual([]);
  });

  test('bad input leaves the pending reminders alone', async () => {
    await schedule(MORNING);
    await expect(schedule({...MORNING, time: '25:00'})).rejects.toThrow(
      'HH:mm',
    );
    expect(pendingTimes()).toHaveLength(2);
  });

  test('a native failure is passed on, and the next change works', async () => {
    jest
      .spyOn(native, 'createTriggerNotification')
      .mockRejectedValueOnce(new Error('disk full'));
    await expect(schedule(MORNING)).rejects.toThrow('disk full');
    await schedule(MORNING);
    expect(pendingTimes()).toHaveLength(2);
  });

  test('the most reminders allowed fit the 60 that iOS is given', async () => {
    const daily = Array.from({length: MAX_REMINDERS}, (_, index) => ({
      ...MORNING,
      time: `${10 + index}:00`,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
    }));
    await schedule(...daily);
    expect(phone.pending.size).toBe(MAX_REMINDERS * 7);
    expect(phone.pending.size).toBeLessThanOrEqual(60);
  });

  test.each([
    ['the zone changes', () => tasks.RealignReminders()],
    ['the app is opened', returnToApp],
    ['one is delivered', () => sendInBackground(DELIVERED)],
  ])('after a flight, they return to 07:30 when %s', async (_, happen) => {
    await schedule(MORNING);
    // Jest can't change its zone, so move the instants as a flight would.
    for (const {trigger} of phone.pending.values()) {
      trigger.timestamp -= SEOUL_TO_LOS_ANGELES_MS;
    }
    await happen();
    expect(pendingTimes()).toEqual(['Mon 07:30', 'Wed 07:30']);
    const [{notification}] = phone.pending.values();
    expect(notification.title).toBe('Time to read');
  });

  test('denied, they wait until the settings allow them', async () => {
    Object.assign(phone, {status: -1, answer: 0});
    expect(await adapter.notificationPermission()).toBe('undecided');
    expect(await adapter.askNotificationPermission()).toBe('denied');
    await schedule(MORNING);
    expect(pendingTimes()).toEqual([]);

    await adapter.openNotificationSettings();
    expect(
      os === 'ios'
        ? reactNative.Linking.openSettings
        : native.openNotificationSettings,
    ).toHaveBeenCalled();
    phone.status = 1;
    await returnToApp();
    expect(pendingTimes()).toHaveLength(2);
  });

  test('saved before the question, they are set on a yes', async () => {
    phone.status = -1;
    await schedule(MORNING);
    expect(await adapter.askNotificationPermission()).toBe('granted');
    expect(pendingTimes()).toHaveLength(2);
  });

  test('a blocked channel counts as denied on Android', async () => {
    phone.isChannelBlocked = true;
    expect(await adapter.notificationPermission()).toBe(
      os === 'android' ? 'denied' : 'granted',
    );
  });

  test('taps reach the listener, in front and behind', async () => {
    const opened = jest.fn();
    const stop = adapter.onReminderOpened(opened);
    reactNative.DeviceEventEmitter.emit(EVENT, {type: PRESS, detail: {}});
    await sendInBackground(PRESS);
    await sendInBackground(DISMISSED);
    stop();
    await sendInBackground(PRESS);
    expect(opened).toHaveBeenCalledTimes(2);
  });

  test('a tap before any screen is mounted is kept', async () => {
    await sendInBackground(PRESS);
    const opened = jest.fn();
    adapter.onReminderOpened(opened);
    expect(opened).toHaveBeenCalledTimes(1);
  });

  test('the tap that launched the app is told once', async () => {
    phone.launch = {notification: {id: 'reminder'}};
    const opened = jest.fn();
    const stop = adapter.onReminderOpened(opened);
    await settle();
    stop();
    adapter.onReminderOpened(opened);
    await settle();
    expect(opened).toHaveBeenCalledTimes(1);
  });

  test('the browser twin has the same calls, and says it cannot', () => {
    const twin = require('../../../data/device/notifications.web');
    expect(Object.keys(twin).sort()).toEqual(Object.keys(adapter).sort());
    expect(twin.remindersAreSupported).toBe(false);
  });
});
