export * from "./formatVersion.js";
export * from "./timestampFields.js";
