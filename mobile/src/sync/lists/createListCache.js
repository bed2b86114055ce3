import { orderBy } from "es-toolkit";
import { createCachedList } from "./createCachedList.js";
import { getListKey, getListKeyPrefix } from "./listKeys.js";

// A list stays in memory this long after its last user, for screens that replace each other.
const RELEASE_DELAY_MS = 60_000;
// A reconnection restarts every listener, which on a slow link must have time to answer.
const MIN_RECONNECT_INTERVAL_MS = 60_000;

/**
 * The lists of one company. `onListChange(key, state)` reports each change; `state` is null when a
 * list leaves memory. `onError` gets the errors of refreshes that nobody awaits.
 */
export function createListCache({ api, repository, getMembership, onListChange, onError }) {
  const entries = new Map();
  let isClosed = false;
  let reconnectedAtMs = -Infinity;

  const getKey = (query, params) => getListKey({ query, params, membership: getMembership() });

  function acquireEntry(query, params) {
    const key = getKey(query, params);
    if (!entries.has(key)) {
      const list = createCachedList({
        key,
        api,
        repository,
        getRequest: () => ({ query, params, membership: getMembership() }),
        onChange: (state) => entries.get(key)?.list === list && onListChange(key, state),
      });
      entries.set(key, { key, query, list, userCount: 0, watcherCount: 0, listenerId: 0 });
    }
    const entry = entries.get(key);
    entry.userCount += 1;
    clearTimeout(entry.releaseTimer);
    return entry;
  }

  function dropEntry(entry) {
    entries.delete(entry.key);
    onListChange(entry.key, null);
  }

  function releaseEntry(entry) {
    entry.userCount -= 1;
    if (entry.userCount > 0 || isClosed) return;
    entry.releaseTimer = setTimeout(() => dropEntry(entry), RELEASE_DELAY_MS);
  }

  async function runWithList(query, params, work) {
    const entry = acquireEntry(query, params);
    try {
      return await work(entry);
    } finally {
      releaseEntry(entry);
    }
  }

  function stopListening(entry) {
    entry.listenerId += 1;
    entry.stopListener?.();
    entry.stopListener = null;
    entry.hasListenerFailed = false;
  }

  async function startListening(entry) {
    stopListening(entry);
    const { listenerId, list, query } = entry;
    await list.load();
    // A paged read is far quicker than a listener's first snapshot of a long list.
    if (query.isIncremental && !list.getRows()) await list.refresh().catch(onError);
    if (listenerId !== entry.listenerId || isClosed) return;
    entry.stopListener = list.listen(() => {
      entry.hasListenerFailed = true;
    });
  }

  const listWatchedEntries = () => [...entries.values()].filter((entry) => entry.watcherCount > 0);

  return {
    /** Loads the list and keeps it live until the returned function is called. */
    watch(query, params) {
      const entry = acquireEntry(query, params);
      entry.watcherCount += 1;
      if (entry.watcherCount === 1) startListening(entry);
      return () => {
        entry.watcherCount -= 1;
        if (entry.watcherCount === 0) stopListening(entry);
        releaseEntry(entry);
      };
    },

    /** The rows on this phone, or null. Makes no request. */
    read: (query, params = {}) =>
      runWithList(query, params, async ({ list }) => {
        await list.load();
        return list.getRows();
      }),

    /**
     * As `read`, with only the rows whose `field` is one of `values`. It does not load the list when
     * `field` is one of the query's `indexedFields`.
     */
    findRows: (query, params, field, values) =>
      runWithList(query, params, ({ list }) => list.findRows(field, values)),

    /** Resolves with the server's rows once they are stored. */
    refresh: (query, params = {}) =>
      runWithList(query, params, async (entry) => {
        // Storage may have evicted a list that is still in memory.
        if (!(await repository.readHeader(entry.key))) entry.list.markUnsaved();
        const rows = await entry.list.refresh();
        if (entry.hasListenerFailed) startListening(entry);
        return rows;
      }),

    /**
     * Reads a watched list whose listener is slow. If the listener is still silent afterwards, the
     * stream that all listeners share is taken to be dead, and is reopened.
     */
    recoverListener: (query, params) =>
      runWithList(query, params, async (entry) => {
        await entry.list.refresh();
        const isSilent = entry.stopListener && entry.list.getLiveResultCount() === 0;
        if (!isSilent || Date.now() - reconnectedAtMs < MIN_RECONNECT_INTERVAL_MS) return;
        reconnectedAtMs = Date.now();
        await api.reconnect();
      }),

    isStored: async (query, params = {}) =>
      (await repository.readHeader(getKey(query, params))) !== null,

    hasStoredRows: async (query, params = {}) =>
      (await repository.readHeader(getKey(query, params)))?.chunk_count > 0,

    /** When the stored rows were read from the server, or null. An unchanged read may not move it. */
    readRefreshTime: async (query, params = {}) =>
      (await repository.readHeader(getKey(query, params)))?.refreshed_at ?? null,

    /** The params of the stored lists of `query`, most recently refreshed first. */
    async listStoredParams(query) {
      const headers = await repository.listHeaders((key) =>
        key.startsWith(getListKeyPrefix(query)),
      );
      return orderBy(headers, ["refreshed_at"], ["desc"]).map((header) => header.params);
    },

    async remove(query, params = {}) {
      const entry = entries.get(getKey(query, params));
      if (entry?.userCount === 0) {
        clearTimeout(entry.releaseTimer);
        dropEntry(entry);
      }
      await repository.remove(getKey(query, params));
    },

    /** Stops the listeners until `restart`, and hides the rows that the member may not read. */
    suspend() {
      for (const entry of entries.values()) {
        stopListening(entry);
        entry.list.hideUnreadableRows();
      }
    },

    /** Reopens the listeners, after the connection returns or the member's access changes. */
    restart: () => listWatchedEntries().forEach(startListening),

    close() {
      isClosed = true;
      for (const entry of entries.values()) {
        stopListening(entry);
        clearTimeout(entry.releaseTimer);
      }
    },
  };
}
