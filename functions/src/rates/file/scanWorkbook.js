import { AppError } from "@threadmark/domain";
import { posix } from "node:path";
import { Parser } from "saxen";
import { SPREADSHEET_LIMITS } from "./cells.js";

// read-excel-file allocates every cell of the rectangle that holds a sheet's values.
const MAX_CELL_COUNT = 4_000_000;
// ECMA-376 part 1, 18.8.30: these ids are implied, and absent from styles.xml.
const BUILT_IN_FORMATS = { 2: "0.00", 9: "0%", 10: "0.00%" };

/** Calls `handlers[element name](attributes)` for each opening tag of an XML part. */
function visitElements(xmlBytes, handlers) {
  if (!xmlBytes) return;
  const parser = new Parser();
  parser.on("openTag", (qualifiedName, getAttributes, decodeEntities) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(":") + 1);
    if (Object.hasOwn(handlers, name)) handlers[name](getAttributes(), decodeEntities);
  });
  parser.parse(xmlBytes.toString());
}

function readFormatsByStyleIndex(parts) {
  const formatsById = { ...BUILT_IN_FORMATS };
  const formats = [];
  let isInCellStyles = false;
  visitElements(parts["xl/styles.xml"], {
    numFmt({ numFmtId, formatCode }, decodeEntities) {
      formatsById[numFmtId] = decodeEntities(formatCode);
    },
    cellXfs() {
      isInCellStyles = true;
    },
    xf({ numFmtId }) {
      if (isInCellStyles) formats.push(formatsById[numFmtId]);
    },
  });
  return formats;
}

function readSheetEntries(parts) {
  const pathsById = new Map();
  visitElements(parts["xl/_rels/workbook.xml.rels"], {
    Relationship: ({ Id, Target }) => pathsById.set(Id, posix.resolve("/xl", Target).slice(1)),
  });
  const entries = [];
  visitElements(parts["xl/workbook.xml"], {
    sheet(attributes) {
      const idName = Object.keys(attributes).find((name) => name.endsWith(":id"));
      const isHidden = ["hidden", "veryHidden"].includes(attributes.state);
      entries.push({ path: pathsById.get(attributes[idName]), isHidden });
    },
  });
  return entries;
}

function parseCellAddress(address) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  const columnNumber = [...letters].reduce(
    (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return { rowNumber: Number(digits), columnNumber };
}

function scanSheet(xmlBytes, formatsByStyleIndex) {
  const formatsByPosition = new Map();
  let cell;
  let lastRowNumber = 0;
  let rowCount = 0;
  let columnCount = 0;

  function recordValue() {
    const { rowNumber, columnNumber } = parseCellAddress(cell.r);
    rowCount = Math.max(rowCount, rowNumber);
    columnCount = Math.max(columnCount, columnNumber);
    const format = formatsByStyleIndex[cell.s];
    if (format) formatsByPosition.set(`${rowNumber - 1}:${columnNumber - 1}`, format);
  }

  visitElements(xmlBytes, {
    row(attributes) {
      lastRowNumber = Math.max(lastRowNumber, Number(attributes.r ?? 0));
    },
    c(attributes) {
      cell = attributes;
    },
    v: recordValue,
    is: recordValue,
  });
  return {
    lastRowNumber,
    cellCount: rowCount * columnCount,
    getNumberFormat: (rowIndex, columnIndex) => formatsByPosition.get(`${rowIndex}:${columnIndex}`),
  };
}

/**
 * What read-excel-file does not report about each sheet, in the workbook's order: `isHidden`, and
 * `getNumberFormat`, which tells 15% from 0.15 and code 001 from 1. Throws for too many cells.
 */
export function scanWorkbook(parts) {
  const formatsByStyleIndex = readFormatsByStyleIndex(parts);
  let cellCount = 0;
  return readSheetEntries(parts).map(({ path, isHidden }) => {
    const sheet = scanSheet(parts[path], formatsByStyleIndex);
    cellCount += Math.max(sheet.cellCount, sheet.lastRowNumber);
    if (cellCount > MAX_CELL_COUNT || sheet.lastRowNumber > SPREADSHEET_LIMITS.rowCount) {
      throw new AppError(
        "rate_workbook_too_large",
        `The workbook spans ${cellCount} cells or more`,
      );
    }
    return { isHidden, getNumberFormat: sheet.getNumberFormat };
  });
}
