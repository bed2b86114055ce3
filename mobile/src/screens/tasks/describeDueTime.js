import {
  addCalendarDays,
  formatDateTime,
  formatDueDate,
  getCalendarDate,
  getLocalDateTime,
} from "@threadmark/domain";

/** "3 days overdue", "Was due at 09:00", "Today, 17:00", "Tomorrow, 17:00" or "8 Jan 2027, 17:00". */
export function describeDueTime(dueAt, now, timeZone) {
  const today = getCalendarDate(now, timeZone);
  const { date, time } = getLocalDateTime(dueAt, timeZone);
  if (date < today) return formatDueDate(date, today);
  if (date === today) return dueAt < now ? `Was due at ${time}` : `Today, ${time}`;
  return date === addCalendarDays(today, 1) ? `Tomorrow, ${time}` : formatDateTime(dueAt, timeZone);
}
