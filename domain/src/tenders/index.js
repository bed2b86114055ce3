export * from "./formatClosing.js";
