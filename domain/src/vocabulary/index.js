export * from "./formatting.js";
export * from "./labels.js";
