import { addCalendarDays } from "../calendar/calendarDates.js";

const EXPIRY_WARNING_DAYS = 30;

const VERSION_FIELDS = [
  "version",
  "file_path",
  "size_bytes",
  "expiry_date",
  "uploaded_by_name",
  "uploaded_at",
];

/** The last expiry date that is flagged `today`. */
export function getDocumentWarningEndDate(today) {
  return addCalendarDays(today, EXPIRY_WARNING_DAYS);
}

/** "expired", "expiring", "valid", or null with no date. It is valid on its expiry date. */
export function getDocumentExpiryState({ expiry_date }, today) {
  if (!expiry_date) return null;
  if (expiry_date < today) return "expired";
  return expiry_date <= getDocumentWarningEndDate(today) ? "expiring" : "valid";
}

/** The document's current file, in the shape of an entry of `earlier_versions`. */
export function getCurrentDocumentVersion(document) {
  return Object.fromEntries(VERSION_FIELDS.map((field) => [field, document[field]]));
}
