import { range } from "es-toolkit";
import { addCalendarDays, getInstant, isCalendarDate } from "../calendar/calendarDates.js";
import { formatDate } from "../calendar/dateFormatting.js";
import { getWeekStart } from "../timesheets/timesheetWeeks.js";

export const REPORT_DATE_RANGE = { min: "1990-01-01", max: "2099-12-31" };

const TYPED_DATE_PATTERN = /^(\d\d?)[ ./-]+(\d\d?|[a-z]{3})[a-z]*[ ./-]+(\d{4})$/;

export function isReportDate(date) {
  return isCalendarDate(date) && date >= REPORT_DATE_RANGE.min && date <= REPORT_DATE_RANGE.max;
}

/** The calendar date for "8/1/2027", "8 Jan 2027" or "2027-01-08"; null for any other text. */
export function parseTypedDate(typedText) {
  const text = typedText.trim().toLowerCase();
  if (isReportDate(text)) return text;
  const [, day, month, year] = TYPED_DATE_PATTERN.exec(text) ?? [];
  if (!day) return null;
  const buildDate = (monthNumber) =>
    `${year}-${String(monthNumber).padStart(2, "0")}-${day.padStart(2, "0")}`;
  const namedDate = range(1, 13)
    .map(buildDate)
    .find((date) => formatDate(date).toLowerCase().includes(` ${month} `));
  const date = namedDate ?? buildDate(month);
  return isReportDate(date) ? date : null;
}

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

/** "2027-01", from a calendar date. */
export function getMonth(date) {
  return date.slice(0, 7);
}

/** "Jan 2027", from "2027-01". */
export function formatMonth(month) {
  return formatDate(`${month}-01`).replace("1 ", "");
}

/** The calendar month that is `monthOffset` months after that of `date`, as `{ from, to }`. */
export function getMonthPeriod(date, monthOffset) {
  const [year, month] = date.split("-").map(Number);
  const getMonthStart = (offset) =>
    new Date(Date.UTC(year, month - 1 + offset)).toISOString().slice(0, 10);
  return {
    from: getMonthStart(monthOffset),
    to: addCalendarDays(getMonthStart(monthOffset + 1), -1),
  };
}

/** The week, Monday to Sunday, that is `weekOffset` weeks after that of `date`. */
export function getWeekPeriod(date, weekOffset) {
  const from = addCalendarDays(getWeekStart(date), 7 * weekOffset);
  return { from, to: addCalendarDays(from, 6) };
}

/** The periods that work is usually invoiced and paid by, as `{ label, from, to }`. */
export function listNamedPeriods(today) {
  return [
    { label: "This week", ...getWeekPeriod(today, 0) },
    { label: "Last week", ...getWeekPeriod(today, -1) },
    { label: "This month", ...getMonthPeriod(today, 0) },
    { label: "Last month", ...getMonthPeriod(today, -1) },
  ];
}

export function formatPeriod({ from, to }) {
  return `${formatDate(from)} to ${formatDate(to)}`;
}

/** The filters' period, with a missing end taken from `defaults` but never out of order. */
export function resolvePeriod({ from, to }, defaults) {
  const [start, end] = [from ?? defaults.from, to ?? defaults.to].sort();
  return { from: start, to: end };
}
