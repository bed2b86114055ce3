import { sortBy } from "es-toolkit";
import { z } from "zod";
import { formatDateTime } from "../calendar/dateFormatting.js";

/** iOS keeps 64 scheduled notifications, and drops the rest without saying which. */
const MAX_LOCAL_REMINDER_COUNT = 64;

export const pushTokenSchema = z.string().min(1).max(4096);

/** A task reminds each assignee once for each reminder time. */
export function getReminderId(task) {
  return `${task.id}_${task.assignee_id}_${Date.parse(task.remind_at)}`;
}

/** What the phone shows for a task, whether it is pushed or scheduled there. */
export function buildReminder(task, timeZone) {
  return {
    id: getReminderId(task),
    title: task.title,
    body: `Due ${formatDateTime(task.due_at, timeZone)}`,
    data: { company_id: task.company_id, task_id: task.id, remind_at: task.remind_at },
  };
}

export function hasFutureReminder(task, now) {
  return task.state === "open" && task.remind_at !== null && task.remind_at > now;
}

export function selectSoonestReminders(reminders) {
  const sortedReminders = sortBy(reminders, [(reminder) => reminder.data.remind_at, "id"]);
  return sortedReminders.slice(0, MAX_LOCAL_REMINDER_COUNT);
}
