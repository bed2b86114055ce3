import { compareText } from "@threadmark/domain";

// Instants and dates sort as plain strings, which is exact and far quicker than a collator.
const DATE_FIELD_PATTERN = /_(at|on|due)$/;

/** A sort is a field name, with "-" before it for descending order. */
export function parseSort(sort) {
  return { field: sort?.replace(/^-/, "") ?? null, direction: sort?.startsWith("-") ? -1 : 1 };
}

/** A stable sort that puts empty values last. Without `sort`, `rows` keep their order. */
export function sortRows(rows, sort) {
  const { field, direction } = parseSort(sort);
  if (!field) return rows;
  const isDateField = DATE_FIELD_PATTERN.test(field);

  function compareValues(left, right) {
    if (left === right) return 0;
    if (left === null || right === null) return left === null ? 1 : -1;
    if (typeof left === "string" && !isDateField) return direction * compareText(left, right);
    return left < right ? -direction : direction;
  }
  return rows.toSorted((left, right) => compareValues(left[field] ?? null, right[field] ?? null));
}
