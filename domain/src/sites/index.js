export * from "./parseFloorLevel.js";
export * from "./siteSchemas.js";
