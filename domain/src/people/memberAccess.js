import { uniq } from "es-toolkit";
import { isAdmin, isCompanyAdmin, isStaff } from "../access/accessPolicy.js";
import { addCalendarDays, getCalendarDate, getInstant } from "../calendar/calendarDates.js";

// A list of an operative's drawings takes one query for every 30 of them.
export const MAX_DRAWINGS_PER_MEMBER = 2000;

/** The last calendar date on which a membership or invitation gives access, or null. */
export function getLastAccessDate({ access_ends_at }, timeZone) {
  return access_ends_at && addCalendarDays(getCalendarDate(access_ends_at, timeZone), -1);
}

/**
 * The stored `{ role, permissions, access_ends_at }` for a `memberAccessSchema` value, without the
 * choices that its role makes meaningless.
 */
export function buildMemberAccess(access, timeZone) {
  const hasEnd = !isStaff(access) && access.last_access_date !== null;
  return {
    role: access.role,
    permissions: {
      site_ids: isCompanyAdmin(access) ? [] : uniq(access.site_ids),
      can_view_docs: isAdmin(access) || access.can_view_docs,
      can_edit_pins: isAdmin(access) || (isStaff(access) && access.can_edit_pins),
    },
    access_ends_at: hasEnd
      ? getInstant(addCalendarDays(access.last_access_date, 1), "00:00", timeZone)
      : null,
  };
}

/** The inverse of `buildMemberAccess`. */
export function getAccessValues(membership, timeZone) {
  return {
    role: membership.role,
    ...membership.permissions,
    last_access_date: getLastAccessDate(membership, timeZone),
  };
}

/** True when `drawing` lies in `scope`: a site, narrowed by any building, floor or drawing id. */
export function isDrawingInScope(drawing, scope) {
  return ["site_id", "building_id", "floor_id", "drawing_id"].every(
    (field) => !scope[field] || drawing[field] === scope[field],
  );
}

export function isDrawingInUse(drawing) {
  return !drawing.archived && !drawing.has_archived_parent;
}
