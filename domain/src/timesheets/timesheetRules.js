import { z } from "zod";
import { canManageSite } from "../access/accessPolicy.js";
import { MINUTE_MS, parseInstant } from "../calendar/calendarDates.js";
import { idSchema } from "../errors/parseInput.js";
import { countMinutesBetween } from "./workedTime.js";

export const MAX_SHIFT_MINUTES = 24 * 60;
export const MAX_APPROVAL_COUNT = 200;
const FORGOTTEN_AFTER_MINUTES = 16 * 60;

export const approveTimesheetsSchema = z.object({
  timesheet_ids: z.array(idSchema).min(1).max(MAX_APPROVAL_COUNT),
});

export function addMinutes(instant, minuteCount) {
  return new Date(parseInstant(instant) + minuteCount * MINUTE_MS).toISOString();
}

export function isEntryOpen(entry) {
  return entry.end_at === null && !entry.archived;
}

export function isClockOutForgotten(entry, now) {
  return isEntryOpen(entry) && countMinutesBetween(entry.start_at, now) >= FORGOTTEN_AFTER_MINUTES;
}

/** The error code for an entry that is impossible in itself, or null. */
export function findEntryError({ start_at, end_at, break_min, overtime_min, travel_min }) {
  if (end_at === null) return null;
  const elapsedMinutes = countMinutesBetween(start_at, end_at);
  if (elapsedMinutes < 0) return "shift_end_before_start";
  if (elapsedMinutes > MAX_SHIFT_MINUTES) return "shift_too_long";
  if (break_min > elapsedMinutes) return "break_too_long";
  return overtime_min + travel_min > elapsedMinutes - break_min ? "extra_hours_too_long" : null;
}

/** An open entry, or one past the limit, reserves the longest shift that it could become. */
function getReservedEnd({ start_at, end_at }) {
  const latestEnd = addMinutes(start_at, MAX_SHIFT_MINUTES);
  return end_at !== null && end_at < latestEnd ? end_at : latestEnd;
}

/** The first of the same user's `entries` that shares time with `entry`. They may touch. */
export function findOverlappingEntry(entry, entries) {
  return entries.find(
    (other) =>
      other.id !== entry.id &&
      !other.archived &&
      other.start_at < getReservedEnd(entry) &&
      entry.start_at < getReservedEnd(other),
  );
}

/** The `validation_error` of `entry` among the same user's `entries`: an error code, or null. */
export function validateTimesheetEntry(entry, entries) {
  if (entry.archived) return null;
  return findEntryError(entry) ?? (findOverlappingEntry(entry, entries) ? "shift_overlaps" : null);
}

/** An open, removed or invalid entry adds nothing to a total: its hours are not known. */
export function isEntryCounted(entry) {
  return (
    entry.end_at !== null && !entry.archived && !entry.validation_error && !findEntryError(entry)
  );
}

export function canApproveEntry(membership, company, entry) {
  return (
    company.extended_timesheets &&
    canManageSite(membership, entry) &&
    isEntryCounted(entry) &&
    !entry.approved_at
  );
}
