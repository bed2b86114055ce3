export * from "./accessPolicy.js";
export * from "./readFilters.js";
export * from "./scope.js";
