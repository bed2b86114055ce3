export * from "./fileKinds.js";
export * from "./filePaths.js";
