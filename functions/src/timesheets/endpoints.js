import { onOwnerWrite } from "../platform/onOwnerWrite.js";
import { applyTimesheetChange } from "./applyTimesheetChange.js";

export const onTimesheetWritten = onOwnerWrite("timesheets", applyTimesheetChange);
