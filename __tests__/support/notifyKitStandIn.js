/**
 * The native half of react-native-notify-kit, after its
 * src/specs/NativeNotifeeModule.ts. The library's JavaScript runs above it
 * unchanged, so every notification and trigger passes its real validators.
 */
export function createNotifyKitStandIn() {
  const phone = {
    pending: new Map(),
    channels: new Map(),
    // -1 is undecided, 0 denied, 1 granted.
    status: 1,
    answer: 1,
    isChannelBlocked: false,
    launch: null,
  };
  const settings = async () => ({authorizationStatus: phone.status});
  const cancel = async (ids) => ids.forEach((id) => phone.pending.delete(id));

  const native = {
    getConstants: () => ({ANDROID_API_LEVEL: 36}),
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission() {
      // The system asks only once.
      phone.status = phone.status === -1 ? phone.answer : phone.status;
      return settings();
    },
    openNotificationSettings: jest.fn(async () => {}),
    isChannelBlocked: async () => phone.isChannelBlocked,
    createChannel: async (channel) => phone.channels.set(channel.id, channel),
    createTriggerNotification: async (notification, trigger) =>
      phone.pending.set(notification.id, {notification, trigger}),
    getTriggerNotifications: async () => [...phone.pending.values()],
    cancelTriggerNotifications: async () => phone.pending.clear(),
    cancelTriggerNotificationsWithIds: cancel,
    cancelAllNotificationsWithIds: cancel,
    getInitialNotification: async () => phone.launch,
  };
  return {phone, native};
}
