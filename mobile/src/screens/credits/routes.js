import { ROUTES } from "../../navigation/routeNames.js";
import CreditsScreen from "./CreditsScreen.jsx";

export const CREDITS_SCREENS = { [ROUTES.Credits]: CreditsScreen };
