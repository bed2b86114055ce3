export * from "./siteSchemas.js";
