/** A company document's `format_version`. docs/data-model.md says when to raise it. */
export const SERVER_FORMAT_VERSION = 1;

/** True once a later release has migrated `company`, whose data this release could then misread. */
export function hasNewerFormat(company) {
  return company.format_version > SERVER_FORMAT_VERSION;
}
