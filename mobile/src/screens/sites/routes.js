import { ROUTES } from "../../navigation/routeNames.js";
import BuildingScreen from "./BuildingScreen.jsx";
import FloorScreen from "./FloorScreen.jsx";
import SiteScreen from "./SiteScreen.jsx";
import SitesScreen from "./SitesScreen.jsx";

export const SITES_SCREENS = {
  [ROUTES.Sites]: SitesScreen,
  [ROUTES.Site]: SiteScreen,
  [ROUTES.Building]: BuildingScreen,
  [ROUTES.Floor]: FloorScreen,
};
