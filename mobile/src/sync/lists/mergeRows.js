import { isEqual } from "es-toolkit";

// Both keep the identity of unchanged rows, and of an unchanged list, so that React skips them.

function isSameList(left, right) {
  return left.length === right.length && left.every((row, index) => row === right[index]);
}

export function replaceRows(currentRows, nextRows) {
  const currentById = new Map(currentRows.map((row) => [row.id, row]));
  const rows = nextRows.map((row) =>
    isEqual(currentById.get(row.id), row) ? currentById.get(row.id) : row,
  );
  return isSameList(rows, currentRows) ? currentRows : rows;
}

/** Applies changed rows, dropping those that no longer match. An older copy never wins. */
export function mergeChangedRows(currentRows, changedRows, belongsInList) {
  if (changedRows.length === 0) return currentRows;
  const rowsById = new Map(currentRows.map((row) => [row.id, row]));
  for (const row of changedRows) {
    const currentRow = rowsById.get(row.id);
    if (currentRow?.updated_at > row.updated_at || isEqual(currentRow, row)) continue;
    if (belongsInList(row)) rowsById.set(row.id, row);
    else rowsById.delete(row.id);
  }
  const rows = [...rowsById.values()];
  return isSameList(rows, currentRows) ? currentRows : rows;
}

/** The rows of both lists. Of two copies, that of `otherRows` wins only when it is later. */
export function selectLatestRows(rows, otherRows) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const row of otherRows) {
    if (!rowsById.has(row.id) || row.updated_at > rowsById.get(row.id).updated_at) {
      rowsById.set(row.id, row);
    }
  }
  return [...rowsById.values()];
}
