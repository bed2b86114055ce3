import { partition } from "es-toolkit";

const MAX_CONCURRENT_RECORDS = 20;
const MAX_CONCURRENT_UPLOADS = 3;

const isRecord = (item) => item.uploads.length === 0;

/**
 * The ids of the failed `items` and of those that cannot be sent without one. A parent's failed
 * creation, whose id is its document's, blocks its dependents; a failed change to it does not.
 */
export function findBlockedIds(items) {
  const blockedIds = new Set();
  const blockedDocumentIds = new Set();
  for (const item of items) {
    const hasBlockedPredecessor =
      blockedDocumentIds.has(item.document_id) || item.depends_on.some((id) => blockedIds.has(id));
    if (item.state === "failed" || (item.state === "waiting" && hasBlockedPredecessor)) {
      blockedIds.add(item.id);
      blockedDocumentIds.add(item.document_id);
    }
  }
  return blockedIds;
}

/** The items to start now, from `items` in queue order. Files wait until no record is ready. */
export function selectReadyItems(items, { sendingIds, delayedIds }) {
  const blockedIds = findBlockedIds(items);
  const unsentDocumentIds = new Set();
  const readyItems = [];
  for (const item of items) {
    if (item.state === "sent" || blockedIds.has(item.id)) continue;
    const hasUnsentPredecessor = [item.document_id, ...item.depends_on].some((id) =>
      unsentDocumentIds.has(id),
    );
    if (!hasUnsentPredecessor && !delayedIds.has(item.id)) readyItems.push(item);
    unsentDocumentIds.add(item.document_id);
  }

  const [records, uploads] = partition(readyItems, isRecord);
  const [candidates, limit] =
    records.length > 0 ? [records, MAX_CONCURRENT_RECORDS] : [uploads, MAX_CONCURRENT_UPLOADS];
  const [sendingItems, idleItems] = partition(candidates, (item) => sendingIds.has(item.id));
  return idleItems.slice(0, Math.max(0, limit - sendingItems.length));
}
