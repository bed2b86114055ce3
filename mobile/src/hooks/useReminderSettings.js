import { useEffect, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useServices } from "./useServices.js";
import { useStoredValue } from "./useStoredValue.js";

const DEFAULT_PREFERENCES = { is_enabled: true, default_offset_min: 60 };

/** The preferences of this user, company and phone: `[preferences, changePreferences]`. */
export function useReminderPreferences() {
  const [preferences, setPreferences] = useStoredValue("reminderPreferences", DEFAULT_PREFERENCES);
  return [preferences, (changes) => setPreferences({ ...preferences, ...changes })];
}

/**
 * `permission` is `{ granted, canAskAgain }`, or null until it is read. It is a new object each time
 * that the app returns to the foreground. `enable` asks, or opens the settings once it cannot.
 */
export function useNotificationPermission() {
  const { localNotifications, appState, system } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () =>
      localNotifications.getPermission().then(setPermission, logBackgroundError);
    const stopFunctions = [
      localNotifications.watchPermission(setPermission),
      appState.watchForeground((isForeground) => isForeground && readPermission()),
    ];
    readPermission();
    return () => stopFunctions.forEach((stop) => stop());
  }, [localNotifications, appState]);

  const enable = () =>
    (permission.canAskAgain ? localNotifications.requestPermission() : system.openSettings()).catch(
      logBackgroundError,
    );
  return { permission, enable };
}
