import { z } from "zod";
import { addCalendarDays } from "../calendar/calendarDates.js";
import { formatDate } from "../calendar/dateFormatting.js";
import { idSchema } from "../errors/parseInput.js";
import { DUE_SOON_DAYS, isPinOverdue } from "../pins/pinState.js";
import { formatCount, matchesSearch } from "../vocabulary/formatting.js";
import {
  DISCIPLINE_LABELS,
  DISCIPLINES,
  PIN_STATUS_LABELS,
  PIN_STATUSES,
} from "../vocabulary/labels.js";
import { formatMonth, getDayEnd, getDayStart, getMonth, isReportDate } from "./reportPeriods.js";

export const DUE_FILTER_LABELS = {
  overdue: "Overdue",
  due_soon: `Due in ${DUE_SOON_DAYS} days`,
  in_date: "In date",
};

const PIN_FIELD_FILTERS = [
  "site_id",
  "building_id",
  "floor_id",
  "discipline",
  "template_family_id",
  "status",
];

const makeOptional = (schema) => schema.nullable().catch(null);
const optionalIdSchema = makeOptional(idSchema);
const optionalDateSchema = makeOptional(z.string().refine(isReportDate));

const filtersSchema = z.object({
  site_id: optionalIdSchema,
  building_id: optionalIdSchema,
  floor_id: optionalIdSchema,
  template_family_id: optionalIdSchema,
  person_id: optionalIdSchema,
  pin_id: optionalIdSchema,
  discipline: makeOptional(z.enum(DISCIPLINES)),
  status: makeOptional(z.enum(PIN_STATUSES)),
  due: makeOptional(z.enum(Object.keys(DUE_FILTER_LABELS))),
  due_month: makeOptional(z.string().refine((month) => isReportDate(`${month}-01`))),
  from: optionalDateSchema,
  to: optionalDateSchema,
  as_at: optionalDateSchema,
  action: makeOptional(z.string()),
  search: makeOptional(z.string()),
  sort: makeOptional(z.string()),
});

/** Every report's filters from a URL's parameters. One that is absent or malformed is null. */
export function parseReportFilters(parameters) {
  return filtersSchema.parse(parameters);
}

export function hasHistoryFilter({ from, to, person_id }) {
  return Boolean(from || to || person_id);
}

function createHistoryMatcher({ from, to, person_id }, timeZone) {
  const startAt = from && getDayStart(from, timeZone);
  const endAt = to && getDayEnd(to, timeZone);
  return (history) =>
    (!startAt || history.effective_at >= startAt) &&
    (!endAt || history.effective_at < endAt) &&
    (!person_id || history.created_by === person_id);
}

function createDueMatcher(due, reportDate) {
  const dueSoonDate = addCalendarDays(reportDate, DUE_SOON_DAYS);
  const isInDate = (row) => row.next_due !== null && !isPinOverdue(row, reportDate);
  return {
    overdue: (row) => isPinOverdue(row, reportDate),
    due_soon: (row) => isInDate(row) && row.next_due <= dueSoonDate,
    in_date: isInDate,
  }[due];
}

/** `historiesByPin` is needed only when `hasHistoryFilter(filters)`. */
export function filterPinRows(rows, filters, { reportDate, timeZone, historiesByPin }) {
  const matchers = PIN_FIELD_FILTERS.filter((field) => filters[field]).map(
    (field) => (row) => row[field] === filters[field],
  );
  if (filters.due) matchers.push(createDueMatcher(filters.due, reportDate));
  if (filters.due_month) {
    const isInDate = createDueMatcher("in_date", reportDate);
    matchers.push((row) => isInDate(row) && getMonth(row.next_due) === filters.due_month);
  }
  if (filters.search) {
    matchers.push((row) => matchesSearch(filters.search, row.asset_ref, row.description));
  }
  if (hasHistoryFilter(filters)) {
    const matchesHistory = createHistoryMatcher(filters, timeZone);
    matchers.push((row) => (historiesByPin[row.id] ?? []).some(matchesHistory));
  }
  return rows.filter((row) => matchers.every((matches) => matches(row)));
}

/**
 * Returns a function that picks which of a pin's histories an export shows: those that match the
 * filters, and always the one that sets its status. A correction shares its original's
 * `effective_at`, so the two are shown together.
 */
export function createHistorySelector(filters, { timeZone, isLatestOnly }) {
  const matchesHistory = createHistoryMatcher(filters, timeZone);
  return (row, histories) => {
    const matches = histories.filter(matchesHistory).slice(0, isLatestOnly ? 1 : undefined);
    const instants = new Set([row.last_history_at, ...matches.map((match) => match.effective_at)]);
    return histories.filter((history) => instants.has(history.effective_at));
  };
}

/** Never "All sites", which would be untrue of a member who is given only some. */
function describeVisibleSites(sites) {
  return sites.length === 1 ? sites[0].name : formatCount(sites.length, "site");
}

/** "Floor 4, Alder House, Riverside Estate", or "3 sites". */
export function getScopeName({ byId, sites }, { site_id, building_id, floor_id }) {
  const locations = [byId.floors[floor_id], byId.buildings[building_id], byId.sites[site_id]];
  return (
    locations.flatMap((location) => location?.name ?? []).join(", ") || describeVisibleSites(sites)
  );
}

/** The filters in force as `{ label, text }`, for the head of an export. */
export function describeReportFilters(filters, { catalog, personName }) {
  const getName = (documents, id) => id && documents[id]?.name;
  return [
    ["Site", getName(catalog.byId.sites, filters.site_id) ?? describeVisibleSites(catalog.sites)],
    ["Building", getName(catalog.byId.buildings, filters.building_id)],
    ["Floor", getName(catalog.byId.floors, filters.floor_id)],
    ["Discipline", DISCIPLINE_LABELS[filters.discipline]],
    ["Template", getName(catalog.templatesByFamily, filters.template_family_id)],
    ["Status", PIN_STATUS_LABELS[filters.status]],
    ["Due", DUE_FILTER_LABELS[filters.due]],
    ["Due in month", filters.due_month && formatMonth(filters.due_month)],
    ["Inspected from", filters.from && formatDate(filters.from)],
    ["Inspected to", filters.to && formatDate(filters.to)],
    ["Inspector", personName],
    ["Asset contains", filters.search],
    ["As at", filters.as_at && formatDate(filters.as_at)],
  ]
    .filter(([, text]) => text)
    .map(([label, text]) => ({ label, text }));
}
