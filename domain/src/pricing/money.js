import Decimal from "decimal.js";

/** decimal.js rounds to 20 significant digits by default, which a sum of products can exceed. */
export const ExactDecimal = Decimal.clone({ precision: 64, rounding: Decimal.ROUND_HALF_UP });

export const MONEY_DECIMAL_PLACES = 2;

/** True for digits with an optional decimal point: no sign, exponent or separator. */
export function isUnsignedDecimal(value) {
  return ["string", "number"].includes(typeof value) && /^\d{1,20}(\.\d{1,20})?$/.test(value);
}

/** The decimal string of `amount`, rounded half-up to 2 places. */
export function roundMoney(amount) {
  return new ExactDecimal(amount).toFixed(MONEY_DECIMAL_PLACES);
}

export function sumMoney(amounts) {
  return roundMoney(amounts.reduce((sum, amount) => sum.plus(amount), new ExactDecimal(0)));
}

/** "each", "per hour"; empty for no unit. */
export function formatUnit(unit) {
  return /^(each|per .*)?$/i.test(unit) ? unit : `per ${unit}`;
}

/** "£45.50 each", "£38.00 per hour". */
export function formatUnitPrice({ unit_price, unit }) {
  return `${formatMoney(unit_price)} ${formatUnit(unit)}`.trim();
}

/** "£1,245.00". */
export function formatMoney(amount) {
  return `£${roundMoney(amount).replace(/\B(?=(\d{3})+\.)/g, ",")}`;
}
