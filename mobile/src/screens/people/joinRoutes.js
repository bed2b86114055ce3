import { ROUTES } from "../../navigation/routeNames.js";
import JoinCompanyScreen from "./join/JoinCompanyScreen.jsx";

/** Reached before a company is open: signed out, or from the company picker. */
export const JOIN_SCREENS = { [ROUTES.JoinCompany]: JoinCompanyScreen };
