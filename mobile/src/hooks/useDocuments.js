import { createListMatcher } from "@threadmark/api";
import { canManageSite, getDocumentExpiryState } from "@threadmark/domain";
import { memoize } from "es-toolkit";
import { useEffect, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { getFolderQuery } from "../sync/documents/folderQueries.js";
import { readStoredDocuments } from "../sync/documents/readStoredDocuments.js";
import { useToday } from "./useClock.js";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";
import { useSession } from "./useSession.js";
import { useSiteNames } from "./useSite.js";
import { useWorkspace } from "./useWorkspace.js";

export const WHOLE_COMPANY_LABEL = "Whole company";

/** Offline, the `rows` of `readStoredDocuments`. They are null online, and while `isLoading`. */
function useStoredDocuments() {
  const { lists } = useWorkspace();
  const { membership } = useSession();
  const { isOnline } = useNetworkStatus();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (isOnline) return undefined;
    let isCurrent = true;
    readStoredDocuments(lists, membership)
      .catch(logBackgroundError)
      .then((rows) => isCurrent && setResult({ rows }));
    return () => {
      isCurrent = false;
      setResult(null);
    };
  }, [lists, membership, isOnline]);

  return { rows: result?.rows ?? null, isLoading: !isOnline && !result };
}

/** The `rows` that the member may see. Only its admins see an archived document. */
function useVisibleDocuments(rows) {
  const { membership, isReadOnly } = useSession();
  const getSiteName = memoize(useSiteNames(rows.map(({ site_id }) => site_id)));
  const today = useToday();

  return rows
    .filter((document) => !document.archived || canManageSite(membership, document))
    .map((document) => {
      const expiry_state = getDocumentExpiryState(document, today);
      return {
        ...document,
        site_name: document.site_id ? getSiteName(document.site_id) : WHOLE_COMPANY_LABEL,
        expiry_state,
        needs_renewal: expiry_state === "expired" || expiry_state === "expiring",
        can_manage: canManageSite(membership, document) && !isReadOnly,
      };
    });
}

/**
 * A query's `documents` and `list` state. Each has its `site_name`, `expiry_state`, `needs_renewal`
 * and `can_manage`. Offline they are chosen from `storedDocuments`, which is every document on this
 * phone, and null online.
 */
export function useDocuments(query, params = {}) {
  const { membership } = useSession();
  const list = useList(query, params);
  const stored = useStoredDocuments();
  const visibleDocuments = useVisibleDocuments(stored.rows ?? list.rows);
  const documents = visibleDocuments.filter(createListMatcher({ query, params, membership }));
  const getStatus = () => {
    if (stored.rows && documents.length > 0) return "ready";
    return stored.isLoading && !list.isComplete ? "loading" : list.status;
  };
  return {
    documents,
    storedDocuments: stored.rows && visibleDocuments,
    list: { ...list, status: getStatus() },
  };
}

/** `useDocuments` for the folder with this `filter`. */
export function useFolderDocuments(filter) {
  const { query, params } = getFolderQuery(filter, useToday());
  return useDocuments(query, params);
}
