import { ROUTES } from "../../navigation/routeNames.js";
import DocumentDetailScreen from "./DocumentDetailScreen.jsx";
import DocumentFolderScreen from "./DocumentFolderScreen.jsx";
import { DOCUMENT_ROUTES } from "./routeNames.js";
import DocumentsScreen from "./DocumentsScreen.jsx";
import DocumentUploadScreen from "./DocumentUploadScreen.jsx";

export const DOCUMENTS_SCREENS = {
  [ROUTES.Documents]: DocumentsScreen,
  [DOCUMENT_ROUTES.Folder]: DocumentFolderScreen,
  [DOCUMENT_ROUTES.Detail]: DocumentDetailScreen,
  [DOCUMENT_ROUTES.Upload]: DocumentUploadScreen,
};
