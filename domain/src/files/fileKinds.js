import { AppError } from "../errors/AppError.js";

const MEGABYTE = 1024 * 1024;

export const MAX_DRAWING_FILE_BYTES = 25 * MEGABYTE;
export const MAX_DOCUMENT_FILE_BYTES = 100 * MEGABYTE;
export const MAX_PHOTO_FILE_BYTES = 20 * MEGABYTE;
const MAX_THUMBNAIL_FILE_BYTES = MEGABYTE;
export const MAX_VIDEO_FILE_BYTES = 500 * MEGABYTE;

/** The most paths that one `signFileDownloads` command takes. */
export const MAX_SIGNED_PATHS = 100;

// No type that a browser executes (HTML, SVG) may be added: files are served from one origin.
export const CONTENT_TYPES = {
  csv: "text/csv",
  doc: "application/msword",
  docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  jpg: "image/jpeg",
  mov: "video/quicktime",
  mp4: "video/mp4",
  pdf: "application/pdf",
  png: "image/png",
  pptx: "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  txt: "text/plain",
  webp: "image/webp",
  xls: "application/vnd.ms-excel",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

export const DOCUMENT_EXTENSIONS = "pdf jpg png webp doc docx xls xlsx pptx csv txt".split(" ");

export const FILE_KINDS = [
  ["drawings", /^plan-[\w-]+\.(png|jpg)$/, MAX_DRAWING_FILE_BYTES],
  ["drawings", /^original-[\w-]+\.(pdf|png|jpg|webp)$/, MAX_DRAWING_FILE_BYTES],
  ["media", /^original\.jpg$/, MAX_PHOTO_FILE_BYTES],
  ["media", /^original\.(mp4|mov)$/, MAX_VIDEO_FILE_BYTES],
  ["media", /^thumbnail\.jpg$/, MAX_THUMBNAIL_FILE_BYTES],
  ["messages", /^attachment\.jpg$/, MAX_PHOTO_FILE_BYTES],
  [
    "documents",
    new RegExp(`^[\\w-]+\\.(${DOCUMENT_EXTENSIONS.join("|")})$`),
    MAX_DOCUMENT_FILE_BYTES,
  ],
].map(([collection, namePattern, maxBytes]) => ({ collection, namePattern, maxBytes }));

export function assertFileSize(sizeBytes, maxBytes) {
  if (sizeBytes === 0) throw new AppError("file_empty", "The file has 0 bytes");
  if (sizeBytes > maxBytes) {
    throw new AppError(
      "file_too_large",
      `The file has ${sizeBytes} bytes; the limit is ${maxBytes}`,
      {
        size_bytes: sizeBytes,
        max_bytes: maxBytes,
      },
    );
  }
}
