import { ROUTES } from "../../navigation/routeNames.js";
import PinDetailScreen from "./PinDetailScreen.jsx";

export const PINS_SCREENS = { [ROUTES.PinDetail]: PinDetailScreen };
