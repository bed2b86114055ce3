/** A file's path in the object store, and in the phone's copy of it. */
export function buildFilePath(companyId, collection, documentId, fileName) {
  return `${companyId}/${collection}/${documentId}/${fileName}`;
}

export function getThumbnailPath(media) {
  return buildFilePath(media.company_id, "media", media.id, "thumbnail.jpg");
}
