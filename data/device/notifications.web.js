// A closed page can't show a notification without a push service, so the
// browser app keeps reminders and never fires them.
export const remindersAreSupported = false;

export const notificationPermission = async () =>
  window.Notification?.permission === 'denied' ? 'denied' : 'undecided';
export const askNotificationPermission = () => notificationPermission();

export async function openNotificationSettings() {}
export async function scheduleReminders() {}
export function registerReminders() {}

export function onReminderOpened() {
  return () => {};
}
