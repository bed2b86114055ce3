import { z } from "zod";
import { isCalendarDate } from "../calendar/calendarDates.js";
import { AppError } from "../errors/AppError.js";
import { idSchema } from "../errors/parseInput.js";
import { DOCUMENT_EXTENSIONS, MAX_DOCUMENT_FILE_BYTES } from "../files/fileKinds.js";
import { buildFilePath, getFileExtension } from "../files/filePaths.js";

export const MAX_DOCUMENT_VERSIONS = 100;

export const DOCUMENT_CATEGORY_LABELS = {
  rams: "RAMS",
  permit: "Permit",
  certificate: "Certificate",
  data_sheet: "Data sheet",
  guidance: "Guidance",
};

export const DOCUMENT_CATEGORIES = Object.keys(DOCUMENT_CATEGORY_LABELS);

export function canCategoryExpire(category) {
  return category === "permit" || category === "certificate";
}

export const documentDetailsSchema = z.object({
  title: z.string().trim().min(1, "Enter a title").max(150, "Use 150 characters or fewer"),
  category: z.enum(DOCUMENT_CATEGORIES, "Choose a type"),
  site_id: z.string("Choose a site").pipe(idSchema).nullable(),
  expiry_date: z.string().refine(isCalendarDate, "Choose a date").nullable(),
});

/** Describes a file that a phone has uploaded. */
export const uploadedDocumentFileSchema = z.object({
  file_id: idSchema,
  extension: z.enum(DOCUMENT_EXTENSIONS),
  size_bytes: z.int().min(1).max(MAX_DOCUMENT_FILE_BYTES),
});

export function getDocumentFilePath(companyId, documentId, { file_id, extension }) {
  return buildFilePath(companyId, "documents", documentId, `${file_id}.${extension}`);
}

/** The extension to store a file called `fileName` under. Throws for a type that is not taken. */
export function parseDocumentExtension(fileName) {
  const extension = getFileExtension(fileName).replace(/^jpeg$/, "jpg");
  if (!DOCUMENT_EXTENSIONS.includes(extension)) {
    throw new AppError("document_type_unsupported", `"${fileName}" has no supported extension`);
  }
  return extension;
}
