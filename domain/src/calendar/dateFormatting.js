import { formatCount } from "../vocabulary/formatting.js";
import { countDaysBetween, getLocalDateTime } from "./calendarDates.js";

const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** "8 Jan 2027", from a calendar date. */
export function formatDate(date) {
  const [year, month, day] = date.split("-").map(Number);
  return `${day} ${MONTH_NAMES[month - 1]} ${year}`;
}

/** "10:24". */
export function formatTime(instant, timeZone) {
  return getLocalDateTime(instant, timeZone).time;
}

/** "8 Jan 2027, 10:24". */
export function formatDateTime(instant, timeZone) {
  const { date, time } = getLocalDateTime(instant, timeZone);
  return `${formatDate(date)}, ${time}`;
}

/** "39 days overdue", "Today" or "7 Apr 2027". */
export function formatDueDate(dueDate, today) {
  if (dueDate < today) return `${formatCount(countDaysBetween(dueDate, today), "day")} overdue`;
  return dueDate === today ? "Today" : formatDate(dueDate);
}
