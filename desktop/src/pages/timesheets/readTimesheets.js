import { periodTimesheetsQuery, sitesQuery } from "@threadmark/api";
import { getEntryStartRange } from "@threadmark/domain";
import { keyBy, orderBy } from "es-toolkit";

export async function readTimesheets(readList, { from, to, timeZone }) {
  const [sites, entries] = await Promise.all([
    readList(sitesQuery),
    readList(periodTimesheetsQuery, getEntryStartRange(from, to, timeZone)),
  ]);
  const sitesById = keyBy(sites, (site) => site.id);
  // One name a person, their latest, so that a change of name does not split their hours.
  const latestEntries = keyBy(
    orderBy(
      entries.filter((entry) => entry.created_by_name),
      ["start_at"],
      ["asc"],
    ),
    (entry) => entry.user_id,
  );
  return entries.map((entry) => ({
    ...entry,
    person_name: latestEntries[entry.user_id]?.created_by_name ?? "Name not yet recorded",
    site_name: sitesById[entry.site_id]?.name ?? "Another site",
  }));
}
