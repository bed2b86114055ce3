import { createTagLookup } from "../sync/createTagLookup.js";
import { buildAttachTagItem, buildDetachTagItem } from "../sync/items/tagItems.js";
import { useEnqueue } from "./useEnqueue.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useServices } from "./useServices.js";
import { useWorkspace } from "./useWorkspace.js";

/** Finding, attaching, moving and detaching tags, all of which work offline. */
export function useTags() {
  const { api } = useServices();
  const workspace = useWorkspace();
  const { isOnline } = useNetworkStatus();
  const enqueue = useEnqueue();

  /** A new decision about a tag replaces a refused one, behind which it would otherwise wait. */
  async function enqueueTagItem(buildItem) {
    const { document_id } = await enqueue(buildItem);
    const { queue } = workspace;
    const refusedItems = queue
      .getItems()
      .filter((item) => item.document_id === document_id && item.state === "failed");
    for (const item of refusedItems) await queue.removeItem(item.id);
  }

  return {
    ...createTagLookup({ api, workspace, isOnline }),
    /** `tag` is `{ code, kind }`. One that has a `pin_id` is moved from that pin. */
    attachTag: (pin, tag) => enqueueTagItem(({ id }) => buildAttachTagItem({ id, pin, tag })),
    detachTag: (pin, tag) => enqueueTagItem(({ id }) => buildDetachTagItem({ id, pin, tag })),
  };
}
