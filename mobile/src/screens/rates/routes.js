import { ROUTES } from "../../navigation/routeNames.js";
import RateImportScreen from "./RateImportScreen.jsx";
import RatesScreen from "./RatesScreen.jsx";
import { RATE_ROUTES } from "./routeNames.js";

export const RATES_SCREENS = {
  [ROUTES.Rates]: RatesScreen,
  [RATE_ROUTES.RateImport]: RateImportScreen,
};
