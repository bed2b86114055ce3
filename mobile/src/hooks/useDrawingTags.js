import { drawingTagsQuery } from "@threadmark/api";
import { listAttachedTags } from "@threadmark/domain";
import { useMemo } from "react";
import { useList } from "./useList.js";

/** `useList` for the tags that are on a drawing's pins. */
export function useDrawingTags(params) {
  const list = useList(drawingTagsQuery, params);
  const rows = useMemo(() => listAttachedTags(list.rows), [list.rows]);
  return { ...list, rows };
}
