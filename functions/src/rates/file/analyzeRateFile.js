import { AppError, hasRequiredColumns, parseInput, RATE_LIMITS } from "@threadmark/domain";
import { maxBy } from "es-toolkit";
import { fileTypeFromBuffer } from "file-type";
import { z } from "zod";
import { extractRates } from "./extractRates.js";
import { findHeader } from "./findHeader.js";
import { parsePriceCell } from "./parsePriceCell.js";
import { readDelimitedSheet } from "./readDelimitedSheet.js";
import { readWorkbookSheets } from "./readWorkbookSheets.js";

const NO_COLUMNS = { code: null, description: null, unit: null, unit_price: null };
const ARCHIVE_EXTENSIONS = ["xlsx", "xlsm", "xltx", "zip"];
// Other signatures are as short as "BM", which a CSV's first code can also begin with.
const UNSUPPORTED_EXTENSIONS = ["cfb", "ods", "odt", "docx", "pdf", "rtf", "xml", "png", "jpg"];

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
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (ARCHIVE_EXTENSIONS.includes(extension)) return readWorkbookSheets(bytes);
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new AppError("rate_file_unsupported", `File type "${extension}" is not CSV or XLSX`);
  }
  return [readDelimitedSheet(bytes)];
}

/** Higher for the sheet that the user more likely means; the first wins a tie. */
function scoreSheet({ rows, isHidden }) {
  const priceIndex = findHeader(rows)?.columnIndexes.unit_price ?? null;
  const hasPrices =
    priceIndex !== null &&
    rows.some(({ cells }) => cells[priceIndex] && parsePriceCell(cells[priceIndex], ".").unitPrice);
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
