export * from "./answers.js";
export * from "./fieldTypes.js";
export * from "./findings.js";
export * from "./historyForm.js";
export * from "./parseDecimalInput.js";
export * from "./starters/index.js";
export * from "./templateSchema.js";
export * from "./validateHistory.js";
