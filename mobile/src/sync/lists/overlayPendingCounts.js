import { addPinCountIncrements } from "@threadmark/domain";
import { groupBy } from "es-toolkit";

// How far this phone's corrected clock may be ahead of the server's.
const CLOCK_TOLERANCE_MS = 2000;

/**
 * A summary does not say which changes it holds, but it cannot hold one that had not been sent when
 * it was written. Any later summary is shown as it is, so that no change is counted twice.
 */
function isUncounted({ first_attempt_at }, summary) {
  return (
    !first_attempt_at ||
    Date.parse(summary.updated_at) < Date.parse(first_attempt_at) - CLOCK_TOLERANCE_MS
  );
}

/** Pin `summaries` with the `count_change` of each queue item in `items` that they do not hold yet. */
export function overlayPendingCounts(summaries, items) {
  const itemsBySummaryId = {
    ...groupBy(items, (item) => item.count_change.site_id),
    ...groupBy(items, (item) => item.count_change.drawing_id),
  };
  return summaries.map((summary) => {
    const incrementsList = (itemsBySummaryId[summary.id] ?? [])
      .filter((item) => isUncounted(item, summary))
      .map((item) => item.count_change.increments);
    if (incrementsList.length === 0) return summary;
    return { ...summary, counts: addPinCountIncrements(summary.counts, incrementsList) };
  });
}
