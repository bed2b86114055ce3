import { drawingTagsQuery, pinTagsQuery } from "@threadmark/api";
import { listAttachedTags } from "@threadmark/domain";
import { useMemo } from "react";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useStoredRows } from "./useStoredRows.js";

/**
 * `useList` for one pin's tags. Offline, they come from the drawing's download if there is one. A
 * null `pin_id` reads nothing.
 */
export function usePinTags({ site_id, drawing_id, pin_id }) {
  const { isOnline } = useNetworkStatus();
  const pinTags = useList(pinTagsQuery, pin_id ? { site_id, drawing_id, pin_id } : null);
  const downloadParams = pin_id && !isOnline ? { site_id, drawing_id } : null;
  const storedTags = useStoredRows(drawingTagsQuery, downloadParams, { pin_id });
  // A tombstone has its tag's code and no pin.
  const tagsWithTombstones = useStoredRows(drawingTagsQuery, downloadParams, {
    code: storedTags.rows.map((tag) => tag.code),
  });
  const rows = useMemo(
    () => listAttachedTags(tagsWithTombstones.rows).filter((tag) => tag.pin_id === pin_id),
    [tagsWithTombstones.rows, pin_id],
  );

  if (storedTags.isLoading || tagsWithTombstones.isLoading)
    return { ...pinTags, status: "loading" };
  if (!storedTags.isComplete) return pinTags;
  return { ...pinTags, rows, status: "ready", isComplete: true, error: null };
}
