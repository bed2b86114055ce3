import { formatDate, getLocalDateTime } from "@threadmark/domain";

/** "09:38" for an `instant` that is `today`, and otherwise its date. */
export function formatTimeOrDate(instant, { today, timeZone }) {
  const { date, time } = getLocalDateTime(instant, timeZone);
  return date === today ? time : formatDate(date);
}
