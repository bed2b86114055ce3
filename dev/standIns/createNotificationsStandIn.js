const IOS_SCHEDULE_LIMIT = 64;

/** The part of expo-notifications that local reminders use. It keeps them, and shows none. */
export function createNotificationsStandIn() {
  const requests = new Map();
  const responseListeners = new Set();
  let permission = { granted: false, canAskAgain: true };
  let lastResponse = null;

  const library = {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => null,
    dismissAllNotificationsAsync: async () => {},
    getPermissionsAsync: async () => permission,
    async requestPermissionsAsync() {
      if (permission.canAskAgain) permission = { granted: true, canAskAgain: true };
      return permission;
    },
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    // Like iOS, it drops what is past the limit and reports nothing.
    async scheduleNotificationAsync(request) {
      const hasRoom = requests.has(request.identifier) || requests.size < IOS_SCHEDULE_LIMIT;
      if (hasRoom) requests.set(request.identifier, request);
    },
    cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener(listener) {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
  };

  const controls = {
    setNotificationPermission: (granted) => (permission = { granted, canAskAgain: granted }),
    listScheduledRequests: () => [...requests.values()],

    /** Takes a reminder off the schedule, as its time arriving does, and returns its request. */
    showNotification(identifier) {
      const request = requests.get(identifier);
      requests.delete(identifier);
      return request;
    },

    tapNotification(request) {
      lastResponse = { notification: { request } };
      responseListeners.forEach((listener) => listener(lastResponse));
    },
  };
  return { library, controls };
}
