import { pinTagsQuery } from "@threadmark/api";
import { useMemo } from "react";
import { useDrawingTags } from "./useDrawingTags.js";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";

/**
 * `useList` for one pin's tags. Offline, they come from the drawing's download if there is one. A
 * null `pin_id` reads nothing.
 */
export function usePinTags({ site_id, drawing_id, pin_id }) {
  const { isOnline } = useNetworkStatus();
  const pinTags = useList(pinTagsQuery, pin_id ? { site_id, drawing_id, pin_id } : null);
  const drawingTags = useDrawingTags(pin_id && !isOnline ? { site_id, drawing_id } : null);
  const storedRows = useMemo(
    () => drawingTags.rows.filter((tag) => tag.pin_id === pin_id),
    [drawingTags.rows, pin_id],
  );
  return drawingTags.isComplete ? { ...drawingTags, rows: storedRows } : pinTags;
}
