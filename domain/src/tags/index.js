export * from "./tagCodes.js";
export * from "./tagSchemas.js";
