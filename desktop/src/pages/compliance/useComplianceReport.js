import { filterPinRows, hasHistoryFilter, summarizePinRows } from "@threadmark/domain";
import { omit, pick } from "es-toolkit";
import { useMemo } from "react";
import { readPinRows } from "../../data/readPinRows.js";
import { sortRows } from "../../data/sortRows.js";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { useSession } from "../../hooks/useSession.js";

/** The pins of the filters' site or building, on their date. Other filters need no further read. */
export function usePinRows(filters, { withHistories, enabled = true }) {
  const scope = pick(filters, ["site_id", "building_id", "as_at"]);
  return useReportQuery("pinRows", readPinRows, { ...scope, withHistories }, { enabled });
}

/** `report` is `{ rows, summary }` for the filters, or undefined until `query` has loaded. */
export function useComplianceReport(filters) {
  const { timeZone, today } = useSession();
  const reportDate = filters.as_at ?? today;
  const query = usePinRows(filters, { withHistories: hasHistoryFilter(filters) });
  const { data } = query;
  // Opening a pin changes the URL, and must not filter and sort 50,000 rows again.
  const filtersJson = JSON.stringify(omit(filters, ["pin_id"]));
  const report = useMemo(() => {
    if (!data) return undefined;
    const rowFilters = JSON.parse(filtersJson);
    const rows = filterPinRows(data.rows, rowFilters, {
      ...data,
      reportDate,
      timeZone,
    });
    return { rows: sortRows(rows, rowFilters.sort), summary: summarizePinRows(rows, reportDate) };
  }, [data, filtersJson, reportDate, timeZone]);
  return { query, report, reportDate };
}
