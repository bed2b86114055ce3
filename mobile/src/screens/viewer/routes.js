import { ROUTES } from "../../navigation/routeNames.js";
import DrawingViewerScreen from "./DrawingViewerScreen.jsx";

export const VIEWER_SCREENS = { [ROUTES.DrawingViewer]: DrawingViewerScreen };
