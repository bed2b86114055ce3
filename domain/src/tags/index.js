export * from "./labelSheets.js";
export * from "./tagAccess.js";
export * from "./tagCodes.js";
export * from "./tagSchemas.js";
export * from "./tagTombstones.js";
