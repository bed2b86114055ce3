import { ROUTES } from "../../navigation/routeNames.js";
import DrawingAccessScreen from "./drawingAccess/DrawingAccessScreen.jsx";
import InvitationCodeScreen from "./InvitationCodeScreen.jsx";
import InviteScreen from "./InviteScreen.jsx";
import MemberScreen from "./MemberScreen.jsx";
import { PEOPLE_ROUTES } from "./routeNames.js";
import PeopleScreen from "./PeopleScreen.jsx";
import ProfileScreen from "./profile/ProfileScreen.jsx";

export const PEOPLE_SCREENS = {
  [ROUTES.People]: PeopleScreen,
  [ROUTES.DrawingAccess]: DrawingAccessScreen,
  [ROUTES.Profile]: ProfileScreen,
  [PEOPLE_ROUTES.Member]: MemberScreen,
  [PEOPLE_ROUTES.Invite]: InviteScreen,
  [PEOPLE_ROUTES.InvitationCode]: InvitationCodeScreen,
};
