import { formatDateTime } from "@threadmark/domain";

/** An entry's name in the audit trail. */
export function getEntryLabel(company, entry) {
  return `Shift from ${formatDateTime(entry.start_at, company.time_zone)}`;
}
