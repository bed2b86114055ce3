export * from "./calendarDates.js";
export * from "./dateFormatting.js";
