import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { enqueueItem } from "../context/store/workspaceThunks.js";

/**
 * Returns `enqueue(({ id, author }) => item)`, which resolves with the item once it is stored and
 * rejects if it could not be. `id` is new, and `author` is `{ id, name, now, timeZone }`.
 */
export function useEnqueue() {
  const dispatch = useDispatch();
  return useCallback((buildItem) => dispatch(enqueueItem(buildItem)), [dispatch]);
}
