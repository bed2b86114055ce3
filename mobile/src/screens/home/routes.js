import { ROUTES } from "../../navigation/routeNames.js";
import HomeScreen from "./HomeScreen.jsx";

export const HOME_SCREENS = { [ROUTES.Home]: HomeScreen };
