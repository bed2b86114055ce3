export { formatMoney, roundMoney, sumMoney } from "./money.js";
export * from "./pricedLines.js";
export * from "./priceTotal.js";
export * from "./rateSchedule.js";
