// A sheet is `{ name, isHidden, delimiter, rows }`, and a row is `{ number, cells }`; blank rows
// are left out. A cell is `{ text }`, with `decimal` when the file stores a number and `isDate` when
// it stores a date.

/** The most that Excel can hold, so a larger table did not come from a spreadsheet. */
export const SPREADSHEET_LIMITS = { rowCount: 1_048_576, columnCount: 16_384 };

export const BLANK_CELL = { text: "" };

/** A cell without line breaks, repeated spaces or invisible characters. */
export function createTextCell(rawText) {
  const text = rawText
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .normalize("NFC")
    .trim();
  return text === "" ? BLANK_CELL : { text };
}

export function isBlankCell(cell) {
  return cell.text === "";
}

/** `columnIndex` is null for a column that the sheet lacks. */
export function getCell(row, columnIndex) {
  return row.cells[columnIndex] ?? BLANK_CELL;
}
