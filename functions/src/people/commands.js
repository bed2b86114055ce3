export * from "./drawingAccessCommands.js";
export * from "./invitationCommands.js";
export * from "./joinCommands.js";
export * from "./memberCommands.js";
export * from "./profileCommands.js";
