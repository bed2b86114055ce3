export const DOCUMENT_ROUTES = {
  Folder: "DocumentFolder",
  Detail: "DocumentDetail",
  Upload: "DocumentUpload",
};
