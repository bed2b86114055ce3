import { isEqual } from "es-toolkit";
import { z } from "zod";
import {
  getInstant,
  getLocalDateTime,
  MINUTE_MS,
  parseInstant,
} from "../calendar/calendarDates.js";
import { formatDateTime, formatTime } from "../calendar/dateFormatting.js";
import { getErrorMessage } from "../errors/getErrorMessage.js";
import { findEntryError, findOverlappingEntry, isEntryOpen } from "./timesheetRules.js";
import { countMinutesBetween } from "./workedTime.js";

const FIELD_BY_ERROR_CODE = {
  shift_end_before_start: "end_time",
  shift_too_long: "end_time",
  break_too_long: "break_min",
  extra_hours_too_long: "overtime_min",
};

const minutesSchema = z
  .string()
  .trim()
  .regex(/^\d{0,4}$/, "Enter whole minutes, such as 30")
  .transform(Number);

const formFieldsSchema = z.object({
  site_id: z.string("Choose a site"),
  start_date: z.iso.date("Choose a date"),
  start_time: z.iso.time("Choose a time"),
  end_date: z.iso.date("Choose a date"),
  end_time: z.iso.time("Choose a time"),
  break_min: minutesSchema,
  overtime_min: minutesSchema,
  travel_min: minutesSchema,
  note: z.string().trim().max(2000, "Use 2,000 characters or fewer"),
});

const clockOutFieldsSchema = formFieldsSchema.pick({
  break_min: true,
  overtime_min: true,
  travel_min: true,
  note: true,
});

/** Clock times are kept to the minute, so a total always agrees with the times on screen. */
export function truncateToMinute(instant) {
  return new Date(Math.floor(parseInstant(instant) / MINUTE_MS) * MINUTE_MS).toISOString();
}

/** The entry's break at `now`, with one that is still running. */
export function countBreakMinutes({ break_min, break_started_at }, now) {
  return (
    break_min + (break_started_at ? Math.max(0, countMinutesBetween(break_started_at, now)) : 0)
  );
}

export function getNewEntryFormValues({ date, site_id }) {
  const blankFields = {
    start_time: null,
    end_time: null,
    break_min: "",
    overtime_min: "",
    travel_min: "",
    note: "",
  };
  return { ...blankFields, site_id, start_date: date, end_date: date };
}

export function getEntryFormValues(entry, timeZone) {
  const start = getLocalDateTime(entry.start_at, timeZone);
  const end = entry.end_at ? getLocalDateTime(entry.end_at, timeZone) : { ...start, time: null };
  return {
    site_id: entry.site_id,
    start_date: start.date,
    start_time: start.time,
    end_date: end.date,
    end_time: end.time,
    break_min: String(entry.break_min || ""),
    overtime_min: String(entry.overtime_min || ""),
    travel_min: String(entry.travel_min || ""),
    note: entry.note ?? "",
  };
}

/** A clock time occurs twice when the clocks go back, so an unedited one keeps its stored instant. */
function resolveInstant(date, time, storedInstant, timeZone) {
  const isUnedited =
    storedInstant && isEqual(getLocalDateTime(storedInstant, timeZone), { date, time });
  return isUnedited ? storedInstant : getInstant(date, time, timeZone);
}

function describePeriod({ start_at, end_at }, timeZone) {
  const ending = end_at ? ` to ${formatTime(end_at, timeZone)}` : ", still clocked in";
  return formatDateTime(start_at, timeZone) + ending;
}

/** Why the user may not save `entry` among their `entries`: `{ field, message }`, or null. */
function findEntryProblem(entry, { entries, now, timeZone }) {
  const buildProblem = (field, code, details) => ({
    field,
    message: getErrorMessage({ code, details }),
  });
  const errorCode = findEntryError(entry);
  if (errorCode) return buildProblem(FIELD_BY_ERROR_CODE[errorCode], errorCode);
  if (entry.start_at > now) return buildProblem("start_time", "shift_in_future");
  if (entry.end_at !== null && entry.end_at > now)
    return buildProblem("end_time", "shift_in_future");
  const overlappingEntry = findOverlappingEntry(entry, entries);
  if (!overlappingEntry) return null;
  return buildProblem("start_time", "shift_overlaps", {
    period: describePeriod(overlappingEntry, timeZone),
  });
}

/**
 * Turns the form's values into an entry's fields. `entry` is the one being edited, if any; only an
 * open one may be left without an end.
 */
export function createEntryFormSchema({ entry, entries, now, timeZone }) {
  const isEndOptional = entry && isEntryOpen(entry);
  const fieldsSchema = isEndOptional
    ? formFieldsSchema.extend({ end_time: z.iso.time().nullable() })
    : formFieldsSchema;
  return fieldsSchema.transform(
    ({ start_date, start_time, end_date, end_time, ...values }, context) => {
      const fields = {
        ...values,
        start_at: resolveInstant(start_date, start_time, entry?.start_at, timeZone),
        end_at: end_time && resolveInstant(end_date, end_time, entry?.end_at, timeZone),
        break_started_at: end_time ? null : (entry?.break_started_at ?? null),
      };
      const problem = findEntryProblem({ ...fields, id: entry?.id }, { entries, now, timeZone });
      if (problem)
        context.addIssue({ code: "custom", path: [problem.field], message: problem.message });
      return fields;
    },
  );
}

/** Turns the values that the user confirms into the changes that end `entry` at `endAt`. */
export function createClockOutSchema(entry, endAt) {
  return clockOutFieldsSchema.transform((values, context) => {
    const changes = { ...values, end_at: endAt, break_started_at: null };
    const code = findEntryError({ ...entry, ...changes });
    if (code) {
      const field = code === "extra_hours_too_long" ? "overtime_min" : "break_min";
      context.addIssue({ code: "custom", path: [field], message: getErrorMessage({ code }) });
    }
    return changes;
  });
}
