import { formatCount, formatDate, getLastAccessDate, isCompanyAdmin } from "@threadmark/domain";

/** "2 sites · 14 drawings" or "1 site · until 30 Jun 2027", for a membership or an invitation. */
export function describeAccess(member, timeZone) {
  if (isCompanyAdmin(member)) return "All sites";
  const lastDate = getLastAccessDate(member, timeZone);
  return [
    formatCount(member.permissions.site_ids.length, "site"),
    member.role === "operative" &&
      member.drawing_ids &&
      formatCount(member.drawing_ids.length, "drawing"),
    lastDate && `until ${formatDate(lastDate)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}
