import { createListMatcher } from "@threadmark/api";
import { isNetworkError } from "@threadmark/domain";
import { useEffect, useMemo } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { selectPendingChanges } from "../context/store/workspaceSlice.js";
import { checkConnection } from "../context/store/workspaceThunks.js";
import { getListKey } from "../sync/lists/listKeys.js";
import { overlayPendingRows } from "../sync/lists/overlayPendingRows.js";
import { useAction } from "./useAction.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useSession } from "./useSession.js";
import { useWorkspace } from "./useWorkspace.js";

const NO_ROWS = [];
export const SLOW_LOAD_MS = 4000;

function getStatus({ state, rows, isOnline }) {
  if (state?.rows || rows.length > 0) return "ready";
  if (!state) return "loading";
  if (!isOnline || isNetworkError(state.error)) return "unavailable";
  return state.error ? "error" : "loading";
}

/**
 * The rows of a query: stored ones first, then the server's, live while mounted, with queued work on
 * top. They are in no set order. Null `params` read nothing and give an empty, ready list.
 *
 * `status` is "loading", "ready", "unavailable" (offline and not on this phone) or "error".
 * `isComplete` is false while the rows are queued work alone.
 */
export function useList(query, params = {}) {
  const dispatch = useDispatch();
  const { lists } = useWorkspace();
  const { membership } = useSession();
  const { isOnline } = useNetworkStatus();
  const key = params && getListKey({ query, params, membership });
  // The key stands for `query` and `params`, which callers may write inline.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const request = useMemo(() => key && { query, params, membership }, [key]);

  useEffect(
    () => (request ? lists.watch(request.query, request.params) : undefined),
    [lists, request],
  );

  const state = useSelector((storeState) => storeState.workspace.lists[key]);
  const changes = useSelector(
    (storeState) => selectPendingChanges(storeState, query.collection),
    shallowEqual,
  );
  const serverRows = state?.rows ?? NO_ROWS;
  const rows = useMemo(
    () => (request ? overlayPendingRows(serverRows, changes, createListMatcher(request)) : NO_ROWS),
    [serverRows, changes, request],
  );

  const status = request ? getStatus({ state, rows, isOnline }) : "ready";

  // A listener whose link or stream has died reports nothing, so a slow load is the only sign. An
  // incremental list is already being read without its listener.
  useEffect(() => {
    if (status !== "loading") return undefined;
    async function loadWithoutListener() {
      const isReachable = await dispatch(checkConnection());
      if (isReachable && !request.query.isIncremental)
        await lists.recoverListener(request.query, request.params);
    }
    const timer = setTimeout(() => loadWithoutListener().catch(logBackgroundError), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, [dispatch, lists, request, status]);

  const { run, isRunning } = useAction(async () => {
    // The connection check reads the membership, which decides what the list may hold.
    if (request && (await dispatch(checkConnection()))) await lists.refresh(query, params);
  });

  return {
    rows,
    status,
    isComplete: Boolean(state?.rows),
    error: state?.error ?? null,
    refresh: run,
    isRefreshing: isRunning,
  };
}

/** The state of several lists as one, for a screen that needs them all. */
export function combineLists(...lists) {
  const statuses = lists.map((list) => list.status);
  return {
    status:
      ["error", "unavailable", "loading"].find((status) => statuses.includes(status)) ?? "ready",
    error: lists.find((list) => list.error)?.error ?? null,
    refresh: () => Promise.all(lists.map((list) => list.refresh())),
    isRefreshing: lists.some((list) => list.isRefreshing),
  };
}
