import { canReadDocument } from "@threadmark/domain";
import { partition, pick } from "es-toolkit";
import { getAccessSignature } from "./listKeys.js";
import { listStoredRequests } from "./listStoredRequests.js";

const COLLECTIONS_WITH_FILES = ["drawings", "media", "messages", "documents"];

/** The fields of `membership` that decide what it may read. */
export const getAccess = (membership) => pick(membership, ["role", "permissions", "drawing_ids"]);

/** Removes the cached rows and files that `membership` does not cover, except `unsentDocumentIds`' files. */
export async function removeRevokedData({ repository, fileCache, membership, unsentDocumentIds }) {
  for (const { header, request } of await listStoredRequests(repository, membership)) {
    const { collection } = request.query;
    if (header.access_signature === getAccessSignature(request)) continue;

    const list = await repository.read(header.key);
    const [readableRows, revokedRows] = partition(list?.rows ?? [], (row) =>
      canReadDocument(membership, collection, row),
    );
    if (COLLECTIONS_WITH_FILES.includes(collection)) {
      for (const row of revokedRows.filter(({ id }) => !unsentDocumentIds.has(id))) {
        await fileCache.removeFile(`${row.company_id}/${collection}/${row.id}`);
      }
    }
    if (readableRows.length === 0) await repository.remove(header.key);
    // With its cursor, the list would never read the removed rows if they were granted again.
    else if (revokedRows.length > 0) {
      await repository.save({ ...list, rows: readableRows, cursor: null });
    }
  }
}
