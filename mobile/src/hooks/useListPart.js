import { useMemo } from "react";
import { selectLatestRows } from "../sync/lists/mergeRows.js";
import { useList } from "./useList.js";
import { useStoredRows } from "./useStoredRows.js";

/**
 * `useList(query, params)` for a part of `wholeQuery`'s list, which it does not read. Where that list
 * is on this phone, its rows with the same `params[field]` serve at once and offline, and the later
 * copy of a row wins. Null `params` read nothing.
 */
export function useListPart(query, params, { wholeQuery, field }) {
  const list = useList(query, params);
  const stored = useStoredRows(wholeQuery, params, { [field]: params?.[field] });
  const rows = useMemo(() => selectLatestRows(stored.rows, list.rows), [stored.rows, list.rows]);

  // An id that the stored list lacks may be newer than that list.
  const isKnown = rows.length > 0 || (stored.isComplete && field !== "id");
  const unknownStatus = stored.isLoading ? "loading" : list.status;
  return { ...list, rows, status: isKnown ? "ready" : unknownStatus };
}
