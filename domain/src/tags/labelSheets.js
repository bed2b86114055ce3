import { chunk } from "es-toolkit";

export const A4_SIZE_MM = { width: 210, height: 297 };

/** Whole pages of every sheet below. It bounds the PDF that a phone has to render at once. */
export const MAX_LABELS_PER_JOB = 504;

const COLUMN_GAP_MM = 2.54;

/** Avery's A4 layouts, which other makers share. Each grid is centred, with no gap between rows. */
export const LABEL_SHEETS = {
  L7160: { columnCount: 3, rowCount: 7, width: 63.5, height: 38.1 },
  L7163: { columnCount: 2, rowCount: 7, width: 99.1, height: 38.1 },
  L7165: { columnCount: 2, rowCount: 4, width: 99.1, height: 67.7 },
};

export function countLabelsPerPage(sheet) {
  return sheet.columnCount * sheet.rowCount;
}

/**
 * Pages of `{ label, x, y }`, with each label's top left corner in millimetres. `usedCount` labels
 * are already gone from the first sheet.
 */
export function placeLabelsOnPages(labels, sheet, usedCount = 0) {
  const { columnCount, rowCount, width, height } = sheet;
  const columnPitch = width + COLUMN_GAP_MM;
  const left = (A4_SIZE_MM.width - columnCount * columnPitch + COLUMN_GAP_MM) / 2;
  const top = (A4_SIZE_MM.height - rowCount * height) / 2;
  const slots = [...Array(usedCount).fill(null), ...labels];
  return chunk(slots, countLabelsPerPage(sheet)).map((pageSlots) =>
    pageSlots
      .map((label, index) => ({
        label,
        x: left + (index % columnCount) * columnPitch,
        y: top + Math.floor(index / columnCount) * height,
      }))
      .filter(({ label }) => label !== null),
  );
}
