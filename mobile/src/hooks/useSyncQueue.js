import { useDispatch, useSelector } from "react-redux";
import { selectUnsentItems } from "../context/store/workspaceSlice.js";
import { checkConnection, discardItem } from "../context/store/workspaceThunks.js";
import { exportQueueItem } from "../sync/queue/exportQueueItem.js";
import { findBlockedIds } from "../sync/queue/selectReadyItems.js";
import { useServices } from "./useServices.js";
import { useWorkspace } from "./useWorkspace.js";

/** The unsent items in queue order, and what the user can do with them. */
export function useSyncQueue() {
  const dispatch = useDispatch();
  const { files, sharing } = useServices();
  const workspace = useWorkspace();
  const items = useSelector(selectUnsentItems);

  return {
    items,
    /** The items that have failed, or wait for one that has. */
    blockedIds: findBlockedIds(items),
    /** A fraction by item id, for the items that are being sent. */
    progress: useSelector((state) => state.workspace.progress),
    lastContactAt: useSelector((state) => state.connection.lastContactAt),
    discardItem: (item) => dispatch(discardItem(item)),

    async retryItem(item) {
      await workspace.queue.retryItem(item.id);
      await dispatch(checkConnection());
    },

    async syncNow() {
      if (await dispatch(checkConnection())) await workspace.resumeSync();
    },

    async shareItem(item) {
      for (const uri of await exportQueueItem({ files, workspace }, item)) {
        await sharing.shareFile(uri, { dialogTitle: item.title });
      }
    },
  };
}
