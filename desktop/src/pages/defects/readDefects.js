import { buildingNoAccessQuery, reportOpenTasksQuery } from "@threadmark/api";
import {
  filterPinRows,
  groupHistoriesByPin,
  listNoAccessPins,
  listOpenDefects,
} from "@threadmark/domain";
import { groupBy } from "es-toolkit";
import { readPinDocuments, readPinHistories } from "../../data/readPinDocuments.js";
import { readPinRows } from "../../data/readPinRows.js";

/** `{ defects, noAccessPins }`. Only the histories of those pins are read. */
export async function readDefects(readList, { timeZone, today, ...filters }) {
  const { catalog, rows: scopeRows } = await readPinRows(readList, filters);
  const rows = filterPinRows(scopeRows, filters, {});
  const [attempts, tasks] = await Promise.all([
    readPinDocuments(readList, rows, { buildingQuery: buildingNoAccessQuery }),
    readList(reportOpenTasksQuery),
  ]);
  const attemptedPinIds = new Set(attempts.map((attempt) => attempt.pin_id));
  const affectedRows = rows.filter((row) => row.status === "defect" || attemptedPinIds.has(row.id));
  const context = {
    catalog,
    timeZone,
    today,
    historiesByPin: groupHistoriesByPin(await readPinHistories(readList, affectedRows)),
    tasksByPin: groupBy(tasks, (task) => task.pin_id),
  };
  return {
    defects: listOpenDefects(affectedRows, context),
    noAccessPins: listNoAccessPins(affectedRows, context),
  };
}
