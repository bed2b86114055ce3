import { compareText, DOCUMENT_CATEGORIES, matchesSearch } from "@threadmark/domain";
import { countBy, partition } from "es-toolkit";
import { WHOLE_COMPANY_LABEL } from "../../hooks/useDocuments.js";
import { CATEGORY_FOLDER_TITLES, CATEGORY_ICONS } from "./documentAppearance.js";

// A folder is `{ id, title, icon, filter, documentCount }`. `filter` holds its documents' field values.

export function listFolderDocuments(documents, filter) {
  const conditions = Object.entries({ archived: false, ...filter });
  return documents.filter((document) =>
    conditions.every(([field, value]) => document[field] === value),
  );
}

export function searchDocuments(documents, searchText) {
  return documents
    .filter(({ title, site_name, category }) =>
      matchesSearch(searchText, title, site_name, CATEGORY_FOLDER_TITLES[category]),
    )
    .sort((left, right) => compareText(left.title, right.title));
}

/** The library's sections. Empty folders are left out. */
export function buildFolderSections(documents, sites) {
  const [archivedDocuments, currentDocuments] = partition(documents, ({ archived }) => archived);
  const countsByCategory = countBy(currentDocuments, ({ category }) => category);
  const countsBySiteId = countBy(currentDocuments, ({ site_id }) => site_id);
  const categoryFolders = DOCUMENT_CATEGORIES.map((category) => ({
    id: category,
    title: CATEGORY_FOLDER_TITLES[category],
    icon: CATEGORY_ICONS[category],
    filter: { category },
    documentCount: countsByCategory[category],
  }));
  const siteFolders = sites
    .map(({ id, name }) => ({
      id,
      title: name,
      icon: "office-building-outline",
      filter: { site_id: id },
      documentCount: countsBySiteId[id],
    }))
    .sort((left, right) => compareText(left.title, right.title));
  const companyFolder = {
    id: "company",
    title: WHOLE_COMPANY_LABEL,
    icon: "domain",
    filter: { site_id: null },
    documentCount: currentDocuments.filter(({ site_id }) => site_id === null).length,
  };
  const archiveFolder = {
    id: "archived",
    title: "Archived",
    icon: "archive-outline",
    filter: { archived: true },
    documentCount: archivedDocuments.length,
  };

  const hasDocuments = (folder) => folder.documentCount > 0;
  return [
    { title: "By type", rows: categoryFolders.filter(hasDocuments) },
    { title: "By site", rows: [companyFolder, ...siteFolders].filter(hasDocuments) },
    { title: "No longer in use", rows: [archiveFolder].filter(hasDocuments) },
  ];
}
