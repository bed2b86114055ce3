import { drawingPinsQuery, pinQuery } from "@threadmark/api";
import { useListPart } from "./useListPart.js";
import { usePendingPinWork } from "./usePendingPinWork.js";

/** One `pin` as `useDrawingPins` gives it, and its `list` state. A null `pin_id` reads nothing. */
export function usePinRecord({ site_id, drawing_id, pin_id }) {
  const params = pin_id ? { site_id, drawing_id, id: pin_id } : null;
  const { rows, ...list } = useListPart(pinQuery, params, {
    wholeQuery: drawingPinsQuery,
    field: "id",
  });
  const [pin] = usePendingPinWork(rows);
  return { pin, list };
}
