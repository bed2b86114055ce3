import { AppError, isNetworkError, serializeError } from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { getRetryDelayMs, RENEWABLE_CODES, shouldRetry } from "./retryPolicy.js";
import { selectReadyItems } from "./selectReadyItems.js";

/**
 * One user's unsent work for one company. An item is "waiting", "failed" or "sent"; a sent item is
 * kept, for the screens, until the cached lists hold its documents.
 *
 * `events` has `onItem(item)`, `onRemoval(id)`, `onProgress(id, fraction or null)` and `onError`.
 */
export function createSyncQueue({ repository, sender, connection, getNow, events }) {
  const items = new Map();
  const sendingIds = new Set();
  const discardingIds = new Set();
  const retryTimers = new Map();
  let nextSequence = 0;
  let isStopped = false;

  function publishItem(item) {
    items.set(item.id, item);
    events.onItem(item);
  }

  /** If this is not stored, the item is only tried once more after a restart. */
  async function updateItem(id, changes) {
    if (!items.has(id)) return;
    publishItem({ ...items.get(id), ...changes });
    await repository.save(items.get(id)).catch(events.onError);
  }

  async function storeNewItem(fields) {
    if (items.has(fields.id)) return;
    const item = {
      ...fields,
      sequence: nextSequence++,
      queued_at: getNow(),
      state: "waiting",
      retry_count: 0,
      error: null,
      first_attempt_at: null,
      sent_at: null,
    };
    await repository.save(item);
    if (!items.has(item.id)) publishItem(item);
  }

  /** Stored before later items may start: replayed after them, an update would undo theirs. */
  async function markSent(id, sentAt) {
    const sentItem = { ...items.get(id), state: "sent", sent_at: sentAt, error: null };
    await repository.save(sentItem);
    publishItem(sentItem);
  }

  function scheduleRetry(item) {
    const handleTimeout = () => {
      retryTimers.delete(item.id);
      processSyncQueue();
    };
    retryTimers.set(item.id, setTimeout(handleTimeout, getRetryDelayMs(item.retry_count)));
  }

  async function handleFailure(item, error) {
    // Time offline uses up no retries.
    if (isNetworkError(error) && !(await connection.check())) return;
    if (isStopped) return;
    if (shouldRetry(item, error)) {
      scheduleRetry(item);
      await updateItem(item.id, { retry_count: item.retry_count + 1, error });
    } else {
      await updateItem(item.id, { state: "failed", error });
      if (!isStopped) await sender.reportFailure(item).catch(events.onError);
    }
  }

  async function sendItem(item) {
    const onProgress = (fraction) => events.onProgress(item.id, fraction);
    const startedAt = getNow();
    sendingIds.add(item.id);
    onProgress(0);
    // Stored first: from here on the server may count it, even if no response ever arrives.
    if (item.count_change && !item.first_attempt_at) {
      await updateItem(item.id, { first_attempt_at: startedAt });
      if (isStopped) return;
    }
    try {
      await sender.send(item, { onProgress, isStopped: () => isStopped });
      if (isStopped) return;
      for (const followUp of item.follow_ups) await storeNewItem(followUp);
      if (!isStopped) await markSent(item.id, startedAt);
    } catch (error) {
      if (!isStopped) await handleFailure(item, serializeError(error));
    }
    sendingIds.delete(item.id);
    onProgress(null);
    processSyncQueue();
  }

  function processSyncQueue() {
    if (isStopped || !connection.isOnline()) return;
    const delayedIds = new Set([...retryTimers.keys(), ...discardingIds]);
    selectReadyItems([...items.values()], { sendingIds, delayedIds }).forEach(sendItem);
  }

  async function retryItem(id) {
    if (items.get(id)?.state !== "failed") return;
    await updateItem(id, { state: "waiting", retry_count: 0, error: null });
    processSyncQueue();
  }

  async function removeItem(id) {
    await repository.remove(id);
    items.delete(id);
    events.onRemoval(id);
    processSyncQueue();
  }

  return {
    processSyncQueue,
    removeItem,
    retryItem,
    getItems: () => [...items.values()],
    hasItem: (id) => items.has(id),

    async load() {
      for (const item of sortBy(await repository.list(), ["sequence"])) {
        items.set(item.id, item);
        nextSequence = item.sequence + 1;
      }
    },

    /** Resolves once the item is stored. An id that is already queued is ignored. */
    async enqueue(fields) {
      await storeNewItem(fields);
      processSyncQueue();
    },

    /** Removes an unsent item. One that may have reached the server still needs its files. */
    async discardItem(id) {
      if (!items.has(id) || items.get(id).state === "sent" || sendingIds.has(id)) {
        throw new AppError("already_sent", `Item "${id}" has been sent or is being sent`);
      }
      discardingIds.add(id);
      await removeItem(id).finally(() => discardingIds.delete(id));
    },

    /** Retries the items that were refused for a lapse or an expiry that has since ended. */
    async retryRenewedItems() {
      const causes = new Map();
      for (const item of [...items.values()]) {
        if (item.state !== "failed" || !RENEWABLE_CODES.includes(item.error.code)) continue;
        const drawingId = item.writes[0]?.data.drawing_id;
        if (!causes.has(drawingId)) causes.set(drawingId, await sender.findRefusalCause(item));
        if (!isStopped && causes.get(drawingId) !== item.error.code) await retryItem(item.id);
      }
    },

    stop() {
      isStopped = true;
      retryTimers.forEach((timer) => clearTimeout(timer));
    },
  };
}
