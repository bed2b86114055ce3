import { diffPinCounts } from "@threadmark/domain";

/** A queue item's `count_change` for turning `previousPin` (null when new) into `nextPin`, or null. */
export function buildCountChange(previousPin, nextPin) {
  const increments = diffPinCounts(previousPin ? [previousPin] : [], [nextPin]);
  if (Object.keys(increments).length === 0) return null;
  return { site_id: nextPin.site_id, drawing_id: nextPin.drawing_id, increments };
}
