export const DOCUMENTS_ERROR_MESSAGES = {
  document_type_unsupported:
    "That kind of file cannot be added. Choose a PDF, an image (JPEG, PNG or WebP), or a Word, Excel, PowerPoint, CSV or text file.",
  document_version_limit: ({ max_versions }) =>
    `A document keeps up to ${max_versions} versions. Upload this file as a new document.`,
};
