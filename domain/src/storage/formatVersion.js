/** A company document's `format_version`. docs/data-model.md says when to raise it. */
export const SERVER_FORMAT_VERSION = 1;
