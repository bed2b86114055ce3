import { buildReminder, hasFutureReminder } from "@threadmark/domain";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { updateReminders } from "../sync/reminders/reminderSchedule.js";
import { useGetNow } from "./useClock.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useNotificationPermission, useReminderPreferences } from "./useReminderSettings.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useStoredValue } from "./useStoredValue.js";
import { useOwnOpenTasks } from "./useTasks.js";

/** Whether the server pushes reminders. It is stored, so an offline start does not double them. */
function usePushRegistration(isEnabled) {
  const { pushGateway } = useServices();
  const { isOnline } = useNetworkStatus();
  const companyId = useSession().company.id;
  const [isRegistered, setIsRegistered] = useStoredValue("isPushRegistered", false);
  const shouldUnregister = isEnabled === false && isRegistered;

  useEffect(() => {
    if (!isOnline || !(isEnabled || shouldUnregister)) return undefined;
    let isCurrent = true;
    const request = isEnabled
      ? pushGateway.register({ companyId })
      : pushGateway.unregister({ companyId });
    request.then((token) => isCurrent && setIsRegistered(Boolean(token))).catch(logBackgroundError);
    return () => {
      isCurrent = false;
    };
  }, [pushGateway, companyId, isOnline, isEnabled, shouldUnregister, setIsRegistered]);

  return isRegistered;
}

/** Gets each of the user's reminders shown once: pushed if possible, else scheduled on the phone. */
export function useReminderDelivery() {
  const { localNotifications } = useServices();
  const { company, timeZone } = useSession();
  const clockOffsetMs = useSelector((state) => state.session.clockOffsetMs);
  const getNow = useGetNow();
  const { permission } = useNotificationPermission();
  const [preferences] = useReminderPreferences();
  const { rows: tasks, status } = useOwnOpenTasks();
  const isEnabled = permission && permission.granted && preferences.is_enabled;
  const isPushRegistered = usePushRegistration(isEnabled);

  // `permission` changes on each return to the foreground, which refills the schedule.
  useEffect(() => {
    if (!permission || (isEnabled && status !== "ready")) return;
    const now = getNow();
    // The server cannot push a task that it has not received.
    const isLocal = (task) => isEnabled && (!isPushRegistered || task.sync_state);
    const reminders = tasks
      .filter((task) => isLocal(task) && hasFutureReminder(task, now))
      .map((task) => buildReminder(task, timeZone));
    updateReminders({ localNotifications, companyId: company.id, reminders, clockOffsetMs }).catch(
      logBackgroundError,
    );
  }, [
    localNotifications,
    company.id,
    timeZone,
    clockOffsetMs,
    getNow,
    permission,
    isEnabled,
    isPushRegistered,
    tasks,
    status,
  ]);
}
