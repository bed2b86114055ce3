import { shallowEqual, useSelector } from "react-redux";
import { selectUnsentItems } from "../context/store/workspaceSlice.js";
import { useWorkspace } from "./useWorkspace.js";

/** The Failed items that match `isIncluded`. Unlike `useSyncQueue`, upload progress renders nothing. */
export function useFailedQueueItems(isIncluded) {
  const { queue } = useWorkspace();
  const items = useSelector(
    (state) =>
      selectUnsentItems(state).filter((item) => item.state === "failed" && isIncluded(item)),
    shallowEqual,
  );
  return { items, retryItem: queue.retryItem, removeItem: queue.removeItem };
}
