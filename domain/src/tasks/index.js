export * from "./reminders.js";
export * from "./taskForm.js";
export * from "./taskRules.js";
