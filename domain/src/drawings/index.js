export * from "./drawingRevisions.js";
export * from "./drawingSchemas.js";
export * from "./pinCopies.js";
