import { firstExpiringDocumentsQuery, getDocumentsQuery, sitesQuery } from "@threadmark/api";
import { sortBy } from "es-toolkit";
import { useDocuments } from "../../hooks/useDocuments.js";
import { useFolderCounts } from "../../hooks/useFolderCounts.js";
import { combineLists, useList } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import {
  buildLibrarySections,
  buildSiteFolders,
  countByFolder,
  countCurrentDocuments,
  FIXED_FOLDERS,
} from "./documentFolders.js";

const NO_COUNTS = {};

const hasAnyDocument = (countsById) => Object.values(countsById).some((count) => count > 0);

function listRenewalDocuments(documents) {
  const dueDocuments = documents.filter(({ needs_renewal }) => needs_renewal);
  return sortBy(dueDocuments, ["expiry_date"]).slice(0, firstExpiringDocumentsQuery.limit);
}

/**
 * The `sections` of the library's first screen. `documents` are the first few to expire, or all
 * that are current once `isSearchable`. Offline, the folders hold what is on this phone.
 */
export function useLibrary(isSearchable) {
  const { membership } = useSession();
  const sites = useList(sitesQuery);
  const serverCounts = useFolderCounts(FIXED_FOLDERS);
  const { documents, storedDocuments, list } = useDocuments(
    isSearchable ? getDocumentsQuery(membership) : firstExpiringDocumentsQuery,
  );

  const isOffline = storedDocuments !== null;
  const countsById = isOffline
    ? countByFolder(storedDocuments)
    : (serverCounts.countsById ?? NO_COUNTS);
  const currentDocuments = documents.filter(({ archived }) => !archived);
  const hasDocuments = hasAnyDocument(countsById);
  const isKnownEmpty = serverCounts.countsById && !hasAnyDocument(serverCounts.countsById);
  const listedSites = sites.rows.filter(({ id, archived }) =>
    isOffline ? countsById[id] > 0 : !archived,
  );
  const sections = buildLibrarySections({
    countsById,
    renewalDocuments: listRenewalDocuments(currentDocuments),
    siteFolders: buildSiteFolders(listedSites),
  });

  return {
    documents: currentDocuments,
    sections: hasDocuments ? sections : [],
    hasDocuments,
    documentCount: countCurrentDocuments(countsById),
    countsById,
    countRevision: isOffline ? 0 : serverCounts.revision,
    isOffline,
    list: isOffline
      ? { ...list, status: hasDocuments || isKnownEmpty ? "ready" : "unavailable" }
      : combineLists(list, sites, serverCounts.list),
  };
}
