import {
  AppError,
  approveTimesheetsSchema,
  assertPermitted,
  canApproveEntry,
  canManageSite,
  isAdmin,
  validateTimesheetEntry,
} from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";
import { getEntryLabel } from "./getEntryLabel.js";
import { listNearbyEntries } from "./listNearbyEntries.js";

async function approveEntry(context, entryId) {
  const { store, membership, company, actor, now } = context;
  const entry = await readCompanyDocument(context, "timesheets", entryId);
  assertPermitted(canManageSite(membership, entry), `approve timesheet "${entryId}"`);
  if (entry.approved_at) return false;

  // The stored `validation_error` comes from a trigger, which may not have run yet.
  const validation_error = validateTimesheetEntry(entry, await listNearbyEntries(store, entry));
  if (!canApproveEntry(membership, company, { ...entry, validation_error })) {
    throw new AppError(
      "entry_not_approvable",
      `Timesheet "${entryId}" is open, archived or invalid`,
      {
        name: entry.created_by_name ?? "a team member",
      },
    );
  }
  updateAuditedDocument(context, {
    action: "timesheet.approved",
    collection: "timesheets",
    document: entry,
    label: getEntryLabel(company, entry),
    changes: {
      approved_by: actor.id,
      approved_by_name: actor.name,
      approved_at: now,
      validation_error,
    },
  });
  return true;
}

/** Approves all of the entries or none. One that is already approved stays as it is. */
export const approveTimesheets = {
  schema: approveTimesheetsSchema,
  async run(context, { timesheet_ids }) {
    assertPermitted(isAdmin(context.membership), "approve timesheets");
    if (!context.company.extended_timesheets) {
      throw new AppError(
        "extended_timesheets_required",
        `Company "${context.company.id}" has extended_timesheets off`,
      );
    }
    const approvals = await Promise.all(uniq(timesheet_ids).map((id) => approveEntry(context, id)));
    return { approved_count: approvals.filter(Boolean).length };
  },
};
