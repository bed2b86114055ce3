import { pinTagsQuery } from "@threadmark/api";
import { useDrawingTags } from "./useDrawingTags.js";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";

/** `useList` for one pin's tags. Offline, they come from the drawing's download if there is one. */
export function usePinTags({ site_id, drawing_id, pin_id }) {
  const { isOnline } = useNetworkStatus();
  const pinTags = useList(pinTagsQuery, { site_id, drawing_id, pin_id });
  const drawingTags = useDrawingTags(isOnline ? null : { site_id, drawing_id });
  if (!drawingTags.isComplete) return pinTags;
  return { ...drawingTags, rows: drawingTags.rows.filter((tag) => tag.pin_id === pin_id) };
}
