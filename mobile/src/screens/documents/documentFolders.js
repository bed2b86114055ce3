import { compareText, DOCUMENT_CATEGORIES, matchesSearch } from "@threadmark/domain";
import { WHOLE_COMPANY_LABEL } from "../../hooks/useDocuments.js";
import { CATEGORY_FOLDER_TITLES, CATEGORY_ICONS } from "./documentAppearance.js";

// A folder is `{ id, title, icon, filter }`. Its `filter` holds the field values of its documents.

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

/** The library's sections. Folders with no documents are left out. */
export function buildFolderSections(documents, sites) {
  const buildRows = (folders) =>
    folders
      .map((folder) => ({ ...folder, documents: listFolderDocuments(documents, folder.filter) }))
      .filter((folder) => folder.documents.length > 0);
  const categoryFolders = DOCUMENT_CATEGORIES.map((category) => ({
    id: category,
    title: CATEGORY_FOLDER_TITLES[category],
    icon: CATEGORY_ICONS[category],
    filter: { category },
  }));
  const siteFolders = sites
    .map(({ id, name }) => ({
      id,
      title: name,
      icon: "office-building-outline",
      filter: { site_id: id },
    }))
    .sort((left, right) => compareText(left.title, right.title));
  const companyFolder = {
    id: "company",
    title: WHOLE_COMPANY_LABEL,
    icon: "domain",
    filter: { site_id: null },
  };
  const archiveFolder = {
    id: "archived",
    title: "Archived",
    icon: "archive-outline",
    filter: { archived: true },
  };

  return [
    { title: "By type", rows: buildRows(categoryFolders) },
    { title: "By site", rows: buildRows([companyFolder, ...siteFolders]) },
    { title: "No longer in use", rows: buildRows([archiveFolder]) },
  ];
}
