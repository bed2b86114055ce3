import { pick } from "es-toolkit";
import { z } from "zod";
import { idSchema } from "../errors/parseInput.js";
import { ExactDecimal } from "./money.js";
import { isQuantityInRange } from "./priceTotal.js";
import { rateSchema } from "./rateSchemas.js";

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

const quantitySchema = z.string().refine(isValidQuantity);

/** The `rate_lines` of a historyPrices document. A phone that lacks a linked rate sends its code. */
export const rateLinesSchema = z
  .array(
    z.union([
      z.strictObject({ rate_id: idSchema, quantity: quantitySchema }),
      z.strictObject({ rate_code: rateSchema.shape.code, quantity: quantitySchema }),
    ]),
  )
  .max(MAX_RATE_LINES);

/** A line that carries its own copy of `rate`, so that later changes cannot alter its price. */
export function buildPricedLine(rate, quantity) {
  return { rate_id: rate.id, ...pick(rate, RATE_FIELDS), quantity };
}
