import { selectSoonestReminders } from "@threadmark/domain";
import { isEqual } from "es-toolkit";

/**
 * Makes `reminders` the phone's schedule for one company. Those of the user's other companies stay,
 * and share the limit. `clockOffsetMs` is how far the server's clock is ahead of the phone's.
 */
export async function syncLocalReminders({
  localNotifications,
  companyId,
  reminders,
  clockOffsetMs,
}) {
  const scheduledReminders = await localNotifications.listScheduled();
  const otherReminders = scheduledReminders.filter(({ data }) => data.company_id !== companyId);
  const expectedReminders = selectSoonestReminders([...otherReminders, ...reminders]);
  const isAmong = (list, reminder) => list.some((candidate) => isEqual(candidate, reminder));

  // Cancelling comes first, or the phone would drop new reminders for lack of room.
  for (const reminder of scheduledReminders) {
    if (!isAmong(expectedReminders, reminder)) await localNotifications.cancel(reminder.id);
  }
  for (const reminder of expectedReminders) {
    if (isAmong(scheduledReminders, reminder)) continue;
    await localNotifications.schedule(
      reminder,
      Date.parse(reminder.data.remind_at) - clockOffsetMs,
    );
  }
}
