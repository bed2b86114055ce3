import { mergePinCounts, summarizePinCounts } from "@threadmark/domain";
import { groupBy } from "es-toolkit";
import { useMemo } from "react";
import { useToday } from "./useClock.js";
import { usePinSummaries } from "./usePinSummaries.js";

/**
 * A `{ id, overdue, due_soon }` for each unarchived site that has such pins, or with `siteId` for each
 * of that site's drawings. It reads summaries, never pins.
 */
export function useDuePinCounts(siteId) {
  const today = useToday();
  const { list } = usePinSummaries(siteId);
  const rows = useMemo(() => {
    const groups = groupBy(list.rows, (summary) => (siteId ? summary.drawing_id : summary.site_id));
    return Object.entries(groups)
      .map(([id, group]) => {
        const counts = mergePinCounts(group.map((summary) => summary.counts));
        const { overdue, due_soon } = summarizePinCounts(counts, today);
        return { id, overdue, due_soon };
      })
      .filter((row) => row.overdue + row.due_soon > 0);
  }, [list.rows, siteId, today]);
  return { ...list, rows };
}
