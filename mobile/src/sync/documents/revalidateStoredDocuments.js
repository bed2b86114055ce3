import {
  documentQuery,
  documentsQuery,
  firstExpiringDocumentsQuery,
  lastChangedDocumentQuery,
} from "@threadmark/api";
import { filterAsync, union } from "es-toolkit";
import { listStoredDocumentLists, readStoredDocuments } from "./readStoredDocuments.js";

/** Differs after any change to the member's library. Only the count shows a document leaving it. */
async function readLibraryVersion(api, membership) {
  const [count, { rows }] = await Promise.all([
    api.countList({ query: documentsQuery, params: {}, membership }),
    api.readList({ query: lastChangedDocumentQuery, params: {}, membership }),
  ]);
  return [count, rows[0]?.id, rows[0]?.updated_at].join();
}

async function hasLocalFile(fileCache, document) {
  const versions = [document, ...document.earlier_versions];
  const uris = await Promise.all(versions.map(({ file_path }) => fileCache.getLocalUri(file_path)));
  return uris.some(Boolean);
}

/**
 * Ensures that a superseded or withdrawn document is not offered offline. When the library's version
 * is not `storedVersion`, documents that are kept or whose files are on this phone are read again,
 * and the other stored lists are removed. Resolves with the version.
 */
export async function revalidateStoredDocuments(
  { api, lists, fileCache },
  { membership, keptIds, storedVersion },
) {
  // Listed first, so that a list that the user opens meanwhile is not among them.
  const storedLists = await listStoredDocumentLists(lists);
  const version = await readLibraryVersion(api, membership);
  if (version === storedVersion) return version;

  const localDocuments = await filterAsync(
    await readStoredDocuments(lists, membership),
    (document) => hasLocalFile(fileCache, document),
  );
  const ids = union(
    keptIds,
    localDocuments.map(({ id }) => id),
  );
  await Promise.all(
    ids.map(async (id) => {
      const [document] = await lists.refresh(documentQuery, { id });
      if (!document) await fileCache.removeFile(`${membership.company_id}/documents/${id}`);
    }),
  );
  for (const { query, params } of storedLists) {
    // The library's first screen keeps the first expiring documents live.
    const isCurrent = query === firstExpiringDocumentsQuery || ids.includes(params.id);
    if (!isCurrent) await lists.remove(query, params);
  }
  return version;
}
