import { ROUTES } from "../../navigation/routeNames.js";
import TenderScreen from "./TenderScreen.jsx";
import TendersScreen from "./TendersScreen.jsx";

export const TENDERS_SCREENS = { [ROUTES.Tenders]: TendersScreen, [ROUTES.Tender]: TenderScreen };
