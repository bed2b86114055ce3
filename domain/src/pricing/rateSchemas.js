import { z } from "zod";
import { tryParseDecimalInput } from "../templates/parseDecimalInput.js";
import { getErrorMessage } from "../errors/getErrorMessage.js";
import { ExactDecimal, MONEY_DECIMAL_PLACES, roundMoney } from "./money.js";
import { isUnitPriceInRange } from "./priceTotal.js";

export const RATE_LIMITS = {
  rate_count: 20_000,
  file_bytes: 10 * 1024 * 1024,
  code_length: 50,
  description_length: 2000,
  unit_length: 30,
};

/** A schedule need not have a unit column. */
export const REQUIRED_RATE_FIELDS = ["code", "description", "unit_price"];

export function hasRequiredColumns(columnIndexes) {
  return REQUIRED_RATE_FIELDS.every((field) => Number.isInteger(columnIndexes[field]));
}

function buildTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

function getUnitPriceMessage({ value, error }) {
  if (error?.code === "ambiguous_number") return getErrorMessage(error);
  if (error) return "Enter a price, such as 45.50";
  if (!isUnitPriceInRange(value)) return getErrorMessage({ code: "unit_price_out_of_range" });
  const hasFractionOfPenny = new ExactDecimal(value).decimalPlaces() > MONEY_DECIMAL_PLACES;
  return hasFractionOfPenny ? "Enter pounds and pence, such as 45.50" : null;
}

const unitPriceSchema = z.string().transform((text, context) => {
  const result = tryParseDecimalInput(text.replace("£", ""));
  const message = getUnitPriceMessage(result);
  if (!message) return roundMoney(result.value);
  context.addIssue({ code: "custom", message });
  return z.NEVER;
});

/** A rate as an admin types it. */
export const rateSchema = z.object({
  code: buildTextSchema(RATE_LIMITS.code_length).min(1, "Enter a code"),
  description: buildTextSchema(RATE_LIMITS.description_length).min(1, "Enter a description"),
  unit: buildTextSchema(RATE_LIMITS.unit_length),
  unit_price: unitPriceSchema,
});
