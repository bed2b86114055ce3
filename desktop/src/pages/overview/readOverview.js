import { reportSummariesQuery } from "@threadmark/api";
import {
  buildPinRow,
  countDueByMonth,
  getScope,
  listCountedPins,
  summarizeGroups,
  summarizePinRows,
} from "@threadmark/domain";
import { keyBy } from "es-toolkit";
import { readCatalog } from "../../data/readPinRows.js";

/** Reads each drawing's summary and no pin, since every visit to the desktop area starts here. */
export async function readOverview(readList, { today }) {
  const [catalog, summaries] = await Promise.all([
    readCatalog(readList),
    readList(reportSummariesQuery),
  ]);
  const summariesById = keyBy(summaries, (summary) => summary.id);
  const rows = catalog.drawings.flatMap((drawing) =>
    listCountedPins(summariesById[drawing.id]?.counts ?? {}).map((pin) =>
      buildPinRow(catalog, { ...getScope(drawing), ...pin }),
    ),
  );
  return {
    summary: summarizePinRows(rows, today),
    dueMonths: countDueByMonth(rows, today),
    groups: {
      site: summarizeGroups(rows, "site", today),
      building: summarizeGroups(rows, "building", today),
    },
  };
}
