import { isUnitPriceInRange, roundMoney, tryParseDecimalInput } from "@threadmark/domain";

// One separator before exactly three digits: "1,245" and "1.245".
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_SEPARATOR_PATTERN = /\d([.,])(\d{1,2}|\d{4,})$/;

function removeCurrency(text) {
  return text
    .normalize("NFKC")
    .replace(/£|GBP/i, "")
    .trim()
    .replace(/^\((.*)\)$/, "-$1");
}

/** "." or ",", when the column's other prices agree on one; otherwise null. */
export function findDecimalSeparator(priceCells) {
  const separators = new Set(
    priceCells
      .filter((cell) => !cell.decimal)
      .map((cell) => DECIMAL_SEPARATOR_PATTERN.exec(removeCurrency(cell.text))?.[1])
      .filter(Boolean),
  );
  return separators.size === 1 ? [...separators][0] : null;
}

function parsePriceText(text, { columnSeparator, delimiter }) {
  if (text.includes("%")) return { errorCode: "rate_price_is_percentage" };
  const digits = removeCurrency(text);
  if (!AMBIGUOUS_PATTERN.test(digits)) {
    const { value } = tryParseDecimalInput(digits);
    return value ? { decimal: value } : { errorCode: "rate_price_not_a_number" };
  }
  // Where the comma is the decimal separator, "£" follows the amount and Excel delimits with ";".
  const isBritishNotation = text.startsWith("£") || (delimiter === "," && digits.includes(","));
  const separator = columnSeparator ?? (isBritishNotation ? "." : null);
  if (!separator) return { errorCode: "rate_price_ambiguous" };
  return { decimal: digits.replace(/[.,]/, (found) => (found === separator ? "." : "")) };
}

/**
 * `{ unitPrice }`, rounded half-up to pence, or `{ errorCode }`. `notation` is what is known of the
 * file: `{ columnSeparator, delimiter }`.
 */
export function parsePriceCell(cell, notation) {
  if (cell.text === "") return { errorCode: "rate_price_missing" };
  const { decimal, errorCode } = cell.decimal ? cell : parsePriceText(cell.text, notation);
  if (errorCode) return { errorCode };
  if (!isUnitPriceInRange(decimal)) return { errorCode: "rate_price_out_of_range" };
  const unitPrice = roundMoney(decimal);
  const isRoundedToZero = unitPrice === "0.00" && decimal !== "0";
  return isRoundedToZero ? { errorCode: "rate_price_out_of_range" } : { unitPrice };
}
