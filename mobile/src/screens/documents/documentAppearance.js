import { getFileExtension } from "@threadmark/domain";

export const CATEGORY_FOLDER_TITLES = {
  rams: "RAMS",
  permit: "Permits",
  certificate: "Certificates",
  data_sheet: "Data sheets",
  guidance: "Guidance",
};

export const CATEGORY_ICONS = {
  rams: "shield-alert-outline",
  permit: "clipboard-check-outline",
  certificate: "certificate-outline",
  data_sheet: "file-table-outline",
  guidance: "book-open-variant-outline",
};

const FILE_TYPES = [
  { extensions: ["pdf"], label: "PDF", icon: "file-document-outline" },
  { extensions: ["jpg", "png", "webp"], label: "Image", icon: "file-image-outline" },
  { extensions: ["doc", "docx"], label: "Word", icon: "file-word-outline" },
  { extensions: ["xls", "xlsx", "csv"], label: "Spreadsheet", icon: "file-excel-outline" },
  { extensions: ["pptx"], label: "PowerPoint", icon: "file-powerpoint-outline" },
  { extensions: ["txt"], label: "Text", icon: "file-outline" },
];

export function getFileType(path) {
  return FILE_TYPES.find(({ extensions }) => extensions.includes(getFileExtension(path)));
}
