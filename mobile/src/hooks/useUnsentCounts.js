import { shallowEqual, useSelector } from "react-redux";
import { selectDrafts, selectUnsentItems } from "../context/store/workspaceSlice.js";

/** How much work is on this phone alone. */
export function useUnsentCounts() {
  return useSelector((state) => {
    const items = selectUnsentItems(state);
    const failedCount = items.filter((item) => item.state === "failed").length;
    const draftCount = selectDrafts(state).length;
    return {
      draftCount,
      failedCount,
      waitingCount: items.length - failedCount,
      totalCount: draftCount + items.length,
    };
  }, shallowEqual);
}
