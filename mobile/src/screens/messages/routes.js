import { ROUTES } from "../../navigation/routeNames.js";
import MessagesScreen from "./MessagesScreen.jsx";
import ThreadScreen from "./ThreadScreen.jsx";

export const MESSAGES_SCREENS = {
  [ROUTES.Messages]: MessagesScreen,
  [ROUTES.Thread]: ThreadScreen,
};
