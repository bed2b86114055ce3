import { memoize } from "es-toolkit";
import { AppError } from "../errors/AppError.js";

export const DEFAULT_TIME_ZONE = "Europe/London";
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Hermes has Intl.DateTimeFormat with `timeZone`, but not the `longOffset` zone names that
// time-zone libraries depend on, so local time is read from numeric parts.
const getZoneFormatter = memoize((timeZone) => {
  try {
    return new Intl.DateTimeFormat("en-GB", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  } catch {
    throw new AppError("invalid_input", `timeZone "${timeZone}" is not an IANA time zone`);
  }
});

/** Milliseconds since the epoch of an ISO instant, which must state its offset. */
export function parseInstant(instant) {
  const hasOffset = /T.+(Z|[+-]\d\d:\d\d)$/.test(instant);
  if (!hasOffset || !isCalendarDate(instant.slice(0, 10)) || Number.isNaN(Date.parse(instant))) {
    throw new AppError("invalid_input", `"${instant}" is not an ISO instant with an offset`);
  }
  return Date.parse(instant);
}

export function isCalendarDate(value) {
  return /^\d{4}-\d\d-\d\d$/.test(value) && new Date(value).toJSON()?.slice(0, 10) === value;
}

/** An iPhone's 12-hour clock setting can override `hourCycle`, which adds a `dayPeriod` part. */
function formatHourOfDay({ hour, dayPeriod }) {
  if (!dayPeriod) return hour;
  const hourOffset = /^p/i.test(dayPeriod) ? 12 : 0;
  return String((Number(hour) % 12) + hourOffset).padStart(2, "0");
}

/** The wall clock in `timeZone` at `instant`: `{ date: "2027-01-08", time: "10:24" }`. */
export function getLocalDateTime(instant, timeZone = DEFAULT_TIME_ZONE) {
  const parts = getZoneFormatter(timeZone).formatToParts(parseInstant(instant));
  const { year, month, day, minute, ...hourParts } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${formatHourOfDay(hourParts)}:${minute}` };
}

export function getCalendarDate(instant, timeZone) {
  return getLocalDateTime(instant, timeZone).date;
}

function getZoneOffsetMs(epochMs, timeZone) {
  const { date, time } = getLocalDateTime(new Date(epochMs).toISOString(), timeZone);
  return Date.parse(`${date}T${time}Z`) - epochMs;
}

/**
 * The instant at which the clocks in `timeZone` show `date` and `time`. A time that occurs twice
 * gives the first; a time that the clocks skip gives the same time after the change.
 */
export function getInstant(date, time, timeZone = DEFAULT_TIME_ZONE) {
  const wallClockMs = parseInstant(`${date}T${time}Z`);
  const offsets = [-DAY_MS, DAY_MS].map((shift) => getZoneOffsetMs(wallClockMs + shift, timeZone));
  const offset =
    offsets.find((candidate) => getZoneOffsetMs(wallClockMs - candidate, timeZone) === candidate) ??
    offsets[0];
  return new Date(wallClockMs - offset).toISOString();
}

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
