import { addCalendarDays, formatDate } from "@threadmark/domain";

export function formatMessageDay(date, today) {
  if (date === today) return "Today";
  return date === addCalendarDays(today, -1) ? "Yesterday" : formatDate(date);
}
