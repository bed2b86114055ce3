import pLimit from "p-limit";
import { syncLocalReminders } from "./syncLocalReminders.js";

// A phone has one schedule, so its changes run in order whichever company or user makes them.
const runInOrder = pLimit(1);

export function updateReminders(options) {
  return runInOrder(() => syncLocalReminders(options));
}

/** For logout: the next user of the phone must not see this one's tasks. */
export function clearReminders({ localNotifications, pushGateway }) {
  return Promise.all([
    runInOrder(() => localNotifications.clearAll()),
    pushGateway.unregister({ companyId: null }),
  ]);
}
