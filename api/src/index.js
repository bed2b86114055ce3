export * from "./createApi.js";
export * from "./files/createFileUrlSigner.js";
export * from "./files/postFile.js";
export * from "./firestore/queryPlans.js";
export * from "./queries/index.js";
