import { sum, sumBy } from "es-toolkit";
import {
  addCalendarDays,
  getCalendarDate,
  getInstant,
  MINUTE_MS,
  parseInstant,
} from "../calendar/calendarDates.js";
import { AppError } from "../errors/AppError.js";

const MINUTE_FIELDS = ["worked_min", "standard_min", "overtime_min", "travel_min"];

/** Whole minutes from one ISO instant to another; negative when `endAt` is earlier. */
export function countMinutesBetween(startAt, endAt) {
  return Math.floor((parseInstant(endAt) - parseInstant(startAt)) / MINUTE_MS);
}

/** Elapsed minutes less the break, so an overnight shift or a clock change needs no adjustment. */
export function calculateWorkedMinutes({ start_at, end_at, break_min = 0 }) {
  if (!Number.isInteger(break_min) || break_min < 0) {
    throw new AppError(
      "invalid_input",
      `break_min must be an integer of 0 or more, got ${break_min}`,
    );
  }
  const elapsedMinutes = countMinutesBetween(start_at, end_at);
  if (elapsedMinutes < 0) {
    throw new AppError("shift_end_before_start", `end_at ${end_at} is before start_at ${start_at}`);
  }
  if (break_min > elapsedMinutes) {
    throw new AppError(
      "break_too_long",
      `break_min ${break_min} exceeds the ${elapsedMinutes} minute shift`,
    );
  }
  return elapsedMinutes - break_min;
}

/** Integer shares of `total` in proportion to `weights`, which add up to exactly `total`. */
function apportionMinutes(total, weights) {
  const totalWeight = sum(weights);
  const getShareBefore = (index) =>
    totalWeight && Math.round((total * sum(weights.slice(0, index))) / totalWeight);
  return weights.map((_, index) => getShareBefore(index + 1) - getShareBefore(index));
}

function listDayDurations({ start_at, end_at }, timeZone) {
  const lastDate = getCalendarDate(end_at, timeZone);
  const days = [];
  let dayStartMs = parseInstant(start_at);
  for (
    let date = getCalendarDate(start_at, timeZone);
    date <= lastDate;
    date = addCalendarDays(date, 1)
  ) {
    const midnight = getInstant(addCalendarDays(date, 1), "00:00", timeZone);
    const dayEndMs = Math.min(parseInstant(midnight), parseInstant(end_at));
    days.push({ date, durationMs: dayEndMs - dayStartMs });
    dayStartMs = dayEndMs;
  }
  return days.filter((day, index) => index === 0 || day.durationMs > 0);
}

/**
 * A finished entry's minutes on each calendar date that it touches: `{ date, worked_min,
 * standard_min, overtime_min, travel_min }`. Overtime and travel are parts of the worked time. An
 * entry does not say when they or the break fell, so each is shared in proportion to the day's part.
 */
export function splitEntryByDay(entry, timeZone) {
  const days = listDayDurations(entry, timeZone);
  const worked = apportionMinutes(
    calculateWorkedMinutes(entry),
    days.map((day) => day.durationMs),
  );
  const overtime = apportionMinutes(entry.overtime_min, worked);
  const remaining = worked.map((minutes, index) => minutes - overtime[index]);
  const travel = apportionMinutes(entry.travel_min, remaining);
  return days.map(({ date }, index) => ({
    date,
    worked_min: worked[index],
    standard_min: remaining[index] - travel[index],
    overtime_min: overtime[index],
    travel_min: travel[index],
  }));
}

/** The totals of rows from `splitEntryByDay`. */
export function sumMinutes(rows) {
  return Object.fromEntries(
    MINUTE_FIELDS.map((field) => [field, sumBy(rows, (row) => row[field])]),
  );
}

/** "8.0", "7.5", "7.25": decimal hours to the nearest hundredth. */
export function formatHours(minutes) {
  return (minutes / 60).toFixed(2).replace(/0$/, "");
}

/** "45 min", "8 h", "7 h 05 min". */
export function formatMinutes(minutes) {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0
    ? `${hours} h`
    : `${hours} h ${String(minutes % 60).padStart(2, "0")} min`;
}
