export * from "./pinSchemas.js";
export * from "./pinState.js";
export * from "./pinSummary.js";
