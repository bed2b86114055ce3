import { ROUTES } from "../../navigation/routeNames.js";
import ChoosePinScreen, { CHOOSE_PIN_ROUTE } from "./ChoosePinScreen.jsx";
import PrintLabelsScreen from "./labels/PrintLabelsScreen.jsx";
import ScanTagScreen from "./ScanTagScreen.jsx";

export const TAGS_SCREENS = {
  [ROUTES.ScanTag]: ScanTagScreen,
  [ROUTES.PrintLabels]: PrintLabelsScreen,
  [CHOOSE_PIN_ROUTE]: ChoosePinScreen,
};
