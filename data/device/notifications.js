import {AppRegistry, AppState, Linking, Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';
import {
  hasDrifted,
  nextFiring,
  weeklySlots,
} from '../../logic/reminders/firing';
import {remindersSchema} from '../../logic/reminders/reminder';
import {lightColors} from '../../styles/colors';

const CHANNEL_ID = 'reminders';
// TimeZoneReceiver.kt starts this task.
const REALIGN_TASK = 'RealignReminders';
// The library refuses a time that has passed by the moment it checks.
const LEAD_MS = 1000;

const openListeners = new Set();
let isTapUnclaimed = false;
let isLaunchChecked = false;
let awaitingPermission = null;
let lastChange = Promise.resolve();

export const remindersAreSupported = true;

/** 'granted', 'denied' or 'undecided'. */
export async function notificationPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undecided';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

export async function askNotificationPermission() {
  await notifee.requestPermission({alert: true, sound: true, badge: false});
  await keepUp();
  return notificationPermission();
}

export function openNotificationSettings() {
  // The library's call does nothing on iOS.
  return Platform.OS === 'ios'
    ? Linking.openSettings()
    : notifee.openNotificationSettings();
}

/**
 * Replaces all pending reminders. Without permission none is pending, and
 * these are set once the reader grants it.
 */
export async function scheduleReminders(reminders, wording) {
  const slots = weeklySlots(remindersSchema.parse(reminders));
  await inTurn(() => replacePending({slots, wording}));
}

/** Calls `listener` for each tap, also the one that launched the app. */
export function onReminderOpened(listener) {
  openListeners.add(listener);
  if (isTapUnclaimed) {
    announceTap();
  } else if (!isLaunchChecked) {
    notifee
      .getInitialNotification()
      .then((launch) => launch && announceTap(), warn);
  }
  // The library can give the same launch again, long after it happened.
  isLaunchChecked = true;
  return () => openListeners.delete(listener);
}

/** For index.js, since Android runs these handlers with no screen mounted. */
export function registerReminders() {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  AppRegistry.registerHeadlessTask(REALIGN_TASK, () => keepUp);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      keepUp();
    }
  });
  keepUp();
}

async function handleEvent({type}) {
  if (type === EventType.PRESS) {
    announceTap();
  } else if (type === EventType.DELIVERED) {
    await keepUp();
  }
}

function announceTap() {
  isTapUnclaimed = openListeners.size === 0;
  openListeners.forEach((listener) => listener());
}

/** Two changes that interleaved would leave a deleted reminder pending. */
function inTurn(change) {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

function keepUp() {
  return inTurn(() =>
    awaitingPermission ? replacePending(awaitingPermission) : realignPending(),
  ).catch(warn);
}

function warn(error) {
  console.warn(`Reminders: ${error.message}`);
}

async function replacePending(request) {
  const {slots, wording} = request;
  await notifee.cancelTriggerNotifications();
  const isGranted = (await notificationPermission()) === 'granted';
  awaitingPermission = isGranted ? null : request;
  if (!isGranted || slots.length === 0) {
    return;
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: wording.channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  for (const slot of slots) {
    await setWeekly(slot, wording);
  }
}

/** The library repeats from an instant, and knows nothing of our slots. */
async function realignPending() {
  const pending = await notifee.getTriggerNotifications();
  for (const {notification, trigger} of pending) {
    const {weekday, time} = notification.data;
    const slot = {weekday: Number(weekday), time};
    if (hasDrifted(slot, new Date(trigger.timestamp), new Date())) {
      await notifee.cancelTriggerNotifications([notification.id]);
      await setWeekly(slot, notification);
    }
  }
}

function setWeekly(slot, {title, body}) {
  const timestamp = nextFiring(slot, new Date(Date.now() + LEAD_MS)).getTime();
  return notifee.createTriggerNotification(
    {
      // A new id for a new time: just after showing a notification, Android
      // writes its next repeat back under the old one.
      id: `reminder-${slot.weekday}-${slot.time}-${timestamp}`,
      title,
      body,
      data: {weekday: String(slot.weekday), time: slot.time},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightColors.accent,
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      repeatFrequency: RepeatFrequency.WEEKLY,
    },
  );
}
