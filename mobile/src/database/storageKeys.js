// Raise this with any change to a stored shape, and migrate the older keys and files at start-up.
const FORMAT_VERSION = "v1";

export const SESSION_KEY = `${FORMAT_VERSION}/session`;

/** The start of every key of one `kind` that a user keeps for a company. */
export function getKeyPrefix({ userId, companyId }, kind) {
  return `${FORMAT_VERSION}/${userId}/${companyId}/${kind}/`;
}

/** Where a user's copy of a stored file is, relative to the document directory. */
export function getLocalFilePath(userId, storagePath) {
  return `${FORMAT_VERSION}/${userId}/${storagePath}`;
}
