import { ROUTES } from "../../navigation/routeNames.js";
import SettingsScreen from "./SettingsScreen.jsx";
import SyncQueueScreen from "./SyncQueueScreen.jsx";

export const SETTINGS_SCREENS = {
  [ROUTES.Settings]: SettingsScreen,
  [ROUTES.SyncQueue]: SyncQueueScreen,
};
