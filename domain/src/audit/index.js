export * from "./auditHashes.js";
