import { ROUTES } from "../../navigation/routeNames.js";
import HistoryDetailScreen from "./HistoryDetailScreen.jsx";
import HistoryFormScreen from "./HistoryFormScreen.jsx";

export const HISTORIES_SCREENS = {
  [ROUTES.HistoryForm]: HistoryFormScreen,
  [ROUTES.HistoryDetail]: HistoryDetailScreen,
};
