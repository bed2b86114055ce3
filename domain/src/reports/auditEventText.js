import { isEqual, isPlainObject, lowerCase, upperFirst } from "es-toolkit";
import { isCalendarDate } from "../calendar/calendarDates.js";
import { formatDate, formatDateTime } from "../calendar/dateFormatting.js";
import { DOCUMENT_CATEGORY_LABELS } from "../documents/documentSchemas.js";
import { TAG_KIND_LABELS } from "../tags/tagCodes.js";
import { formatCount } from "../vocabulary/formatting.js";
import {
  DISCIPLINE_LABELS,
  OUTCOME_LABELS,
  PIN_STATUS_LABELS,
  ROLE_LABELS,
} from "../vocabulary/labels.js";

const FIELD_LABELS = {
  asset_ref: "Asset",
  x: "Across the plan",
  y: "Down the plan",
  site_ids: "Sites",
  drawing_ids: "Drawings",
  break_min: "Break in minutes",
  overtime_min: "Overtime in minutes",
  travel_min: "Travel in minutes",
  effective_at: "Inspected",
  can_view_docs: "Can view documents",
  can_edit_pins: "Can edit pins",
};
const VALUE_LABELS = {
  status: PIN_STATUS_LABELS,
  outcome: OUTCOME_LABELS,
  kind: TAG_KIND_LABELS,
  category: DOCUMENT_CATEGORY_LABELS,
  role: ROLE_LABELS,
  discipline: DISCIPLINE_LABELS,
};
const ENUM_FIELDS = ["state", "subscription_status"];
const TECHNICAL_FIELD_PATTERN = /(_id|_names|_hash|_path|_by|_px|_bytes|^last_history_at)$/;

const humanizeName = (name) => upperFirst(lowerCase(name));

/** "Pin created", from "pin.created". */
export function formatAuditAction(action) {
  return humanizeName(action);
}

export function describeAuditActor(event, timeZone) {
  return `${event.actor_name} · ${formatDateTime(event.occurred_at, timeZone)}`;
}

function formatValue(field, value, { catalog, timeZone }) {
  if (value === null || value === undefined || value === "") return "none";
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (field === "site_ids" || field === "drawing_ids") {
    const documents = field === "site_ids" ? catalog.byId.sites : catalog.byId.drawings;
    return value.map((id) => documents[id]?.name ?? "one that you cannot see").join(", ") || "none";
  }
  if (Array.isArray(value)) return formatCount(value.length, "item");
  if (field === "x" || field === "y") return `${(value * 100).toFixed(1)}%`;
  if (isCalendarDate(value)) return formatDate(value);
  if (field.endsWith("_at") && typeof value === "string") return formatDateTime(value, timeZone);
  if (ENUM_FIELDS.includes(field)) return humanizeName(value);
  return VALUE_LABELS[field]?.[value] ?? String(value);
}

function flattenFields(fields) {
  return Object.entries(fields ?? {}).flatMap(([field, value]) =>
    isPlainObject(value) ? flattenFields(value) : [[field, value]],
  );
}

/** What an event changed, in a reader's words: "Status: Compliant → Defect". */
export function listAuditChanges(event, context) {
  const before = Object.fromEntries(flattenFields(event.before));
  const after = Object.fromEntries(flattenFields(event.after));
  return Object.keys({ ...after, ...before })
    .filter((field) => !TECHNICAL_FIELD_PATTERN.test(field))
    .filter((field) => !isEqual(before[field] ?? null, after[field] ?? null))
    .filter((field) => field in before || after[field])
    .sort()
    .map((field) => {
      const values = [before, after].filter((fields) => field in fields);
      const label = FIELD_LABELS[field] ?? humanizeName(field.replace(/_(at|name)$/, ""));
      const texts = values.map((fields) => formatValue(field, fields[field], context));
      return `${label}: ${texts.join(" → ")}`;
    });
}
