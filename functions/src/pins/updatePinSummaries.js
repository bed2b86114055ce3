import { diffPinCounts } from "@threadmark/domain";
import { mapValues } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";

/**
 * Moves the summaries of `drawing` and its site from `previousPins` to `nextPins`. It increments
 * without reading, so concurrent histories on one site do not abort each other's transactions.
 */
export function updatePinSummaries(store, drawing, previousPins, nextPins) {
  const increments = diffPinCounts(previousPins, nextPins);
  if (Object.keys(increments).length === 0) return;
  const counts = mapValues(increments, (incrementsByDate) =>
    mapValues(incrementsByDate, (increment) => FieldValue.increment(increment)),
  );
  store.merge("pinSummaries", drawing.id, { counts });
  if (!drawing.archived && !drawing.has_archived_parent) {
    store.merge("pinSummaries", drawing.site_id, { counts });
  }
}
