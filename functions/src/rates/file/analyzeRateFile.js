import { AppError, hasRequiredColumns, parseInput, RATE_LIMITS } from "@threadmark/domain";
import { maxBy } from "es-toolkit";
import { z } from "zod";
import { extractRates } from "./extractRates.js";
import { findHeader } from "./findHeader.js";
import { parsePriceCell } from "./parsePriceCell.js";
import { readDelimitedSheet } from "./readDelimitedSheet.js";
import { readWorkbookSheets } from "./readWorkbookSheets.js";

const NO_COLUMNS = { code: null, description: null, unit: null, unit_price: null };
const ZIP_SIGNATURE = "PK\x03\x04";
// Files that get picked by mistake: XLS or a workbook with a password, PDF, markup, PNG and JPEG.
const UNSUPPORTED_SIGNATURES = [
  "\xd0\xcf\x11\xe0",
  "%PDF",
  "<?xml",
  "<html",
  "\x89PNG",
  "\xff\xd8",
];

const columnIndexSchema = z.int().nonnegative().nullable().default(null);
const optionsSchema = z.object({
  sheetIndex: z.int().nonnegative().nullish(),
  columnIndexes: z
    .object({
      code: columnIndexSchema,
      description: columnIndexSchema,
      unit: columnIndexSchema,
      unit_price: columnIndexSchema,
    })
    .refine((columnIndexes) => {
      const indexes = Object.values(columnIndexes).filter((index) => index !== null);
      return new Set(indexes).size === indexes.length;
    }, "Choose a different column for each.")
    .nullish(),
});

async function readSheets(bytes) {
  if (bytes.length > RATE_LIMITS.file_bytes) {
    throw new AppError("rate_file_too_large", `The file has ${bytes.length} bytes`);
  }
  const hasSignature = (signature) => bytes.toString("latin1", 0, signature.length) === signature;
  if (hasSignature(ZIP_SIGNATURE)) return readWorkbookSheets(bytes);
  if (UNSUPPORTED_SIGNATURES.some(hasSignature)) {
    throw new AppError("rate_file_unsupported", "The file's signature is not that of CSV or XLSX");
  }
  return [readDelimitedSheet(bytes)];
}

/** Higher for the sheet that the user more likely means; the first wins a tie. */
function scoreSheet({ rows, isHidden }) {
  const priceIndex = findHeader(rows)?.columnIndexes.unit_price ?? null;
  const hasPrices =
    priceIndex !== null &&
    rows.some(({ cells }) => cells[priceIndex] && parsePriceCell(cells[priceIndex], {}).unitPrice);
  const visibilityScore = isHidden ? 0 : 4;
  if (hasPrices) return visibilityScore + 2;
  return visibilityScore + Math.min(rows.length / RATE_LIMITS.rate_count, 1);
}

/**
 * Reads a CSV or XLSX schedule. `sheetIndex` counts the sheets that are not empty, and it and
 * `columnIndexes` are found when absent. Returns them with `sheets`, `headerRow`, `rates` and
 * `refusedRows`; the last two are empty while a required column is unknown.
 */
export async function analyzeRateFile(bytes, options) {
  if (!ArrayBuffer.isView(bytes)) throw new AppError("invalid_input", "bytes must be a Uint8Array");
  const choices = parseInput(optionsSchema, options);
  const allSheets = await readSheets(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new AppError("rate_file_empty", "The file has no values");

  const sheetIndex = choices.sheetIndex ?? sheets.indexOf(maxBy(sheets, scoreSheet));
  const sheet = sheets[sheetIndex];
  if (!sheet) throw new AppError("invalid_input", `sheetIndex ${sheetIndex} is out of range`);
  const header = findHeader(sheet.rows);
  const headerRow = header?.row ?? null;
  const columnIndexes = choices.columnIndexes ?? header?.columnIndexes ?? NO_COLUMNS;
  const contents = hasRequiredColumns(columnIndexes)
    ? extractRates(sheet, headerRow, columnIndexes)
    : { rates: [], refusedRows: [] };
  return { sheets, sheetIndex, headerRow, columnIndexes, ...contents };
}
