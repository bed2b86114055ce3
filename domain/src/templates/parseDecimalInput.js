import Decimal from "decimal.js";
import { AppError } from "../errors/AppError.js";

export const MAX_NUMBER_LENGTH = 24;

const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/** `digits` with a decimal point and no group separators, or null when it is not a number. */
function normalizeSeparators(digits) {
  if (UNGROUPED_PATTERN.test(digits) || SPACE_GROUPED_PATTERN.test(digits)) {
    return digits.replaceAll(" ", "").replace(",", ".");
  }
  if (COMMA_GROUPED_PATTERN.test(digits)) return digits.replaceAll(",", "");
  if (POINT_GROUPED_PATTERN.test(digits)) return digits.replaceAll(".", "").replace(",", ".");
  return null;
}

/** As `parseDecimalInput`, but returns `{ value }` or `{ error }` for text that is being typed. */
export function tryParseDecimalInput(input) {
  const text = typeof input === "string" ? input.trim().replace(/\s/g, " ") : "";
  const sign = /^[-−–]/.test(text) ? "-" : "";
  const digits = text.replace(/^[-−–+] ?/, "");
  const normalizedDigits = text.length <= MAX_NUMBER_LENGTH ? normalizeSeparators(digits) : null;
  const formatDecimal = (unsignedText) => new Decimal(sign + unsignedText).toFixed();

  if (normalizedDigits === null) {
    return { error: new AppError("invalid_number", `input "${text}" is not a decimal number`) };
  }
  if (AMBIGUOUS_PATTERN.test(digits)) {
    const candidates = [digits.replace(",", ""), normalizedDigits].map(formatDecimal);
    const message = `The comma in input "${text}" may be a group or a decimal separator`;
    return { error: new AppError("ambiguous_number", message, { candidates }) };
  }
  return { value: formatDecimal(normalizedDigits) };
}

/**
 * The decimal string for typed text: "1,5" and "1.50" give "1.5". Throws `invalid_number`, or
 * `ambiguous_number` for text such as "1,234", with both readings in `details.candidates`.
 */
export function parseDecimalInput(input) {
  const { value, error } = tryParseDecimalInput(input);
  if (error) throw error;
  return value;
}

export function isDecimalString(value) {
  return typeof value === "string" && /^-?\d{1,24}(\.\d{1,24})?$/.test(value);
}
