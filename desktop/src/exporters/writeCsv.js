import Papa from "papaparse";

// Excel reads a file without a byte order mark in the system's code page.
const BYTE_ORDER_MARK = "\uFEFF";
// Papa Parse's own pattern misses a formula that has a line break in it.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function writeCsv({ columns, rows }) {
  const headers = columns.map((column) => column.header);
  const text = Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN });
  return new Blob([BYTE_ORDER_MARK, text], { type: "text/csv;charset=utf-8" });
}
