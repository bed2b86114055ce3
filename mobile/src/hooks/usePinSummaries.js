import { companySummariesQuery, siteSummariesQuery } from "@threadmark/api";
import { mergePinCounts, summarizePinCounts } from "@threadmark/domain";
import { useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { selectCountChangingItems } from "../context/store/workspaceSlice.js";
import { overlayPendingCounts } from "../sync/lists/overlayPendingCounts.js";
import { useToday } from "./useClock.js";
import { useList } from "./useList.js";

/**
 * Status totals, with queued work applied, without reading a pin: of one site's drawings, or of every
 * site when `siteId` is absent. `list.rows` are the unarchived summaries, and
 * `getSummary("floor_id", id)` totals those with that value.
 */
export function usePinSummaries(siteId) {
  const list = useList(siteId ? siteSummariesQuery : companySummariesQuery, { site_id: siteId });
  const items = useSelector(selectCountChangingItems, shallowEqual);
  const today = useToday();
  const rows = useMemo(
    () => overlayPendingCounts(list.rows, items).filter((summary) => !summary.archived),
    [list.rows, items],
  );

  function getSummary(field, id) {
    const summaries = rows.filter((summary) => summary[field] === id);
    return summarizePinCounts(mergePinCounts(summaries.map(({ counts }) => counts)), today);
  }
  return { list: { ...list, rows }, getSummary };
}
