export * from "./timesheetForm.js";
export * from "./timesheetRules.js";
export * from "./timesheetWeeks.js";
export * from "./workedTime.js";
