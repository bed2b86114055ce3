export const TIMESHEET_ROUTES = { TimesheetEntry: "TimesheetEntry", TeamHours: "TeamHours" };
