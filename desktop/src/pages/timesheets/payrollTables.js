import {
  findEntryError,
  formatHours,
  getErrorMessage,
  isClockOutForgotten,
} from "@threadmark/domain";
import { buildTable } from "../../exporters/buildTable.js";

export const EXTENDED_HOURS = {
  standard_min: "Standard",
  overtime_min: "Overtime",
  travel_min: "Travel",
};

const buildHoursColumn = ([field, label]) => [
  `${label} hours`,
  "number",
  (item) => formatHours(item[field]),
];

export function describeUncountedEntry(entry) {
  if (entry.end_at !== null) {
    return getErrorMessage({ code: entry.validation_error ?? findEntryError(entry) });
  }
  return isClockOutForgotten(entry, new Date().toISOString())
    ? "Forgot to clock out"
    : "Still clocked in";
}

/** The table of `view`, "week" or "person", is first, because a CSV holds only the first. */
export function buildPayrollTables(payroll, { view, isExtended, timeZone }) {
  const { rows, people, days, uncounted_entries } = payroll;
  const hoursColumns = Object.entries({
    ...(isExtended && EXTENDED_HOURS),
    worked_min: "Total",
  }).map(buildHoursColumn);
  const listEntryColumns = (getEntry) => [
    ["Person", "text", (item) => getEntry(item).person_name],
    ["Site", "text", (item) => getEntry(item).site_name],
    ["Shift start", "instant", (item) => getEntry(item).start_at],
    ["Shift end", "instant", (item) => getEntry(item).end_at],
    ["Note", "text", (item) => getEntry(item).note],
  ];
  const personColumn = ["Person", "text", (row) => row.person_name];
  const totalColumns = [
    ...hoursColumns,
    ...(isExtended ? [buildHoursColumn(["approved_min", "Approved"])] : []),
    ["Total minutes", "number", (row) => row.worked_min],
  ];
  const weekColumns = [
    personColumn,
    ["Week starting", "date", (row) => row.week_start_on],
    ["Site", "text", (row) => row.site_name],
    ...totalColumns,
  ];
  const dayColumns = [
    ["Date", "date", (day) => day.date],
    ...listEntryColumns((day) => day.entry),
    ...hoursColumns,
    ...(isExtended ? [["Approved by", "text", (day) => day.entry.approved_by_name]] : []),
  ];
  const uncountedColumns = [
    ...listEntryColumns((entry) => entry),
    ["Reason", "text", describeUncountedEntry],
  ];
  const weekTable = buildTable("Payroll", weekColumns, rows);
  const personTable = buildTable("By person", [personColumn, ...totalColumns], people);
  return [
    ...(view === "week" ? [weekTable, personTable] : [personTable, weekTable]),
    buildTable("Days", dayColumns, days, timeZone),
    buildTable("Not counted", uncountedColumns, uncounted_entries, timeZone),
  ];
}
