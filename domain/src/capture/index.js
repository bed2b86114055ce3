export * from "./markup.js";
export * from "./mediaRules.js";
