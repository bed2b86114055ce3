import { companySummariesQuery, siteSummariesQuery } from "@threadmark/api";
import { mergePinCounts, summarizePinCounts } from "@threadmark/domain";
import { useToday } from "./useClock.js";
import { useList } from "./useList.js";

/**
 * Status totals without reading a pin: of one site's drawings, or of every site when `siteId` is
 * absent. `getSummary("floor_id", id)` totals the unarchived summaries with that value.
 */
export function usePinSummaries(siteId) {
  const list = useList(siteId ? siteSummariesQuery : companySummariesQuery, { site_id: siteId });
  const today = useToday();

  function getSummary(field, id) {
    const summaries = list.rows.filter((summary) => summary[field] === id && !summary.archived);
    return summarizePinCounts(mergePinCounts(summaries.map(({ counts }) => counts)), today);
  }
  return { list, getSummary };
}
