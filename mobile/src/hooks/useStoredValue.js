import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import { saveValue } from "../context/store/workspaceThunks.js";

/**
 * A small JSON value that survives a restart, for this user and company: `[value, setValue]`.
 * `setValue` takes a value, null or an updater, and rejects when the phone cannot store it.
 */
export function useStoredValue(key, defaultValue = null) {
  const dispatch = useDispatch();
  const value = useSelector((state) => state.workspace.values[key]);
  const setValue = useCallback((update) => dispatch(saveValue(key, update)), [dispatch, key]);
  return [value ?? defaultValue, setValue];
}
