import { isCompanyAdmin } from "@threadmark/domain";

const collection = "documents";
const IS_CURRENT = ["archived", "==", false];

/** Read whole, because a document that moves to another site leaves the member's access. */
export const documentsQuery = { name: "documents", collection };

/** No document leaves a company admin's access. */
export const companyDocumentsQuery = { name: "companyDocuments", collection, isIncremental: true };

/** The query for the member's whole library. */
export function getDocumentsQuery(membership) {
  return isCompanyAdmin(membership) ? companyDocumentsQuery : documentsQuery;
}

/** One row or none. */
export const documentQuery = { name: "document", collection, parameters: ["id"] };

export const categoryDocumentsQuery = {
  name: "categoryDocuments",
  collection,
  parameters: ["category"],
  getFilters: () => [IS_CURRENT],
};

/** A null `site_id` gives the company-wide documents. */
export const siteDocumentsQuery = {
  name: "siteDocuments",
  collection,
  parameters: ["site_id"],
  getFilters: () => [IS_CURRENT],
};

export const archivedDocumentsQuery = {
  name: "archivedDocuments",
  collection,
  getFilters: () => [["archived", "==", true]],
};

export const archivedCompanyWideDocumentsQuery = {
  name: "archivedCompanyWideDocuments",
  collection,
  getFilters: () => [
    ["archived", "==", true],
    ["site_id", "==", null],
  ],
};

export const renewalDocumentsQuery = {
  name: "renewalDocuments",
  collection,
  getFilters: (_membership, params) => [IS_CURRENT, ["expiry_date", "<=", params.warning_end_date]],
};

/** The range leaves out those with no expiry date. */
export const firstExpiringDocumentsQuery = {
  name: "firstExpiringDocuments",
  collection,
  getFilters: () => [IS_CURRENT, ["expiry_date", ">", ""]],
  order: ["expiry_date", "asc"],
  limit: 3,
};

/** With this many sites or more, the library offers a site picker in place of their folders. */
export const folderSitesQuery = { name: "folderSites", collection: "sites", limit: 9 };

export const lastChangedDocumentQuery = {
  name: "lastChangedDocument",
  collection,
  order: ["updated_at", "desc"],
  limit: 1,
};
