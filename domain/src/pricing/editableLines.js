import { getErrorMessage } from "../errors/getErrorMessage.js";
import { normalizeAnswers } from "../templates/answers.js";
import { tryParseDecimalInput } from "../templates/parseDecimalInput.js";
import { ExactDecimal, isUnsignedDecimal } from "./money.js";
import { buildPricedLine, isValidQuantity, QUANTITY_DECIMAL_PLACES } from "./pricedLines.js";
import { calculatePriceTotal, isQuantityInRange } from "./priceTotal.js";
import { getRateCodeKey } from "./rateSchedule.js";

// A line on the History form is a priced line whose `quantity` is the typed text, with a `state`:
//   linked   added by the template's rate links, and kept in step with the answers
//   entered  added or adjusted by the user, so links leave it alone
//   removed  taken off by the user; kept so that a link does not add it again
// A linked line whose rate is not on the phone has a null `rate_id`, its `code` and no other rate
// field. It is submitted by code, and the server prices it.

const getLineKey = (line) => getRateCodeKey(line.code);

export function buildUnpricedLine(code, quantity) {
  return { rate_id: null, code, quantity };
}

export function isLinePriced(line) {
  return line.rate_id !== null;
}

function getLinkQuantity(link, answers) {
  const quantity = link.field_key ? answers[link.field_key] : link.quantity;
  return isUnsignedDecimal(quantity) ? quantity : 0;
}

/** A Map from code key to the quantity that the template's links give for `typedAnswers`. */
export function calculateLinkedQuantities(template, typedAnswers) {
  const answers = normalizeAnswers(template, typedAnswers);
  const sums = new Map();
  for (const link of template.rate_links) {
    const key = getRateCodeKey(link.rate_code);
    sums.set(key, new ExactDecimal(sums.get(key) ?? 0).plus(getLinkQuantity(link, answers)));
  }
  return new Map(
    [...sums]
      .map(([key, sum]) => [key, sum.toDecimalPlaces(QUANTITY_DECIMAL_PLACES).toFixed()])
      .filter(([, quantity]) => quantity !== "0"),
  );
}

function attachRate(line, ratesByCode) {
  const rate = !isLinePriced(line) && ratesByCode.get(getLineKey(line));
  return rate ? { ...line, ...buildPricedLine(rate, line.quantity) } : line;
}

/**
 * `lines` with its linked lines set to `linkedQuantities`. An unpriced line takes its rate from
 * `ratesByCode` and then keeps it, or is dropped when its code is in `missingCodeKeys`.
 */
export function applyLinkedQuantities(lines, linkedQuantities, { ratesByCode, missingCodeKeys }) {
  const existingKeys = new Set(lines.map(getLineKey));
  const updatedLines = lines
    .filter((line) => line.state !== "linked" || linkedQuantities.has(getLineKey(line)))
    .map((line) =>
      line.state === "linked"
        ? { ...line, quantity: linkedQuantities.get(getLineKey(line)) }
        : line,
    );
  const addedLines = [...linkedQuantities]
    .filter(([key]) => !existingKeys.has(key))
    .map(([key, quantity]) => ({ ...buildUnpricedLine(key, quantity), state: "linked" }));
  return [...updatedLines, ...addedLines]
    .map((line) => attachRate(line, ratesByCode))
    .filter((line) => isLinePriced(line) || !missingCodeKeys.includes(getLineKey(line)));
}

export function getActiveRateLines(lines) {
  return lines.filter((line) => line.state !== "removed");
}

export function hasEnteredRateLines(lines) {
  return lines.some((line) => line.state === "entered");
}

/** Adds `rate` with a quantity of 1, in place of any line with its code. */
export function addRateLine(lines, rate) {
  const otherLines = lines.filter((line) => getLineKey(line) !== getRateCodeKey(rate.code));
  return [...otherLines, { ...buildPricedLine(rate, "1"), state: "entered" }];
}

export function setRateLineQuantity(lines, code, quantity) {
  return lines.map((line) => (line.code === code ? { ...line, quantity, state: "entered" } : line));
}

export function removeRateLine(lines, code) {
  return lines.map((line) => (line.code === code ? { ...line, state: "removed" } : line));
}

/** The lines with which a correction starts, from the original's `priced_lines`. */
export function restoreRateLines(pricedLines) {
  return pricedLines.map((line) => ({ ...line, state: "entered" }));
}

/** `{ quantity }` for typed text, or `{ message }` in the user's words. */
export function parseQuantityInput(text) {
  const { value, error } = tryParseDecimalInput(text);
  if (error?.code === "ambiguous_number") return { message: getErrorMessage(error) };
  if (!isQuantityInRange(value)) {
    return { message: getErrorMessage({ code: "quantity_out_of_range" }) };
  }
  return isValidQuantity(value)
    ? { quantity: value }
    : { message: "Use 2 decimal places at most." };
}

/** The typed quantity moved by `step`, or null when that would leave the range. */
export function stepQuantityInput(text, step) {
  const quantity = new ExactDecimal(parseQuantityInput(text).quantity ?? 0).plus(step).toFixed();
  return isValidQuantity(quantity) ? quantity : null;
}

function parseActiveLines(lines) {
  return getActiveRateLines(lines).map((line) => ({
    ...line,
    ...parseQuantityInput(line.quantity),
  }));
}

/**
 * `{ total }` for the lines on a form, or `{ message }` in the user's words. `total` is null while
 * a line is unpriced.
 */
export function priceRateLines(lines) {
  const parsedLines = parseActiveLines(lines);
  if (parsedLines.some((line) => line.message)) return { message: "Check the quantities." };
  try {
    const total = calculatePriceTotal(parsedLines.filter(isLinePriced));
    return { total: parsedLines.every(isLinePriced) ? total : null };
  } catch (error) {
    return { message: getErrorMessage(error) };
  }
}

export function getRateLinesError(lines) {
  return priceRateLines(lines).message ?? null;
}

/** The `rate_lines` of a historyPrices document, for lines that have no error. */
export function getSubmittedRateLines(lines) {
  return parseActiveLines(lines).map(({ rate_id, code, quantity }) =>
    rate_id === null ? { rate_code: code, quantity } : { rate_id, quantity },
  );
}
