import { AppError, getRateCodeKey, RATE_FIELDS, RATE_LIMITS } from "@threadmark/domain";
import { countBy, isEqual, maxBy, omit, partition } from "es-toolkit";
import { getCell, isBlankCell } from "./cells.js";
import { completeDescriptions } from "./completeDescriptions.js";
import { findDecimalSeparator, parsePriceCell } from "./parsePriceCell.js";

function getRateCells(row, columnIndexes) {
  return Object.fromEntries(
    RATE_FIELDS.map((field) => [field, getCell(row, columnIndexes[field])]),
  );
}

/** A row with neither price nor unit introduces the rows below it. */
function isHeading({ code, description, unit, unit_price }, hasUnitColumn) {
  const couldBeRate = hasUnitColumn ? !isBlankCell(unit) : ![code, description].some(isBlankCell);
  return isBlankCell(unit_price) && !couldBeRate;
}

/** A heading with no description has its text in the code column. */
function parseHeading({ row, cells: { code, description } }) {
  const text = (description.text || code.text).replace(/ ?:-?$/, "");
  return { row_number: row.number, code: description.text ? code.text : "", text };
}

function isTotal({ code, description }) {
  return /^((sub|grand)[ -]?)?total:?$/i.test(code.text + description.text);
}

function getTableWidth(candidates, headerRow) {
  if (headerRow) return headerRow.cells.length;
  const rowCountsByWidth = Object.entries(countBy(candidates, ({ row }) => row.cells.length));
  return Number(maxBy(rowCountsByWidth, ([, rowCount]) => rowCount)?.[0]);
}

function findTextError({ code, description, unit }) {
  if (isBlankCell(code)) return "rate_code_missing";
  if (code.isDate) return "rate_code_is_date";
  if (isBlankCell(description)) return "rate_description_missing";
  const isTooLong =
    code.text.length > RATE_LIMITS.code_length ||
    description.text.length > RATE_LIMITS.description_length ||
    unit.text.length > RATE_LIMITS.unit_length;
  return isTooLong ? "rate_text_too_long" : null;
}

function parseRow({ row, cells }, { notation, maxWidth }) {
  const { unitPrice, errorCode } = parsePriceCell(cells.unit_price, notation);
  // An unquoted delimiter shifts the cells after it, so that 1,245.00 would be read as 1.
  const isTooWide = !row.cells.slice(maxWidth).every(isBlankCell);
  return {
    row_number: row.number,
    error_code: isTooWide ? "rate_row_too_wide" : (findTextError(cells) ?? errorCode),
    rate: {
      code: cells.code.text,
      description: cells.description.text,
      unit: cells.unit.text,
      unit_price: unitPrice ?? cells.unit_price.text,
    },
  };
}

/** Refuses every row of a code whose rows differ, and all but the first when they agree. */
function markDuplicates(entries) {
  const entriesByCode = new Map();
  for (const entry of entries) {
    const key = getRateCodeKey(entry.rate.code);
    if (entriesByCode.has(key)) entriesByCode.get(key).push(entry);
    else entriesByCode.set(key, [entry]);
  }
  for (const [first, ...others] of entriesByCode.values()) {
    const isConflict = others.some(
      ({ rate }) => !isEqual(omit(rate, ["code"]), omit(first.rate, ["code"])),
    );
    for (const entry of isConflict ? [first, ...others] : others) {
      entry.error_code ??= isConflict ? "rate_code_conflict" : "rate_code_repeated";
    }
  }
}

/**
 * The `rates` below `headerRow` (null when the sheet has none), and the `refusedRows`, each as
 * `{ row_number, error_code, rate }` with the row's own text in `rate`.
 */
export function extractRates(sheet, headerRow, columnIndexes) {
  const headerCells = headerRow && getRateCells(headerRow, columnIndexes);
  // Printed schedules repeat the header on each page.
  const isHeaderRepeat = (cells) =>
    ["code", "unit_price"].every((field) => cells[field].text === headerCells?.[field].text);
  const bodyRows = sheet.rows
    .filter((row) => row.number > (headerRow?.number ?? 0))
    .map((row) => ({ row, cells: getRateCells(row, columnIndexes) }))
    .filter(({ cells }) => !isTotal(cells) && !isHeaderRepeat(cells));
  const [headingRows, candidates] = partition(bodyRows, ({ cells }) =>
    isHeading(cells, columnIndexes.unit !== null),
  );

  const notation = {
    columnSeparator: findDecimalSeparator(candidates.map(({ cells }) => cells.unit_price)),
    delimiter: sheet.delimiter,
  };
  const maxWidth = sheet.delimiter ? getTableWidth(candidates, headerRow) : Infinity;
  const entries = candidates.map((candidate) => parseRow(candidate, { notation, maxWidth }));
  markDuplicates(entries);
  const [refusedRows, acceptedRows] = partition(entries, (entry) => Boolean(entry.error_code));
  if (acceptedRows.length > RATE_LIMITS.rate_count) {
    throw new AppError("rate_count_exceeded", `The sheet has ${acceptedRows.length} rates`);
  }
  const headings = headingRows.map(parseHeading).filter(({ text }) => text !== "");
  return { rates: completeDescriptions(acceptedRows, headings), refusedRows };
}
