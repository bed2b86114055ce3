export * from "./AppError.js";
export * from "./getErrorMessage.js";
export * from "./parseInput.js";
