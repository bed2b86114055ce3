export { addRate, changeRate, retireRate } from "./editRates.js";
