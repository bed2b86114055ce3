import { drawingPinsQuery, pinQuery } from "@threadmark/api";
import { useMemo } from "react";
import { useList } from "./useList.js";
import { usePendingPinWork } from "./usePendingPinWork.js";
import { useStoredRows } from "./useStoredRows.js";

/**
 * One `pin` as `useDrawingPins` gives it, and its `list` state. It is the later of the pin's own live
 * read and its row among the drawing's stored pins. A null `pin_id` reads nothing.
 */
export function usePinRecord({ site_id, drawing_id, pin_id }) {
  const { rows, ...list } = useList(pinQuery, pin_id ? { site_id, drawing_id, id: pin_id } : null);
  const stored = useStoredRows(drawingPinsQuery, pin_id ? { site_id, drawing_id } : null, {
    id: pin_id,
  });
  const [livePin] = rows;
  const [storedPin] = stored.rows;
  const latestPin = livePin?.updated_at > storedPin?.updated_at ? livePin : (storedPin ?? livePin);
  const [pin] = usePendingPinWork(useMemo(() => (latestPin ? [latestPin] : []), [latestPin]));

  if (stored.isLoading) return { pin: undefined, list: { ...list, status: "loading" } };
  return { pin, list: pin ? { ...list, status: "ready" } : list };
}
