export * from "./appearance.js";
export * from "./palettes.js";
export * from "./tokens.js";
export * from "./useAppTheme.js";
