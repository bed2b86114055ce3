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

/** Every folder but the sites', whose number has no bound. */
export const FIXED_FOLDERS = [...CATEGORY_FOLDERS, COMPANY_FOLDER, ARCHIVE_FOLDER, RENEWAL_FOLDER];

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

export function buildSiteFolders(sites) {
  return sites
    .map(({ id, name }) => ({
      id,
      title: name,
      icon: "office-building-outline",
      filter: { site_id: id },
    }))
    .sort((left, right) => compareText(left.title, right.title));
}

/**
 * The library's sections, without the fixed folders that are empty. `renewalDocuments` are the few
 * that expire first; when there are more, the last gives way to a folder of them all.
 */
export function buildLibrarySections({ countsById, renewalDocuments, siteFolders }) {
  const hasDocuments = ({ id }) => countsById[id] > 0;
  const renewalRows =
    countsById[RENEWAL_FOLDER.id] > renewalDocuments.length
      ? [...renewalDocuments.slice(0, -1), RENEWAL_FOLDER]
      : renewalDocuments;
  return [
    { title: "Expired or expiring", rows: renewalRows },
    { title: "By type", rows: CATEGORY_FOLDERS.filter(hasDocuments) },
    { title: "By site", rows: [...[COMPANY_FOLDER].filter(hasDocuments), ...siteFolders] },
    { title: "No longer in use", rows: [ARCHIVE_FOLDER].filter(hasDocuments) },
  ];
}
