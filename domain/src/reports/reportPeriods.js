import { addCalendarDays, getInstant } from "../calendar/calendarDates.js";
import { formatDate } from "../calendar/dateFormatting.js";

export function getDayStart(date, timeZone) {
  return getInstant(date, "00:00", timeZone);
}

/** The first instant after `date`. */
export function getDayEnd(date, timeZone) {
  return getDayStart(addCalendarDays(date, 1), timeZone);
}

/** The instants that bound the calendar dates `from` and `to`, both included. */
export function getPeriodBounds({ from, to }, timeZone) {
  return { start_at: getDayStart(from, timeZone), end_at: getDayEnd(to, timeZone) };
}

export function formatPeriod({ from, to }) {
  return `${formatDate(from)} to ${formatDate(to)}`;
}

/** The filters' period, with a missing end taken from `defaults` but never out of order. */
export function resolvePeriod({ from, to }, defaults) {
  const [start, end] = [from ?? defaults.from, to ?? defaults.to].sort();
  return { from: start, to: end };
}
