export * from "./invitations.js";
export * from "./memberAccess.js";
export * from "./peopleSchemas.js";
