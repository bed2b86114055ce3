import {
  archivedCompanyWideDocumentsQuery,
  archivedDocumentsQuery,
  categoryDocumentsQuery,
  renewalDocumentsQuery,
  siteDocumentsQuery,
} from "@threadmark/api";
import { getDocumentWarningEndDate, isAdmin, isCompanyAdmin } from "@threadmark/domain";

// A folder's `filter` is `{ category }`, `{ site_id }`, `{ archived: true }` or
// `{ needs_renewal: true }`.

/** The `{ query, params }` that lists a folder's documents. */
export function getFolderQuery(filter, today) {
  if (filter.archived) return { query: archivedDocumentsQuery, params: {} };
  if (filter.needs_renewal) {
    const params = { warning_end_date: getDocumentWarningEndDate(today) };
    return { query: renewalDocumentsQuery, params };
  }
  return { query: filter.category ? categoryDocumentsQuery : siteDocumentsQuery, params: filter };
}

/** The number of documents that the member sees in a folder, from the server. */
export async function countFolderDocuments(api, filter, { membership, today }) {
  const countList = (request) => api.countList({ ...request, membership });
  const request = getFolderQuery(filter, today);
  if (!filter.archived || isCompanyAdmin(membership)) return countList(request);
  if (!isAdmin(membership)) return 0;
  // An archived document shows only to those who manage it, and a site admin reads more than that.
  const [readableCount, companyWideCount] = await Promise.all([
    countList(request),
    countList({ query: archivedCompanyWideDocumentsQuery, params: {} }),
  ]);
  return readableCount - companyWideCount;
}
