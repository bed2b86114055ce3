export * from "./rounds.js";
