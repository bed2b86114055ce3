import { pick } from "es-toolkit";
import { z } from "zod";
import { idSchema } from "../errors/parseInput.js";
import { ExactDecimal } from "./money.js";
import { isQuantityInRange } from "./priceTotal.js";

export const MAX_RATE_LINES = 100;
export const QUANTITY_DECIMAL_PLACES = 2;
export const RATE_FIELDS = ["code", "description", "unit", "unit_price"];

/** True for a decimal string over 0 and at most 99,999, with at most 2 decimal places. */
export function isValidQuantity(quantity) {
  return (
    isQuantityInRange(quantity) &&
    new ExactDecimal(quantity).decimalPlaces() <= QUANTITY_DECIMAL_PLACES
  );
}

/** The `rate_lines` of a historyPrices document. */
export const rateLinesSchema = z
  .array(z.strictObject({ rate_id: idSchema, quantity: z.string().refine(isValidQuantity) }))
  .max(MAX_RATE_LINES);

/** A line that carries its own copy of `rate`, so that later changes cannot alter its price. */
export function buildPricedLine(rate, quantity) {
  return { rate_id: rate.id, ...pick(rate, RATE_FIELDS), quantity };
}
