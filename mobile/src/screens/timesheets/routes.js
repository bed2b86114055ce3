export const TIMESHEETS_SCREENS = {};
