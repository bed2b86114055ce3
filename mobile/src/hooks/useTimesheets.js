import { userPeriodTimesheetsQuery, userRecentTimesheetsQuery } from "@threadmark/api";
import { formatDateTime, getEntryStartRange, isEntryOpen } from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { buildTimesheetItem, buildTimesheetUpdateItem } from "../sync/items/timesheetItems.js";
import { useEnqueue } from "./useEnqueue.js";
import { useList } from "./useList.js";
import { useSession } from "./useSession.js";

/**
 * The user's `entries` that can have time from `startDate` to `endDate`, earliest first, with their
 * `list` state. Also their `openEntry` and `latestEntry`, whatever the dates.
 */
export function useOwnTimesheets(startDate, endDate) {
  const { user, timeZone } = useSession();
  const range = getEntryStartRange(startDate, endDate, timeZone);
  const recent = useList(userRecentTimesheetsQuery, { user_id: user.id });
  // Queued work can only add rows or move one, so the row at the limit is within the server's.
  const latestFirst = sortBy(recent.rows, ["start_at"]).reverse();
  const earliestKnownEntry = latestFirst[userRecentTimesheetsQuery.limit - 1];
  const isCovered = !earliestKnownEntry || earliestKnownEntry.start_at < range.earliest_start;
  const period = useList(
    userPeriodTimesheetsQuery,
    isCovered ? null : { user_id: user.id, ...range },
  );

  const list = isCovered ? recent : period;
  const isInRange = ({ start_at }) =>
    start_at >= range.earliest_start && start_at < range.latest_start;
  return {
    list,
    entries: sortBy(
      list.rows.filter((entry) => !entry.archived && isInRange(entry)),
      ["start_at"],
    ),
    openEntry: latestFirst.findLast(isEntryOpen),
    latestEntry: latestFirst.find((entry) => !entry.archived),
    isClockKnown: recent.status !== "loading",
  };
}

/** Each resolves once the change is stored. `title` and `siteName` name it in the sync queue. */
export function useTimesheetActions() {
  const enqueue = useEnqueue();
  const { company, timeZone } = useSession();

  function describeEntry({ start_at }, siteName) {
    return [siteName, formatDateTime(start_at, timeZone)].filter(Boolean).join(", ");
  }

  return {
    createEntry: (fields, { siteName }) =>
      enqueue((context) =>
        buildTimesheetItem({
          ...context,
          companyId: company.id,
          fields,
          subtitle: describeEntry(fields, siteName),
        }),
      ),
    updateEntry: (entry, changes, { title, siteName }) =>
      enqueue(({ id }) =>
        buildTimesheetUpdateItem({
          id,
          entry,
          changes,
          title,
          subtitle: describeEntry({ ...entry, ...changes }, siteName),
        }),
      ),
  };
}
