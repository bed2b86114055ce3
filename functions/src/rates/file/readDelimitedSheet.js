import { AppError, RATE_LIMITS, REQUIRED_RATE_FIELDS } from "@threadmark/domain";
import { maxBy } from "es-toolkit";
import iconv from "iconv-lite";
import { isUtf8 } from "node:buffer";
import Papa from "papaparse";
import { BLANK_CELL, createTextCell, isBlankCell, SPREADSHEET_LIMITS } from "./cells.js";

// The rarer in ordinary text, the earlier: the first wins a tie.
const DELIMITERS = ["\t", ";", "|", ","];
const ENCODINGS_BY_BYTE_ORDER_MARK = { fffe: "utf-16le", feff: "utf-16be" };
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
// Leaves room for headings and notes among the rates.
const MAX_ROW_COUNT = 3 * RATE_LIMITS.rate_count;

/** Excel saves "Unicode text" as UTF-16, "CSV UTF-8" as UTF-8, and "CSV" as Windows-1252. */
function getExcelEncoding(bytes) {
  const markedEncoding = ENCODINGS_BY_BYTE_ORDER_MARK[bytes.toString("hex", 0, 2)];
  return markedEncoding ?? (isUtf8(bytes) ? "utf-8" : "windows-1252");
}

/** Papa Parse's own guess is misled by title rows and by decimal commas. */
function chooseDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const countTableRows = (delimiter) =>
    Papa.parse(sample, { delimiter }).data.filter(
      (values) => values.length >= REQUIRED_RATE_FIELDS.length,
    ).length;
  return maxBy(DELIMITERS, countTableRows);
}

/** `="001"` is how exports stop Excel from dropping leading zeros. */
function createCell(value) {
  return value === "" ? BLANK_CELL : createTextCell(value.replace(/^="(.*)"$/, "$1"));
}

export function readDelimitedSheet(bytes) {
  const text = iconv.decode(bytes, getExcelEncoding(bytes)).replace(/\r{1,2}\n|\r/g, "\n");
  const delimiter = chooseDelimiter(text);
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    step({ data, errors }) {
      rowNumber += 1;
      // An unmatched quote would take the rows after it into one cell.
      if (errors.length > 0) {
        throw new AppError("rate_file_quote_unmatched", `Row ${rowNumber}: ${errors[0].message}`, {
          row_number: rowNumber,
        });
      }
      if (rowNumber > SPREADSHEET_LIMITS.rowCount || data.length > SPREADSHEET_LIMITS.columnCount) {
        throw new AppError("rate_file_unsupported", `Row ${rowNumber} does not fit a spreadsheet`);
      }
      const cells = data.map(createCell);
      if (!cells.every(isBlankCell)) rows.push({ number: rowNumber, cells });
      if (rows.length > MAX_ROW_COUNT) {
        throw new AppError("rate_count_exceeded", `The file has more than ${MAX_ROW_COUNT} rows`);
      }
    },
  });
  return { name: "", isHidden: false, delimiter, rows };
}
