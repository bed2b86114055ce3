import { firstExpiringDocumentsQuery, folderSitesQuery, getDocumentsQuery } from "@threadmark/api";
import { sortBy, uniqBy } from "es-toolkit";
import { useMemo } from "react";
import { useDocuments } from "../../hooks/useDocuments.js";
import { useFolderCounts } from "../../hooks/useFolderCounts.js";
import { combineLists, useList } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import {
  buildLibrarySections,
  countByFolder,
  countCurrentDocuments,
  listFolders,
} from "./documentFolders.js";

const hasAnyDocument = (countsById) => Object.values(countsById).some((count) => count > 0);

function listRenewalDocuments(documents) {
  const dueDocuments = documents.filter(({ needs_renewal }) => needs_renewal);
  return sortBy(dueDocuments, ["expiry_date"]).slice(0, firstExpiringDocumentsQuery.limit);
}

/** The library's `{ sites, countsById, hasSitePicker }` by the server's figures, and their `list` state. */
function useServerFolders() {
  const siteList = useList(folderSitesQuery);
  const hasSitePicker = siteList.rows.length >= folderSitesQuery.limit;
  const sites = useMemo(() => (hasSitePicker ? [] : siteList.rows), [hasSitePicker, siteList.rows]);
  const folders = useMemo(() => listFolders(sites), [sites]);
  const { countsById, list } = useFolderCounts(siteList.isComplete ? folders : null);
  return {
    sites,
    countsById: countsById ?? {},
    hasSitePicker,
    isKnownEmpty: countsById !== null && !hasAnyDocument(countsById),
    list: combineLists(siteList, list),
  };
}

/** The same for the documents on this phone. */
function getStoredFolders(storedDocuments) {
  const sites = storedDocuments
    .filter(({ site_id }) => site_id !== null)
    .map(({ site_id, site_name = "Other site" }) => ({ id: site_id, name: site_name }));
  return { sites: uniqBy(sites, ({ id }) => id), countsById: countByFolder(storedDocuments) };
}

/**
 * The `sections` of the library's first screen. `documents` are the first few to expire, or all
 * that are current once `isSearchable`. Offline, the folders hold what is on this phone.
 */
export function useLibrary(isSearchable) {
  const { membership } = useSession();
  const serverFolders = useServerFolders();
  const { documents, storedDocuments, list } = useDocuments(
    isSearchable ? getDocumentsQuery(membership) : firstExpiringDocumentsQuery,
  );

  const isOffline = storedDocuments !== null;
  const folders = isOffline ? getStoredFolders(storedDocuments) : serverFolders;
  const currentDocuments = documents.filter(({ archived }) => !archived);
  const hasDocuments = hasAnyDocument(folders.countsById);
  const offlineStatus = hasDocuments || serverFolders.isKnownEmpty ? "ready" : "unavailable";

  return {
    documents: currentDocuments,
    sections: hasDocuments
      ? buildLibrarySections(folders, listRenewalDocuments(currentDocuments))
      : [],
    hasDocuments,
    documentCount: countCurrentDocuments(folders.countsById),
    isOffline,
    list: isOffline ? { ...list, status: offlineStatus } : combineLists(list, serverFolders.list),
  };
}
