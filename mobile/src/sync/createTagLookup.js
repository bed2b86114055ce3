import { drawingPinsQuery, drawingTagsQuery } from "@threadmark/api";
import { getTagId, isNetworkError, listAttachedTags } from "@threadmark/domain";
import { sortBy, TimeoutError, withTimeout } from "es-toolkit";

// On one bar of signal, a scan falls back to the downloaded data after this long.
const SERVER_TIMEOUT_MS = 3000;

/**
 * Finds a tag by its normalised code. Queued work outranks the server, and the server outranks the
 * downloaded data, in which a colleague's later move is missing.
 */
export function createTagLookup({ api, workspace, isOnline }) {
  const { owner, lists, queue, tagIndex } = workspace;

  /** `{ document }`, or null when the server gives no answer. */
  async function readFromServer(collection, id) {
    if (!isOnline) return null;
    try {
      return {
        document: await withTimeout(() => api.readDocument(collection, id), SERVER_TIMEOUT_MS),
      };
    } catch (error) {
      if (error instanceof TimeoutError || isNetworkError(error)) return null;
      throw error;
    }
  }

  function findQueuedTag(tagId, state) {
    const items = queue
      .getItems()
      .filter((item) => item.document_id === tagId && item.state === state);
    return sortBy(items, ["sequence"]).at(-1)?.previews.at(-1).data;
  }

  async function findStoredTag(tagId, code) {
    const copies = [];
    for (const params of await tagIndex.findDrawings(tagId)) {
      const tagDocuments = await lists.findRows(drawingTagsQuery, params, "code", [code]);
      copies.push(...listAttachedTags(tagDocuments ?? []));
    }
    // A moved tag is still in its previous drawing's list until that list is refreshed.
    return sortBy(copies, ["updated_at"]).at(-1);
  }

  const toResult = (tag) => (tag?.pin_id ? { status: "found", tag } : { status: "unknown" });

  return {
    /** `{ status, tag }`. `status` is "found", "unknown", "restricted" or "not_downloaded". */
    async findTag(code) {
      const tagId = getTagId(owner.companyId, code);
      const waitingTag = findQueuedTag(tagId, "waiting");
      if (waitingTag) return toResult(waitingTag);
      try {
        const response = await readFromServer("tags", tagId);
        if (response) return toResult(response.document);
      } catch (error) {
        if (error.code === "permission_denied") return { status: "restricted" };
        throw error;
      }
      const localTag = findQueuedTag(tagId, "sent") ?? (await findStoredTag(tagId, code));
      return localTag ? toResult(localTag) : { status: "not_downloaded" };
    },

    /** The reference of the pin that `tag` is on, or null when that cannot be read just now. */
    async findAssetRef(tag) {
      const { site_id, drawing_id, pin_id } = tag;
      const pin =
        queue.getItems().find((item) => item.pin?.id === pin_id)?.pin ??
        (await readFromServer("pins", pin_id))?.document ??
        (await lists.findRows(drawingPinsQuery, { site_id, drawing_id }, "id", [pin_id]))?.[0];
      return pin?.asset_ref ?? null;
    },
  };
}
