import { range } from "es-toolkit";
import { addCalendarDays, getInstant } from "../calendar/calendarDates.js";
import { addMinutes, isEntryCounted, MAX_SHIFT_MINUTES } from "./timesheetRules.js";
import { splitEntryByDay, sumMinutes } from "./workedTime.js";

export const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** The Monday on or before a calendar date. */
export function getWeekStart(date) {
  return addCalendarDays(date, -getWeekdayIndex(date));
}

/**
 * The range of `start_at` that holds every entry with time from `startDate` to `endDate` inclusive,
 * as the parameters of the timesheet queries.
 */
export function getEntryStartRange(startDate, endDate, timeZone) {
  return {
    earliest_start: addMinutes(getInstant(startDate, "00:00", timeZone), -MAX_SHIFT_MINUTES),
    latest_start: getInstant(addCalendarDays(endDate, 1), "00:00", timeZone),
  };
}

/** Whether `entry` starts in the period, or starts before it and runs into it. */
export function hasTimeInPeriod({ start_at, end_at }, { startDate, endDate }, timeZone) {
  const periodStart = getInstant(startDate, "00:00", timeZone);
  const periodEnd = getInstant(addCalendarDays(endDate, 1), "00:00", timeZone);
  return (
    start_at < periodEnd && (start_at >= periodStart || (end_at !== null && end_at > periodStart))
  );
}

/** The week from the Monday `weekStart`: the totals of `sumMinutes`, and the same for its `days`. */
export function summarizeWeek(entries, weekStart, timeZone) {
  const rows = entries.filter(isEntryCounted).flatMap((entry) => splitEntryByDay(entry, timeZone));
  const days = range(7)
    .map((dayIndex) => addCalendarDays(weekStart, dayIndex))
    .map((date) => ({ date, ...sumMinutes(rows.filter((row) => row.date === date)) }));
  return { ...sumMinutes(days), days };
}
