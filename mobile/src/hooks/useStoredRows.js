import { createListMatcher } from "@threadmark/api";
import { useEffect, useMemo, useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { selectPendingChanges } from "../context/store/workspaceSlice.js";
import { filterByField } from "../database/listChunks.js";
import { getListKey } from "../sync/lists/listKeys.js";
import { overlayPendingRows } from "../sync/lists/overlayPendingRows.js";
import { useSession } from "./useSession.js";
import { useWorkspace } from "./useWorkspace.js";

const NO_ROWS = [];

/**
 * Part of a list that is on this phone, with queued work on top. It makes no request and does not
 * load the list. `match` is `{ [field]: value or values }`, for one of the query's `indexedFields`.
 * Null `params` read nothing. `isComplete` is false when the list is not on this phone.
 */
export function useStoredRows(query, params, match) {
  const { lists } = useWorkspace();
  const { membership } = useSession();
  const [[field, value]] = Object.entries(match);
  const listKey = params && getListKey({ query, params, membership });
  const lookupKey = params && JSON.stringify([listKey, match]);
  const lookup = useMemo(
    () => lookupKey && { query, params, membership, field, values: [value].flat() },
    // `lookupKey` stands for the arguments, which callers may write inline.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [lookupKey, membership],
  );
  const memoryRows = useSelector((state) => state.workspace.lists[listKey]?.rows);
  const changes = useSelector(
    (state) => selectPendingChanges(state, query.collection),
    shallowEqual,
  );
  const [result, setResult] = useState(null);

  // It also runs while the list is in memory, so that the rows stay when the list is released.
  useEffect(() => {
    if (!lookup) return undefined;
    let isCurrent = true;
    lists
      .findRows(lookup.query, lookup.params, lookup.field, lookup.values)
      .catch(logBackgroundError)
      .then((rows) => isCurrent && setResult({ lookupKey, rows }));
    return () => {
      isCurrent = false;
    };
  }, [lists, lookup, lookupKey, memoryRows]);

  const hasResult = Boolean(lookup) && result?.lookupKey === lookupKey;
  const candidateRows = memoryRows ?? (hasResult ? result.rows : null);
  const rows = useMemo(() => {
    if (!lookup) return NO_ROWS;
    const selectMatches = (candidates) => filterByField(candidates, lookup.field, lookup.values);
    const storedRows = selectMatches(candidateRows ?? NO_ROWS);
    return selectMatches(overlayPendingRows(storedRows, changes, createListMatcher(lookup)));
  }, [lookup, candidateRows, changes]);

  return {
    rows,
    isLoading: Boolean(lookup) && !memoryRows && !hasResult,
    isComplete: Boolean(candidateRows),
  };
}
