export * from "./accessConditions.js";
export * from "./accessPolicy.js";
export * from "./readFilters.js";
export * from "./scope.js";
