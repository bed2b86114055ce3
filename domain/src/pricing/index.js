export * from "./editableLines.js";
export { formatMoney, formatUnit, formatUnitPrice, roundMoney, sumMoney } from "./money.js";
export * from "./pricedLines.js";
export * from "./priceTotal.js";
export * from "./rateSchedule.js";
export * from "./rateSchemas.js";
export * from "./rateSearch.js";
