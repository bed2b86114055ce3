import { ROUTES } from "../../navigation/routeNames.js";
import RateImportScreen from "./RateImportScreen.jsx";
import RatesScreen from "./RatesScreen.jsx";

export const RATES_SCREENS = {
  [ROUTES.Rates]: RatesScreen,
  RateImport: RateImportScreen,
};
