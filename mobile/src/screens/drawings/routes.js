import { ROUTES } from "../../navigation/routeNames.js";
import CopyPinsScreen from "./CopyPinsScreen.jsx";
import DrawingRevisionsScreen from "./DrawingRevisionsScreen.jsx";
import DrawingUploadScreen from "./DrawingUploadScreen.jsx";

export const DRAWINGS_SCREENS = {
  [ROUTES.DrawingUpload]: DrawingUploadScreen,
  [ROUTES.DrawingRevisions]: DrawingRevisionsScreen,
  [ROUTES.CopyPins]: CopyPinsScreen,
};
