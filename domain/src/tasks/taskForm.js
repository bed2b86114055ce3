import { z } from "zod";
import {
  addCalendarDays,
  getCalendarDate,
  getInstant,
  getLocalDateTime,
} from "../calendar/calendarDates.js";
import { addMinutes } from "../timesheets/timesheetRules.js";
import { countMinutesBetween } from "../timesheets/workedTime.js";

const DEFAULT_DUE_TIME = "17:00";

/** Each value is the minutes from the reminder to the due time. */
export const REMINDER_OPTIONS = [
  { value: null, label: "No reminder" },
  { value: 0, label: "At the due time" },
  { value: 60, label: "1 hour before" },
  { value: 180, label: "3 hours before" },
  { value: 24 * 60, label: "1 day before" },
  { value: 7 * 24 * 60, label: "1 week before" },
];

const formFieldsSchema = z.object({
  title: z.string().trim().min(1, "Say what needs doing").max(200, "Use 200 characters or fewer"),
  note: z.string().trim().max(2000, "Use 2,000 characters or fewer"),
  assignee_id: z.string(),
  site_id: z.string().nullable(),
  due_date: z.iso.date("Choose a date"),
  due_time: z.iso.time("Choose a time"),
  reminder_offset_min: z.int().nullable(),
});

export function getNewTaskFormValues({ now, timeZone }, values) {
  const due_date = addCalendarDays(getCalendarDate(now, timeZone), 1);
  return { title: "", note: "", site_id: null, due_date, due_time: DEFAULT_DUE_TIME, ...values };
}

export function getTaskFormValues(task, timeZone) {
  const { date, time } = getLocalDateTime(task.due_at, timeZone);
  return {
    title: task.title,
    note: task.note ?? "",
    assignee_id: task.assignee_id,
    site_id: task.site_id,
    due_date: date,
    due_time: time,
    reminder_offset_min: task.remind_at && countMinutesBetween(task.remind_at, task.due_at),
  };
}

/** Turns the form's values into a task's fields. `task` is the one being edited, if any. */
export function createTaskFormSchema({ task, now, timeZone }) {
  return formFieldsSchema.transform(
    ({ due_date, due_time, reminder_offset_min, ...fields }, context) => {
      const due_at = getInstant(due_date, due_time, timeZone);
      const remind_at =
        reminder_offset_min === null ? null : addMinutes(due_at, -reminder_offset_min);
      if (remind_at !== null && remind_at <= now && remind_at !== task?.remind_at) {
        context.addIssue({
          code: "custom",
          path: ["reminder_offset_min"],
          message: "That reminder time has passed. Choose a later one, or no reminder.",
        });
      }
      return { ...fields, due_at, remind_at };
    },
  );
}
