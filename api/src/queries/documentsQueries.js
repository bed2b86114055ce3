import { isCompanyAdmin } from "@threadmark/domain";

/** Read whole, because a document that moves to another site leaves the member's access. */
export const documentsQuery = { name: "documents", collection: "documents" };

/** No document leaves a company admin's access. */
export const companyDocumentsQuery = {
  name: "companyDocuments",
  collection: "documents",
  isIncremental: true,
};

export function getDocumentsQuery(membership) {
  return isCompanyAdmin(membership) ? companyDocumentsQuery : documentsQuery;
}
