export { copyPins } from "./copyPins.js";
export { createDrawing } from "./createDrawing.js";
export { replaceDrawingPlan } from "./replaceDrawingPlan.js";
