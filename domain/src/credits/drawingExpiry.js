import { isDrawingExpired } from "../access/accessPolicy.js";
import { countDaysBetween, DAY_MS, getCalendarDate } from "../calendar/calendarDates.js";
import { formatCount } from "../vocabulary/formatting.js";

export const EXTENSION_DAYS = 30;
export const EXPIRY_WARNING_DAYS = 7;
export const EXTEND_LABEL = `Extend (1 credit / ${EXTENSION_DAYS} days)`;

/** The expiry that one credit buys: 30 days from now, or from the current expiry if that is later. */
export function calculateExtendedExpiry(drawing, now) {
  const startMs = Math.max(Date.parse(now), Date.parse(drawing.expires_at));
  return new Date(startMs + EXTENSION_DAYS * DAY_MS).toISOString();
}

/** "expired", "expiring" in the last 7 days, or "active". */
export function getExpiryState(drawing, now) {
  if (isDrawingExpired(drawing, now)) return "expired";
  const remainingMs = Date.parse(drawing.expires_at) - Date.parse(now);
  return remainingMs <= EXPIRY_WARNING_DAYS * DAY_MS ? "expiring" : "active";
}

/** "Drawing expired", "Expires today", "Expires tomorrow" or "Expires in 5 days". */
export function formatDrawingExpiry(drawing, now, timeZone) {
  if (isDrawingExpired(drawing, now)) return "Drawing expired";
  const dayCount = countDaysBetween(
    getCalendarDate(now, timeZone),
    getCalendarDate(drawing.expires_at, timeZone),
  );
  if (dayCount === 0) return "Expires today";
  return dayCount === 1 ? "Expires tomorrow" : `Expires in ${formatCount(dayCount, "day")}`;
}
