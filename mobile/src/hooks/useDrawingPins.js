import { drawingPinsQuery } from "@threadmark/api";
import { useList } from "./useList.js";
import { usePendingPinWork } from "./usePendingPinWork.js";

/** `useList` for a drawing's pins, archived ones included, through `usePendingPinWork`. */
export function useDrawingPins(params) {
  const list = useList(drawingPinsQuery, params);
  return { ...list, rows: usePendingPinWork(list.rows) };
}
