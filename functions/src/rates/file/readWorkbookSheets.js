import { AppError } from "@threadmark/domain";
import { zipSync } from "fflate";
import readXlsxFile from "read-excel-file/node";
import { BLANK_CELL, createTextCell, isBlankCell } from "./cells.js";
import { scanWorkbook } from "./scanWorkbook.js";
import { unzipWorkbook } from "./unzipWorkbook.js";

// Excel shows 15 significant digits, and the rest of a stored number is binary rounding error.
const EXCEL_SIGNIFICANT_DIGITS = 15;
const PADDING_FORMAT_PATTERN = /^(?:"([^"]*)")?(0+)(?:\.(0+))?$/;
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*]./g;

function formatNumber(number) {
  return String(Number(number.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
}

/** The zeros and prefix that a format such as `000`, `0.00` or `"FS"000` adds to a number. */
function applyPadding(decimal, format) {
  const match = PADDING_FORMAT_PATTERN.exec(format);
  if (!match || decimal.startsWith("-")) return decimal;
  const [, prefix = "", integerZeros, fractionZeros = ""] = match;
  const [integerDigits, fractionDigits = ""] = decimal.split(".");
  const fraction = fractionDigits.padEnd(fractionZeros.length, "0");
  return prefix + integerDigits.padStart(integerZeros.length, "0") + (fraction && `.${fraction}`);
}

function createNumberCell(number, format = "") {
  if (format.replace(FORMAT_LITERAL_PATTERN, "").includes("%")) {
    return { text: `${formatNumber(number * 100)}%` };
  }
  const decimal = formatNumber(number);
  return { text: applyPadding(decimal, format), decimal };
}

function createCell(value, format) {
  if (typeof value === "number") return createNumberCell(value, format);
  if (value instanceof Date) return { text: value.toJSON()?.slice(0, 10) ?? "Date", isDate: true };
  return createTextCell(String(value));
}

function createRows(data, { getNumberFormat }) {
  return data
    .map((values, rowIndex) => ({
      number: rowIndex + 1,
      cells: values.map((value, columnIndex) =>
        value === null ? BLANK_CELL : createCell(value, getNumberFormat(rowIndex, columnIndex)),
      ),
    }))
    .filter((row) => !row.cells.every(isBlankCell));
}

export async function readWorkbookSheets(bytes) {
  try {
    const parts = await unzipWorkbook(bytes);
    if (!parts["xl/workbook.xml"]) {
      throw new AppError("rate_file_unsupported", "The archive has no xl/workbook.xml");
    }
    const scannedSheets = scanWorkbook(parts);
    // read-excel-file has no limits of its own, so it gets only the parts that were checked.
    const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data = [] }, sheetIndex) => ({
      name: sheet,
      isHidden: scannedSheets[sheetIndex].isHidden,
      delimiter: null,
      rows: createRows(data, scannedSheets[sheetIndex]),
    }));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError("rate_file_unreadable", `The workbook cannot be read: ${error.message}`);
  }
}
