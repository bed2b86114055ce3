import { AppError } from "@threadmark/domain";
import { clamp } from "es-toolkit";
import writeExcelFile from "write-excel-file/universal-single-thread";
import { COLORS } from "../styles/colors.js";
import { createNameAllocator } from "./fileNames.js";

const MAX_ROW_COUNT = 1_048_575;
// Excel allows 31 characters, and a repeated name needs room for its number.
const MAX_SHEET_NAME_LENGTH = 26;
const WIDTH_SAMPLE_ROW_COUNT = 200;
const HEADER_STYLE = { fontWeight: "bold", textColor: COLORS.card, backgroundColor: COLORS.navy };

// A spreadsheet's dates have no time zone, and the library writes a Date's UTC fields.
const CELL_BUILDERS = {
  text: (value) => value,
  number: (value) => value,
  money: (value) => ({ value, format: '"£"#,##0.00##' }),
  date: (value) => ({ value: new Date(value), format: "d mmm yyyy" }),
  instant: (value) => ({
    value: new Date(`${value.replace(" ", "T")}Z`),
    format: "d mmm yyyy hh:mm",
  }),
};

function cleanSheetName(name) {
  const cleanName = name.replace(/[[\]:*?/\\']/g, " ").slice(0, MAX_SHEET_NAME_LENGTH);
  return cleanName.trim() || "Sheet";
}

function getColumnWidth({ header }, columnIndex, rows) {
  const lengths = rows
    .slice(0, WIDTH_SAMPLE_ROW_COUNT)
    .map((row) => String(row[columnIndex] ?? "").length);
  return clamp(Math.max(header.length, ...lengths) + 3, 10, 48);
}

function buildSheet({ name, columns, rows }, allocateName) {
  if (rows.length > MAX_ROW_COUNT) {
    throw new AppError("export_too_many_rows", `Table "${name}" has ${rows.length} rows`, {
      max_row_count: MAX_ROW_COUNT,
    });
  }
  const buildCell = (value, index) =>
    value === null ? null : CELL_BUILDERS[columns[index].type](value);
  return {
    sheet: allocateName(cleanSheetName(name)),
    stickyRowsCount: 1,
    columns: columns.map((column, index) => ({ width: getColumnWidth(column, index, rows) })),
    data: [
      columns.map(({ header }) => ({ value: header, ...HEADER_STYLE })),
      ...rows.map((row) => row.map(buildCell)),
    ],
  };
}

/** A workbook with a sheet for each of `tables`. */
export function writeXlsx(tables) {
  // Excel reserves the sheet name "History".
  const allocateName = createNameAllocator(["History"]);
  return writeExcelFile(tables.map((table) => buildSheet(table, allocateName))).toBlob();
}
