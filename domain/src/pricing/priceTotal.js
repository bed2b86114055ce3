import { AppError } from "../errors/AppError.js";
import { ExactDecimal, isUnsignedDecimal, roundMoney } from "./money.js";

const MAX_QUANTITY = 99_999;
const MAX_UNIT_PRICE = "99999999.99";
const MAX_PRICE_TOTAL = "9999999999.99";

export function isQuantityInRange(quantity) {
  if (!isUnsignedDecimal(quantity)) return false;
  const value = new ExactDecimal(quantity);
  return value.gt(0) && value.lte(MAX_QUANTITY);
}

export function isUnitPriceInRange(unitPrice) {
  return isUnsignedDecimal(unitPrice) && new ExactDecimal(unitPrice).lte(MAX_UNIT_PRICE);
}

function calculateLineAmount(line, lineIndex) {
  if (!isQuantityInRange(line?.quantity)) {
    throw new AppError(
      "quantity_out_of_range",
      `lines[${lineIndex}].quantity must be a decimal over 0 and at most ${MAX_QUANTITY}`,
    );
  }
  if (!isUnitPriceInRange(line.unit_price)) {
    throw new AppError(
      "unit_price_out_of_range",
      `lines[${lineIndex}].unit_price must be a decimal from 0 to ${MAX_UNIT_PRICE}`,
    );
  }
  return new ExactDecimal(line.quantity).times(line.unit_price);
}

/** One line's amount as it is shown. A total is not the sum of these, which are each rounded. */
export function calculateLineTotal(line) {
  return roundMoney(calculateLineAmount(line, 0));
}

/** The sum of `quantity` × `unit_price` over `lines`, rounded once, half-up, to 2 places. */
export function calculatePriceTotal(lines) {
  if (!Array.isArray(lines)) throw new AppError("invalid_input", "lines must be an array");
  const total = roundMoney(
    lines.map(calculateLineAmount).reduce((sum, amount) => sum.plus(amount), new ExactDecimal(0)),
  );
  if (new ExactDecimal(total).gt(MAX_PRICE_TOTAL)) {
    throw new AppError("price_total_too_large", `Total ${total} exceeds ${MAX_PRICE_TOTAL}`);
  }
  return total;
}
