import {
  AppError,
  assertPermitted,
  canManageSite,
  canReadDocument,
  getThumbnailPath,
  isAdmin,
  parseFilePath,
} from "@threadmark/domain";

// An admin uploads these files first; a command then creates the document that lists them.
const ADMIN_PATH_LISTERS = {
  drawings: (drawing) =>
    [drawing, ...drawing.earlier_revisions].flatMap((revision) => [
      revision.file_path,
      revision.original_path,
    ]),
  documents: (document) =>
    [document, ...document.earlier_versions].map((version) => version.file_path),
};

// These documents are written first; their author then uploads the files that they list.
const EVIDENCE_PATH_LISTERS = {
  media: (media) => [media.storage_path, getThumbnailPath(media)],
  messages: (message) => [message.attachment_path],
};

/** The parsed `path`, with the `owner` document that it names, or null when that does not exist. */
export async function resolveFile({ store, company }, path) {
  const file = parseFilePath(path);
  assertPermitted(file.companyId === company.id, `use "${path}" in company "${company.id}"`);
  const owner = await store.get(file.collection, file.documentId);
  assertPermitted(!owner || owner.company_id === company.id, `use "${path}"`);
  return { ...file, path, owner };
}

function assertOwnerExists({ owner, path }) {
  if (!owner) throw new AppError("not_found", `No document owns "${path}"`);
}

function assertCanManage(membership, { owner, path }) {
  assertPermitted(
    owner ? canManageSite(membership, owner) : isAdmin(membership),
    `change "${path}"`,
  );
}

export function assertCanDownload(membership, file) {
  assertOwnerExists(file);
  const { collection, owner, path } = file;
  assertPermitted(canReadDocument(membership, collection, owner), `read "${path}"`);
  // Archiving withdraws a library document. An archived drawing's plan stays part of the record.
  if (collection === "documents" && owner.archived) {
    assertPermitted(isAdmin(membership), `read the archived "${path}"`);
  }
}

export function assertCanUpload(membership, file) {
  const { collection, owner, path } = file;
  if (collection in ADMIN_PATH_LISTERS) {
    assertCanManage(membership, file);
    return;
  }
  assertCanDownload(membership, file);
  const isListed = EVIDENCE_PATH_LISTERS[collection](owner).includes(path);
  assertPermitted(owner.created_by === membership.user_id && isListed, `upload "${path}"`);
}

/** Only what an abandoned upload left behind can be removed. */
export function assertCanRemove(membership, file) {
  const { collection, owner, path } = file;
  const inUseError = new AppError("file_in_use", `"${path}" belongs to a record`);
  if (collection in EVIDENCE_PATH_LISTERS) throw inUseError;
  assertCanManage(membership, file);
  if (owner && ADMIN_PATH_LISTERS[collection](owner).includes(path)) throw inUseError;
}
