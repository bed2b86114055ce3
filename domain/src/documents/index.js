export * from "./documentSchemas.js";
export * from "./documentState.js";
