import * as queries from "@threadmark/api";
import {
  countDueByMonth,
  listCountedPins,
  summarizeGroups,
  summarizePinRows,
} from "@threadmark/domain";
import { keyBy } from "es-toolkit";
import { readPinRows } from "../../data/readPinRows.js";

/**
 * A row for each pin that the summaries of `summariesQuery` count, with no pin read. A summary is
 * `archived` when anything above it is.
 */
async function readCountedRows(readList, summariesQuery, buildings = []) {
  const [summaries, sites] = await Promise.all([
    readList(summariesQuery),
    readList(queries.sitesQuery),
  ]);
  const locationsById = keyBy([...sites, ...buildings], (location) => location.id);
  return summaries
    .filter((summary) => !summary.archived)
    .flatMap(({ site_id, building_id, counts }) =>
      listCountedPins(counts).map((pin) => ({
        ...pin,
        site_id,
        building_id,
        site_name: locationsById[site_id]?.name ?? "",
        building_name: locationsById[building_id]?.name ?? "",
      })),
    );
}

const ROW_READERS = {
  site: (readList) => readCountedRows(readList, queries.companySummariesQuery),
  building: async (readList) =>
    readCountedRows(
      readList,
      queries.reportSummariesQuery,
      await readList(queries.reportBuildingsQuery),
    ),
  // Summaries do not count by discipline, so this grouping alone reads the pins.
  discipline: async (readList) => (await readPinRows(readList, {})).rows,
};

/** The company's figures from one summary a site, since every visit starts here. */
export async function readOverview(readList, { today }) {
  const rows = await ROW_READERS.site(readList);
  return {
    summary: summarizePinRows(rows, today),
    dueMonths: countDueByMonth(rows, today),
    siteCount: new Set(rows.map((row) => row.site_id)).size,
  };
}

export async function readBreakdown(readList, { grouping, today }) {
  return summarizeGroups(await ROW_READERS[grouping](readList), grouping, today);
}
