import { compareText, DOCUMENT_CATEGORIES, matchesSearch } from "@threadmark/domain";
import { countBy, sumBy } from "es-toolkit";
import { WHOLE_COMPANY_LABEL } from "../../hooks/useDocuments.js";
import { CATEGORY_FOLDER_TITLES, CATEGORY_ICONS } from "./documentAppearance.js";

// A folder is `{ id, title, icon, filter }`; see sync/documents/folderQueries.js for `filter`.

const CATEGORY_FOLDERS = DOCUMENT_CATEGORIES.map((category) => ({
  id: category,
  title: CATEGORY_FOLDER_TITLES[category],
  icon: CATEGORY_ICONS[category],
  filter: { category },
}));
const COMPANY_FOLDER = {
  id: "company",
  title: WHOLE_COMPANY_LABEL,
  icon: "domain",
  filter: { site_id: null },
};
const ARCHIVE_FOLDER = {
  id: "archived",
  title: "Archived",
  icon: "archive-outline",
  filter: { archived: true },
};
const RENEWAL_FOLDER = {
  id: "renewal",
  title: "All expired or expiring",
  icon: "clock-alert-outline",
  filter: { needs_renewal: true },
};

export const SITE_PICKER_ROW = { id: "sitePicker" };

function buildSiteFolders(sites) {
  return sites
    .map(({ id, name }) => ({
      id,
      title: name,
      icon: "office-building-outline",
      filter: { site_id: id },
    }))
    .sort((left, right) => compareText(left.title, right.title));
}

export function listFolders(sites) {
  const siteFolders = buildSiteFolders(sites);
  return [...CATEGORY_FOLDERS, COMPANY_FOLDER, ...siteFolders, ARCHIVE_FOLDER, RENEWAL_FOLDER];
}

export function searchDocuments(documents, searchText) {
  return documents
    .filter(({ title, site_name, category }) =>
      matchesSearch(searchText, title, site_name, CATEGORY_FOLDER_TITLES[category]),
    )
    .sort((left, right) => compareText(left.title, right.title));
}

function listFolderIds({ archived, category, site_id, needs_renewal }) {
  if (archived) return [ARCHIVE_FOLDER.id];
  return [category, site_id ?? COMPANY_FOLDER.id, ...(needs_renewal ? [RENEWAL_FOLDER.id] : [])];
}

/** How many of `documents` each folder holds, by folder id. An empty folder is left out. */
export function countByFolder(documents) {
  return countBy(documents.flatMap(listFolderIds), (id) => id);
}

export function countCurrentDocuments(countsById) {
  return sumBy(CATEGORY_FOLDERS, ({ id }) => countsById[id] ?? 0);
}

/**
 * The library's sections. Each folder has its `documentCount`, and empty ones are left out.
 * `renewalDocuments` are the few that expire first; when there are more, the last gives way to a
 * folder of them all.
 */
export function buildLibrarySections({ sites, countsById, hasSitePicker }, renewalDocuments) {
  const buildRows = (folders) =>
    folders
      .map((folder) => ({ ...folder, documentCount: countsById[folder.id] }))
      .filter(({ documentCount }) => documentCount > 0);
  const renewalRows =
    countsById[RENEWAL_FOLDER.id] > renewalDocuments.length
      ? [...renewalDocuments.slice(0, -1), ...buildRows([RENEWAL_FOLDER])]
      : renewalDocuments;
  const siteRows = hasSitePicker ? [SITE_PICKER_ROW] : buildRows(buildSiteFolders(sites));
  return [
    { title: "Expired or expiring", rows: renewalRows },
    { title: "By type", rows: buildRows(CATEGORY_FOLDERS) },
    { title: "By site", rows: [...buildRows([COMPANY_FOLDER]), ...siteRows] },
    { title: "No longer in use", rows: buildRows([ARCHIVE_FOLDER]) },
  ];
}
