import { ROUTES } from "../../navigation/routeNames.js";
import DownloadsScreen from "./DownloadsScreen.jsx";

export const DOWNLOADS_SCREENS = { [ROUTES.Downloads]: DownloadsScreen };
