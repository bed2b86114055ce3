import { AppError, hasRequiredColumns } from "@threadmark/domain";
import { analyzeRateFile } from "./file/analyzeRateFile.js";

/**
 * The `rates` of a CSV or XLSX schedule, and the `row_errors` of the rows that it refuses.
 * `columnIndexes` is `{ code, description, unit, unit_price }`, zero-based; without it the header
 * must name the columns.
 */
export async function parseRateFile(bytes, { columnIndexes, sheetIndex } = {}) {
  const analysis = await analyzeRateFile(bytes, { columnIndexes, sheetIndex });
  if (!hasRequiredColumns(analysis.columnIndexes)) {
    throw new AppError(
      "rate_columns_required",
      "No header names the code, description and unit_price columns; pass columnIndexes",
    );
  }
  return {
    rates: analysis.rates,
    row_errors: analysis.refusedRows.map(({ row_number, error_code }) => ({
      row_number,
      error_code,
    })),
  };
}
