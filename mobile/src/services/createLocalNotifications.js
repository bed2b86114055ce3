const CHANNEL_ID = "reminders";

export const isPushNotification = (notification) => notification.request.trigger?.type === "push";

function describePermission({ granted, canAskAgain }) {
  return { granted, canAskAgain };
}

/** Reminders that the phone itself shows, over `library`, which is expo-notifications. */
export function createLocalNotifications(library) {
  const permissionListeners = new Set();

  // Android 13 shows no permission prompt until a channel exists. iOS ignores this call.
  const createChannel = () =>
    library.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Task reminders",
      importance: library.AndroidImportance.HIGH,
    });

  // While the app is open it shows a push itself; see `PushGateway.onMessage`.
  library.setNotificationHandler({
    handleNotification: async (notification) => ({
      shouldShowBanner: !isPushNotification(notification),
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => describePermission(await library.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      const permission = describePermission(await library.requestPermissionsAsync());
      permissionListeners.forEach((onChange) => onChange(permission));
      return permission;
    },

    /** Reports the answer to each request. A change in the system's settings is not reported. */
    watchPermission(onChange) {
      permissionListeners.add(onChange);
      return () => permissionListeners.delete(onChange);
    },

    async listScheduled() {
      const requests = await library.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { title, body, data } }) => ({
        id: identifier,
        title,
        body,
        data,
      }));
    },

    /** Replaces a scheduled reminder with the same `id`. */
    async schedule({ id, title, body, data }, showAtMs) {
      await createChannel();
      await library.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: library.SchedulableTriggerInputTypes.DATE,
          date: showAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => library.cancelScheduledNotificationAsync(id),

    async clearAll() {
      await library.cancelAllScheduledNotificationsAsync();
      await library.dismissAllNotificationsAsync();
      library.clearLastNotificationResponse();
    },

    /**
     * Calls `onOpen(data)` when the user taps a local or a pushed reminder. A tap from before the
     * call, such as one that launched the app, is reported too until `acknowledgeOpened`.
     */
    watchOpened(onOpen) {
      const reportResponse = (response) => onOpen(response.notification.request.content.data);
      const subscription = library.addNotificationResponseReceivedListener(reportResponse);
      const lastResponse = library.getLastNotificationResponse();
      if (lastResponse) reportResponse(lastResponse);
      return () => subscription.remove();
    },

    acknowledgeOpened: async () => library.clearLastNotificationResponse(),
  };
}
