// docs/data-model.md says when to raise this.
const FORMAT_VERSION = "v1";

export const SESSION_KEY = `${FORMAT_VERSION}/session`;

/** The start of every key of one `kind` that a user keeps for a company. */
export function getKeyPrefix({ userId, companyId }, kind) {
  return `${FORMAT_VERSION}/${userId}/${companyId}/${kind}/`;
}

/** The `owner` and `kind` that `getKeyPrefix` put in `key`. */
export function parseKey(key) {
  const [, userId, companyId, kind] = key.split("/");
  return { owner: { userId, companyId }, kind };
}

/** Where a user's copy of a stored file is, relative to the document directory. */
export function getLocalFilePath(userId, storagePath) {
  return `${FORMAT_VERSION}/${userId}/${storagePath}`;
}
