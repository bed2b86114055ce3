export { approveTimesheets } from "./approveTimesheets.js";
