export * from "./filePaths.js";
