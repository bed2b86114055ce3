import { partition } from "es-toolkit";

const MAX_CONCURRENT_RECORDS = 20;
const MAX_CONCURRENT_UPLOADS = 3;

const isRecord = (item) => item.uploads.length === 0;

/** The items to start now, from `items` in queue order. Files wait until no record is ready. */
export function selectReadyItems(items, { sendingIds, delayedIds }) {
  const unsentDocumentIds = new Set();
  const unblockedItems = [];
  for (const item of items) {
    if (item.state === "sent") continue;
    const isBlocked = [item.document_id, ...item.depends_on].some((id) =>
      unsentDocumentIds.has(id),
    );
    if (item.state === "waiting" && !isBlocked && !delayedIds.has(item.id))
      unblockedItems.push(item);
    unsentDocumentIds.add(item.document_id);
  }

  const [records, uploads] = partition(unblockedItems, isRecord);
  const [candidates, limit] =
    records.length > 0 ? [records, MAX_CONCURRENT_RECORDS] : [uploads, MAX_CONCURRENT_UPLOADS];
  const [sendingItems, idleItems] = partition(candidates, (item) => sendingIds.has(item.id));
  return idleItems.slice(0, Math.max(0, limit - sendingItems.length));
}
