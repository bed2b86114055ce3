import { createListMatcher } from "@threadmark/api";
import * as queries from "@threadmark/api/queries/index.js";
import { flatMapAsync, sortBy, unionBy } from "es-toolkit";

const DOCUMENT_QUERIES = Object.values(queries).filter(
  ({ collection }) => collection === "documents",
);

/** The `{ query, params }` of each list of library documents on this phone. */
export function listStoredDocumentLists(lists) {
  return flatMapAsync(DOCUMENT_QUERIES, async (query) =>
    (await lists.listStoredParams(query)).map((params) => ({ query, params })),
  );
}

/**
 * Every library document in any list on this phone. Makes no request. A later list replaces what
 * earlier ones held in its scope, so a document that has since been archived or moved is left out.
 */
export async function readStoredDocuments(lists, membership) {
  const storedLists = await Promise.all(
    (await listStoredDocumentLists(lists)).map(async ({ query, params }) => ({
      query,
      params,
      rows: await lists.read(query, params),
      refreshedAt: await lists.readRefreshTime(query, params),
    })),
  );
  const readableLists = storedLists.filter(({ rows }) => rows !== null);
  let documents = [];
  for (const { query, params, rows } of sortBy(readableLists, ["refreshedAt"])) {
    const isInScope = createListMatcher({ query, params, membership });
    const otherDocuments = documents.filter((document) => query.limit || !isInScope(document));
    documents = unionBy(rows, otherDocuments, ({ id }) => id);
  }
  return documents;
}
