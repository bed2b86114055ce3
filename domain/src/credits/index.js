export * from "./drawingExpiry.js";
