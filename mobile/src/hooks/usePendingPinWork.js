import { applyPendingHistories } from "@threadmark/domain";
import { useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { selectPendingChanges } from "../context/store/workspaceSlice.js";
import { useDraftPinIds } from "./useDrafts.js";
import { useSession } from "./useSession.js";

/** The previews of queued histories by pin id. Only a preview has `effective_at`. */
function groupHistoriesByPin(changes) {
  const historiesByPin = new Map();
  for (const { id, data, state } of changes.filter((change) => change.data.effective_at)) {
    historiesByPin.set(data.pin_id, [
      ...(historiesByPin.get(data.pin_id) ?? []),
      { ...data, id, sync_state: state },
    ]);
  }
  return historiesByPin;
}

/**
 * `pins` as they will be once queued histories arrive. A pin also has `has_draft` and `is_unsynced`,
 * when those are true.
 */
export function usePendingPinWork(pins) {
  const { timeZone } = useSession();
  const historyChanges = useSelector(
    (state) => selectPendingChanges(state, "histories"),
    shallowEqual,
  );
  const draftPinIds = useDraftPinIds();

  return useMemo(() => {
    const historiesByPin = groupHistoriesByPin(historyChanges);
    const pinIdsWithDraft = new Set(draftPinIds);
    return pins.map((pin) => {
      if (!historiesByPin.has(pin.id) && !pinIdsWithDraft.has(pin.id) && !pin.sync_state)
        return pin;
      const histories = historiesByPin.get(pin.id) ?? [];
      // A refused history is not on the record, so it does not colour its pin.
      const acceptedHistories = histories.filter((history) => history.sync_state !== "failed");
      return {
        ...applyPendingHistories(pin, acceptedHistories, timeZone),
        has_draft: pinIdsWithDraft.has(pin.id),
        is_unsynced:
          Boolean(pin.sync_state) || histories.some((history) => history.sync_state !== "sent"),
      };
    });
  }, [pins, historyChanges, draftPinIds, timeZone]);
}
