import { createListMatcher } from "@threadmark/api";
import { canReadDocument, serializeError } from "@threadmark/domain";
import { debounce, isEqual } from "es-toolkit";
import { filterByField } from "../../database/listChunks.js";
import { getAccessSignature } from "./listKeys.js";
import { mergeChangedRows, replaceRows } from "./mergeRows.js";

// Live changes to a long list are stored together. Rows and cursor are stored as one, so a save
// that is lost only means that those changes are read again.
const LONG_LIST_ROW_COUNT = 500;
const LONG_LIST_SAVE_DELAY_MS = 10_000;

/** `list`, which may be null, without the rows that the member of `request` may no longer read. */
function restrictToAccess(list, request) {
  const { query, membership } = request;
  if (!list || list.access_signature === getAccessSignature(request)) return list;
  return {
    ...list,
    // The removed rows are behind the cursor, and may be granted again.
    cursor: null,
    rows: list.rows.filter((row) => canReadDocument(membership, query.collection, row)),
  };
}

/** The list's rows after a read from `startCursor`, which is null for a whole read. */
function combineRows(currentRows, readRows, request, startCursor) {
  if (request.query.keepsRows) return mergeChangedRows(currentRows, readRows, () => true);
  return startCursor
    ? mergeChangedRows(currentRows, readRows, createListMatcher(request))
    : replaceRows(currentRows, readRows);
}

/** One list, kept in step between storage, the server and `onChange({ rows, error })`. */
export function createCachedList({ key, getRequest, api, repository, onChange }) {
  let list = null;
  let loading = null;
  let isSaved = true;
  let liveResultCount = 0;

  function publish(error = null) {
    onChange({ rows: list?.rows ?? null, error: error && serializeError(error) });
  }

  function getCursor() {
    return list?.access_signature === getAccessSignature(getRequest()) ? list.cursor : null;
  }

  function removeUnreadableRows() {
    list = restrictToAccess(list, getRequest());
  }

  async function readStoredList() {
    try {
      list ??= await repository.read(key);
      removeUnreadableRows();
      publish();
    } catch (error) {
      loading = null;
      publish(error);
    }
  }

  function load() {
    loading ??= readStoredList();
    return loading;
  }

  async function save() {
    if (isSaved) return;
    isSaved = true;
    try {
      await repository.save(list);
    } catch (error) {
      isSaved = false;
      throw error;
    }
  }

  const saveInBackground = () => save().catch(publish);
  const saveAfterDelay = debounce(saveInBackground, LONG_LIST_SAVE_DELAY_MS);

  function applyResult(request, startCursor, result) {
    const rows = combineRows(list?.rows ?? [], result.rows, request, startCursor);
    const signature = getAccessSignature(request);
    const isUnchanged =
      rows === list?.rows &&
      signature === list.access_signature &&
      isEqual(request.query.indexedFields, list.indexed_fields) &&
      isEqual(result.cursor, list.cursor);
    if (!isUnchanged) isSaved = false;
    list = {
      key,
      query_name: request.query.name,
      params: request.params,
      indexed_fields: request.query.indexedFields,
      access_signature: signature,
      cursor: result.cursor,
      refreshed_at: new Date().toISOString(),
      rows,
    };
    removeUnreadableRows();
    publish();
  }

  /** Reads from the server and stores the result. Resolves with the rows. */
  async function refresh() {
    await load();
    const request = getRequest();
    const cursor = getCursor();
    const liveResultCountAtStart = liveResultCount;
    try {
      const result = await api.readList(request, cursor);
      const isOutdated = !cursor && liveResultCount !== liveResultCountAtStart;
      if (!isOutdated) applyResult(request, cursor, result);
      await save();
      return list.rows;
    } catch (error) {
      publish(error);
      throw error;
    }
  }

  /** Follows the server until the returned function is called, or an error calls `onFailure`. */
  function listen(onFailure) {
    const request = getRequest();
    const cursor = getCursor();
    function handleResult(result) {
      liveResultCount += 1;
      applyResult(request, cursor, result);
      if (cursor && list.rows.length > LONG_LIST_ROW_COUNT) saveAfterDelay();
      else saveInBackground();
    }
    function handleError(error) {
      publish(error);
      onFailure();
    }
    const stopWatching = api.watchList(request, cursor, handleResult, handleError);
    return () => {
      stopWatching();
      saveAfterDelay.flush();
    };
  }

  return {
    load,
    refresh,
    listen,
    getLiveResultCount: () => liveResultCount,
    getRows: () => list?.rows ?? null,

    async findRows(field, values) {
      if (list) return filterByField(list.rows, field, values);
      const storedList = await repository.readMatching(key, field, values);
      return restrictToAccess(storedList, getRequest())?.rows ?? null;
    },

    hideUnreadableRows() {
      removeUnreadableRows();
      if (list) publish();
    },

    /** Makes the next save write the list although it has not changed. */
    markUnsaved() {
      isSaved = list === null;
    },
  };
}
