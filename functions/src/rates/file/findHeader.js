import { REQUIRED_RATE_FIELDS } from "@threadmark/domain";

const HEADER_SEARCH_ROW_COUNT = 100;
const MAX_TITLE_LENGTH = 60;

// For each field, patterns for a column's title, from the surest to the least sure. Fields claim
// columns in this order, so "Item" is the description beside "Code", and the code beside "Details".
const TITLE_PATTERNS = {
  description: [
    /\b(description|descriptions|desc|descr)\b/,
    /\b(details?|particulars|narrative)\b/,
  ],
  code: [
    /^((item|rate|sor|job|work|product|price|cost|schedule) ?)?(code|ref|reference|id)( (no|number))?$/,
    /\b(code|sku|sor|ref|reference)\b/,
    /^((item|sl|s|sr|serial|part) ?)?(no|nr|num|number|#)$/,
    /^item$/,
  ],
  unit: [/^(units?|uom|u o m|u m|um|per|measure|units? of measure(ment)?|unit type)$/],
  unit_price: [
    /^(unit ?)?(rate|price)s?( (per unit|each))?$/,
    /\b(rates?|prices?)\b/,
    /\b(costs?|charges?)\b/,
    /^(amount|value)?$/,
  ],
};
const WEAK_DESCRIPTION_PATTERN =
  /^((item|work|product|rate) )?(item|name|title|works?|task|activity)$/;
// Words that only qualify a price as net and in pounds.
const PRICE_QUALIFIER_PATTERN =
  /\b(gbp|in pounds|pounds|net|(ex|exc|excl|excluding|before) vat)\b/g;
const NOT_A_NET_PRICE_PATTERN = /\b(vat|tax|discount|gross|type|category|date)\b|%/;
const QUANTITY_PATTERN = /^(qty|quantity)$/;

/** Lower-case words, or null for a cell that cannot be a title. A title of only "£" gives "". */
function normalizeTitle({ text, decimal }) {
  if (decimal || text.length > MAX_TITLE_LENGTH || !/[a-z£#]/i.test(text)) return null;
  return text
    .replace(/([a-z])([A-Z][a-z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z0-9#%]+/g, " ")
    .replace(PRICE_QUALIFIER_PATTERN, "")
    .replace(/ +/g, " ")
    .trim();
}

/** The unclaimed columns that match the first of `patterns` that matches any. */
function findCandidates(titles, patterns) {
  for (const pattern of patterns) {
    const indexes = [...titles.keys()].filter(
      (index) => titles[index] !== null && pattern.test(titles[index]),
    );
    if (indexes.length > 0) return indexes;
  }
  return [];
}

function matchColumns(row) {
  const titles = row.cells.map(normalizeTitle);
  const hasQuantity = titles.some((title) => QUANTITY_PATTERN.test(title));
  const candidates = {};

  function claimColumns(field, patterns) {
    candidates[field] = findCandidates(titles, patterns);
    for (const index of candidates[field]) titles[index] = null;
  }

  claimColumns("description", TITLE_PATTERNS.description);
  claimColumns("code", TITLE_PATTERNS.code);
  if (candidates.description.length === 0) claimColumns("description", [WEAK_DESCRIPTION_PATTERN]);
  claimColumns("unit", TITLE_PATTERNS.unit);
  titles.forEach((title, index) => {
    if (NOT_A_NET_PRICE_PATTERN.test(title)) titles[index] = null;
  });
  // Beside a quantity, "Amount" is the line's total.
  claimColumns("unit_price", TITLE_PATTERNS.unit_price.slice(0, hasQuantity ? -1 : undefined));
  return candidates;
}

function toHeader({ row, candidates }) {
  const entries = Object.entries(candidates).map(([field, indexes]) => [
    field,
    indexes.length === 1 ? indexes[0] : null,
  ]);
  return { row, columnIndexes: Object.fromEntries(entries) };
}

/**
 * The header's `row` and its `columnIndexes`, or null. A field that no column or several columns
 * could hold has a null index, and the user chooses.
 */
export function findHeader(rows) {
  const matches = [];
  for (const row of rows.slice(0, HEADER_SEARCH_ROW_COUNT)) {
    const candidates = matchColumns(row);
    const matchCount = REQUIRED_RATE_FIELDS.filter((field) => candidates[field].length > 0).length;
    if (matchCount === REQUIRED_RATE_FIELDS.length) return toHeader({ row, candidates });
    const hasNumber = row.cells.some(({ text }) => /^£? ?\d[\d.,]*$/.test(text));
    if (matchCount > 1 && !hasNumber) matches.push({ row, candidates });
  }
  return matches.length > 0 ? toHeader(matches[0]) : null;
}
