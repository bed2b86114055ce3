import { RATE_FIELDS } from "@threadmark/domain";
import { pick, range } from "es-toolkit";
import { getCell } from "./file/cells.js";
import { planRateImport } from "./planRateImport.js";
import { listCurrentRates } from "./rateDocuments.js";

const MAX_LISTED_ROWS = 1000;
const MAX_LISTED_COLUMNS = 52;
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_VALUE_COUNT = 3;
const MAX_TEXT_LENGTH = 160;

function describeRate(rate) {
  if (!rate) return null;
  return Object.fromEntries(
    RATE_FIELDS.map((field) => [field, rate[field].slice(0, MAX_TEXT_LENGTH)]),
  );
}

function describeChange({ before, after }) {
  return { before: describeRate(before), after: describeRate(after) };
}

function describeRefusedRow(row) {
  return { ...pick(row, ["row_number", "error_code"]), rate: describeRate(row.rate) };
}

function summarizeRows(rows, describeRow) {
  return { count: rows.length, rows: rows.slice(0, MAX_LISTED_ROWS).map(describeRow) };
}

/** Each column that holds something, with its title and first values for the user to choose by. */
function describeColumns({ rows }, headerRow) {
  const sampleRows = rows
    .filter((row) => row.number > (headerRow?.number ?? 0))
    .slice(0, SAMPLE_ROW_COUNT);
  const getText = (row, index) => getCell(row, index).text.slice(0, MAX_TEXT_LENGTH);
  return range(MAX_LISTED_COLUMNS)
    .map((index) => ({
      index,
      title: headerRow ? getText(headerRow, index) : "",
      samples: sampleRows
        .map((row) => getText(row, index))
        .filter(Boolean)
        .slice(0, SAMPLE_VALUE_COUNT),
    }))
    .filter(({ title, samples }) => title || samples.length > 0);
}

/** What importing `analysis` (from `analyzeRateFile`) would do. Writes nothing. */
export async function previewRateImport(context, analysis) {
  const { sheets, sheetIndex, headerRow, columnIndexes, rates, refusedRows } = analysis;
  const plan = planRateImport(await listCurrentRates(context), analysis);
  return {
    sheet_names: sheets.map((sheet) => sheet.name),
    sheet_index: sheetIndex,
    columns: describeColumns(sheets[sheetIndex], headerRow),
    column_indexes: columnIndexes,
    added: summarizeRows(plan.added, describeChange),
    changed: summarizeRows(plan.changed, describeChange),
    missing: summarizeRows(plan.missing, describeChange),
    refused: summarizeRows(refusedRows, describeRefusedRow),
    unchanged_count: rates.length - plan.added.length - plan.changed.length,
    plan_hash: plan.hash,
  };
}
