import { formatDate, getCalendarDate } from "@threadmark/domain";

/** "Granted by Priya Shah, 8 Jan 2027". */
export function describeGrant({ granted_by_name, granted_at }, timeZone) {
  return `Granted by ${granted_by_name}, ${formatDate(getCalendarDate(granted_at, timeZone))}`;
}
