import { addMinutes, MAX_SHIFT_MINUTES, validateTimesheetEntry } from "@threadmark/domain";
import { uniqBy } from "es-toolkit";
import { writeOwnerAuditEvent } from "../audit/writeOwnerAuditEvent.js";
import { runTransaction } from "../platform/documentStore.js";
import { readAuthorContext } from "../platform/readAuthorContext.js";
import { getEntryLabel } from "./getEntryLabel.js";
import { listNearbyEntries } from "./listNearbyEntries.js";

const AUDITED_FIELDS = [
  "site_id",
  "start_at",
  "end_at",
  "break_min",
  "break_started_at",
  "overtime_min",
  "travel_min",
  "note",
  "archived",
];

function getAction({ before, after }) {
  if (!before) return "timesheet.created";
  return after.archived && !before.archived ? "timesheet.archived" : "timesheet.updated";
}

/** The current `{ entry, validationError }` of each entry that `version` could overlap. */
async function validateNearbyEntries(store, version) {
  // Each of those can itself overlap an entry one more shift away.
  const entries = await listNearbyEntries(store, version, 2);
  const [earliest, latest] = [-1, 1].map((sign) =>
    addMinutes(version.start_at, sign * MAX_SHIFT_MINUTES),
  );
  return entries
    .filter((entry) => entry.start_at >= earliest && entry.start_at <= latest)
    .map((entry) => ({ entry, validationError: validateTimesheetEntry(entry, entries) }));
}

/**
 * Audits an owner's write, and validates the entries around it. Two phones that were offline can
 * each record the same hours: both entries are flagged until one is corrected, unless approved.
 */
export function applyTimesheetChange(change) {
  return runTransaction(async (store) => {
    const context = await readAuthorContext(store, change.after);
    const versions = uniqBy(
      [change.after, change.before ?? change.after],
      (entry) => entry.start_at,
    );
    const results = await Promise.all(
      versions.map((version) => validateNearbyEntries(store, version)),
    );
    for (const { entry, validationError } of uniqBy(results.flat(), (result) => result.entry.id)) {
      const validation_error = entry.approved_at ? null : validationError;
      if (entry.created_by_name && entry.validation_error === validation_error) continue;
      store.update("timesheets", entry.id, {
        created_by_name: entry.created_by_name ?? context.actor.name,
        approved_by: entry.approved_by ?? null,
        approved_by_name: entry.approved_by_name ?? null,
        approved_at: entry.approved_at ?? null,
        validation_error,
      });
    }
    await writeOwnerAuditEvent(context, change, {
      action: getAction(change),
      collection: "timesheets",
      label: getEntryLabel(context.company, change.after),
      fields: AUDITED_FIELDS,
    });
  });
}
