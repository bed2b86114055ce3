import { AppError } from "../errors/AppError.js";
import { CONTENT_TYPES, FILE_KINDS } from "./fileKinds.js";

const MAX_SUGGESTION_LENGTH = 100;
const PATH_PATTERN = /^([\w-]{1,128})\/(\w+)\/([\w-]{1,128})\/([\w.-]{1,160})$/;

/** A file's path in the object store, and in the phone's copy of it. */
export function buildFilePath(companyId, collection, documentId, fileName) {
  return `${companyId}/${collection}/${documentId}/${fileName}`;
}

export function getThumbnailPath(media) {
  return buildFilePath(media.company_id, "media", media.id, "thumbnail.jpg");
}

export function getFileExtension(fileName) {
  return /\.([^./]+)$/.exec(fileName)?.[1].toLowerCase() ?? "";
}

/** The inverse of `buildFilePath`. Throws `invalid_input` for a path that no kind of file has. */
export function parseFilePath(path) {
  const [, companyId, collection, documentId, fileName] = PATH_PATTERN.exec(path) ?? [];
  const kind = FILE_KINDS.find(
    (candidate) => candidate.collection === collection && candidate.namePattern.test(fileName),
  );
  if (!kind) throw new AppError("invalid_input", `"${path}" is not the path of a known file kind`);
  return { companyId, collection, documentId, fileName, maxBytes: kind.maxBytes };
}

export function getContentType(path) {
  return CONTENT_TYPES[getFileExtension(path)];
}

/** "Level_4 fire plan.pdf" gives "Level 4 fire plan". */
export function suggestTitle(fileName) {
  return fileName
    .replace(/\.[^.]+$/, "")
    .replace(/[\s_]+/g, " ")
    .trim()
    .slice(0, MAX_SUGGESTION_LENGTH);
}
