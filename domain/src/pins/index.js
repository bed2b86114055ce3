export * from "./pinSchemas.js";
export * from "./pinState.js";
export * from "./pinSummary.js";
export * from "./assetReferences.js";
export * from "./pinCommandSchemas.js";
export * from "./pinFilters.js";
