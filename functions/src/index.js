// Function options apply only to functions that are defined after them.
import "./platform/setFunctionOptions.js";

export * from "./commands/endpoints.js";
export * from "./drawings/endpoints.js";
export * from "./messages/endpoints.js";
export * from "./pins/endpoints.js";
export * from "./rates/endpoints.js";
export * from "./tasks/endpoints.js";
export * from "./timesheets/endpoints.js";
