import { ROUTES } from "../../navigation/routeNames.js";
import EntryFormScreen from "./EntryFormScreen.jsx";
import { TIMESHEET_ROUTES } from "./routeNames.js";
import TeamHoursScreen from "./TeamHoursScreen.jsx";
import TimesheetsScreen from "./TimesheetsScreen.jsx";

export const TIMESHEETS_SCREENS = {
  [ROUTES.Timesheets]: TimesheetsScreen,
  [TIMESHEET_ROUTES.TimesheetEntry]: EntryFormScreen,
  [TIMESHEET_ROUTES.TeamHours]: TeamHoursScreen,
};
