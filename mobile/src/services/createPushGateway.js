import { isPushNotification } from "./createLocalNotifications.js";

/** The production `PushGateway`, over `library`, which is expo-notifications. */
export function createPushGateway({ library, api, createId }) {
  const runCommand = (name, input, companyId) =>
    api.runCommand(name, input, { companyId, requestId: createId() });

  // The library rejects when the build has no push credentials, which is the default.
  const getDeviceToken = () => library.getDevicePushTokenAsync().catch(() => null);

  return {
    /**
     * The token to which the company's reminders will be pushed, or null when the phone or the server
     * refuses. Rejects when the server gives no answer, since an earlier registration may stand.
     */
    async register({ companyId }) {
      const deviceToken = await getDeviceToken();
      if (!deviceToken) return null;
      const { data: token, type: platform } = deviceToken;
      try {
        await runCommand("registerPushToken", { token, platform }, companyId);
        return token;
      } catch (error) {
        if (error.code === "push_unavailable") return null;
        throw error;
      }
    },

    /** Stops one company's pushes, or with a null `companyId` all of them, even while offline. */
    async unregister({ companyId }) {
      const deviceToken = await getDeviceToken();
      if (!deviceToken) return;
      if (companyId === null) await library.unregisterForNotificationsAsync();
      await runCommand("unregisterPushToken", { token: deviceToken.data, company_id: companyId });
    },

    /** Calls back with `{ title, body, data }` for a push that arrives while the app is open. */
    onMessage(callback) {
      const subscription = library.addNotificationReceivedListener((notification) => {
        if (isPushNotification(notification)) callback(notification.request.content);
      });
      return () => subscription.remove();
    },
  };
}
