import { createQueueItem, getOwnerFields } from "../queue/createQueueItem.js";

const ENTRY_DEFAULTS = {
  end_at: null,
  break_min: 0,
  break_started_at: null,
  overtime_min: 0,
  travel_min: 0,
  note: "",
  archived: false,
};

/** `fields` has at least `site_id` and `start_at`. With no `end_at`, this is a clock-in. */
export function buildTimesheetItem({ id, companyId, fields, subtitle, author }) {
  const data = {
    company_id: companyId,
    user_id: author.id,
    ...getOwnerFields(author),
    ...ENTRY_DEFAULTS,
    ...fields,
  };
  return createQueueItem({
    id,
    kind: "timesheet",
    title: data.end_at ? "Hours added" : "Clock in",
    subtitle,
    writes: [{ type: "create", collection: "timesheets", id, data }],
  });
}

export function buildTimesheetUpdateItem({ id, entry, changes, title, subtitle }) {
  const target = { collection: "timesheets", id: entry.id };
  return createQueueItem({
    id,
    document_id: entry.id,
    kind: "timesheet",
    title,
    subtitle,
    writes: [{ type: "update", ...target, data: changes }],
    // The whole entry, since a new start can move it to a week that does not hold it yet.
    previews: [{ ...target, data: { ...entry, ...changes, validation_error: null } }],
  });
}
