import { countBy, groupBy, range } from "es-toolkit";
import { isPinOverdue } from "../pins/pinState.js";
import { countPins, summarizePinCounts } from "../pins/pinSummary.js";
import { compareText } from "../vocabulary/formatting.js";
import { DISCIPLINE_LABELS } from "../vocabulary/labels.js";
import { DUE_FILTER_LABELS } from "./reportFilters.js";
import { getMonth } from "./reportPeriods.js";

const FORECAST_MONTH_COUNT = 12;

export const OVERDUE_PASS_LABEL = "Passed, now overdue";

/** The figures of a summary, each with the filters that list exactly its pins. */
export const SUMMARY_FIGURES = {
  compliant_in_date: { label: "Compliant", filters: { status: "compliant", due: "in_date" } },
  defect: { label: "Defects", filters: { status: "defect" } },
  overdue: { label: "Overdue", filters: { due: "overdue" } },
  due_soon: { label: DUE_FILTER_LABELS.due_soon, filters: { due: "due_soon" } },
  not_inspected: { label: "Not inspected", filters: { status: "not_inspected" } },
};

const GROUPINGS = {
  site: (row) => ({ name: row.site_name, filters: { site_id: row.site_id } }),
  building: (row) => ({
    name: row.building_name,
    parent_name: row.site_name,
    filters: { site_id: row.site_id, building_id: row.building_id },
  }),
  discipline: (row) => ({
    name: DISCIPLINE_LABELS[row.discipline],
    filters: { discipline: row.discipline },
  }),
};

/** The filters that list a figure's pins within `filters`. The figure must count at least one. */
export function narrowFilters(filters, figureFilters) {
  // Due soon is a subset of in date, so the figure must not replace it.
  const keepsDueFilter = filters.due === "due_soon";
  return { ...filters, ...figureFilters, ...(keepsDueFilter && { due: filters.due }) };
}

export function summarizePinRows(rows, reportDate) {
  return summarizePinCounts(countPins(rows), reportDate);
}

/** "3%". A share that is neither none nor all never reads as 0% or 100%. */
export function formatShare(count, total) {
  const percent = Math.round((100 * count) / total);
  if (percent === 0 && count > 0) return "Under 1%";
  return percent === 100 && count < total ? "Over 99%" : `${percent}%`;
}

/** `{ id, name, parent_name, filters, summary }` for each "site", "building" or "discipline". */
export function summarizeGroups(rows, grouping, reportDate) {
  const field = grouping === "discipline" ? grouping : `${grouping}_id`;
  return Object.entries(groupBy(rows, (row) => row[field]))
    .map(([id, groupRows]) => ({
      id,
      ...GROUPINGS[grouping](groupRows[0]),
      summary: summarizePinRows(groupRows, reportDate),
    }))
    .sort((left, right) => compareText(left.name, right.name));
}

/** Parts that add up to `summary.total`, each with the filters that list its pins. */
export function listStatusShares(summary) {
  const { compliant, compliant_in_date, remedial_done, defect, not_inspected } = summary;
  return [
    ["Compliant and in date", compliant_in_date, { status: "compliant", due: "in_date" }],
    [OVERDUE_PASS_LABEL, compliant - compliant_in_date, { status: "compliant", due: "overdue" }],
    ["Remedial done", remedial_done, { status: "remedial_done" }],
    ["Defect", defect, { status: "defect" }],
    ["Not inspected", not_inspected, { status: "not_inspected" }],
  ].map(([label, count, filters]) => ({ label, count, filters }));
}

/** The month of `today` and the next eleven, each as "2027-01". */
export function listForecastMonths(today) {
  const [year, month] = today.split("-").map(Number);
  return range(FORECAST_MONTH_COUNT).map((offset) =>
    getMonth(new Date(Date.UTC(year, month - 1 + offset)).toISOString()),
  );
}

/** `{ month, count }` of the pins in date that fall due in each of the forecast's months. */
export function countDueByMonth(rows, today) {
  const dueRows = rows.filter((row) => row.next_due && !isPinOverdue(row, today));
  const countsByMonth = countBy(dueRows, (row) => getMonth(row.next_due));
  return listForecastMonths(today).map((month) => ({ month, count: countsByMonth[month] ?? 0 }));
}
