import { countDaysBetween } from "../calendar/calendarDates.js";
import { formatCount } from "../vocabulary/formatting.js";

/** "Closes today", "6 days left" or "Closed". */
export function formatClosing(closingDate, today) {
  const dayCount = countDaysBetween(today, closingDate);
  if (dayCount < 0) return "Closed";
  return dayCount === 0 ? "Closes today" : `${formatCount(dayCount, "day")} left`;
}
