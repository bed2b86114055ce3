export * from "./timestampFields.js";
