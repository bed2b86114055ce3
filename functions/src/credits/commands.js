export * from "./extendDrawing.js";
