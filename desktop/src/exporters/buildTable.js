import { getLocalDateTime } from "@threadmark/domain";

function convertValue(type, value, timeZone) {
  if (value === null || value === undefined || value === "") return null;
  if (type === "number" || type === "money") return Number(value);
  if (type !== "instant") return value;
  const { date, time } = getLocalDateTime(value, timeZone);
  return `${date} ${time}`;
}

/**
 * A table for `writeCsv` or `writeXlsx`. A column is `[header, type, getValue]`, where `type` is
 * "text", "number", "money", "date" or "instant". Instants become wall-clock time in `timeZone`.
 */
export function buildTable(name, columns, items, timeZone) {
  return {
    name,
    columns: columns.map(([header, type]) => ({ header, type })),
    rows: items.map((item) =>
      columns.map(([, type, getValue]) => convertValue(type, getValue(item), timeZone)),
    ),
  };
}

/** Where a pin is, for items that `getRow` maps to a pin row. */
export function listLocationColumns(getRow) {
  return [
    ["Asset", "text", (item) => getRow(item).asset_ref],
    ["Description", "text", (item) => getRow(item).description],
    ["Site", "text", (item) => getRow(item).site_name],
    ["Building", "text", (item) => getRow(item).building_name],
    ["Floor", "text", (item) => getRow(item).floor_name],
  ];
}
