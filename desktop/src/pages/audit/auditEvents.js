import * as queries from "@threadmark/api";
import {
  formatAuditAction,
  getPeriodBounds,
  getScopeName,
  listAuditChanges,
  matchesSearch,
} from "@threadmark/domain";
import { compact, uniq } from "es-toolkit";
import { readCatalog } from "../../data/readCatalog.js";
import { buildTable } from "../../exporters/buildTable.js";

// Each site takes three queries, so beyond a page of events the whole catalog is quicker.
const MAX_SITES_READ_SINGLY = queries.LATEST_EVENT_COUNT;

function getEventsQuery({ site_id, isLatestOnly }) {
  if (site_id) return isLatestOnly ? queries.siteLatestEventsQuery : queries.sitePeriodEventsQuery;
  return isLatestOnly ? queries.latestEventsQuery : queries.periodEventsQuery;
}

/** The sites whose locations `events` name, or null for all. */
function listEventSiteIds(events) {
  // A change of role or sites ends drawing grants, and its event does not say on which sites.
  if (events.some((event) => !event.site_id && event.before?.drawing_ids)) return null;
  const siteIds = uniq(compact(events.map((event) => event.site_id)));
  return siteIds.length > MAX_SITES_READ_SINGLY ? null : siteIds;
}

/**
 * `{ catalog, events, isPartial }` for the dates `from` and `to`, latest first. With `isLatestOnly`
 * it reads one page, and `isPartial` says that the period may hold more.
 */
export async function readAuditEvents(readList, { site_id, isLatestOnly, timeZone, ...period }) {
  const query = getEventsQuery({ site_id, isLatestOnly });
  const events = await readList(query, { site_id, ...getPeriodBounds(period, timeZone) });
  const catalog = await readCatalog(readList, listEventSiteIds(events));
  const namedEvents = events.map((event) => ({
    ...event,
    location_name:
      event.site_id && getScopeName(catalog, catalog.byId.drawings[event.drawing_id] ?? event),
  }));
  return { catalog, events: namedEvents, isPartial: events.length === query.limit };
}

export function filterAuditEvents(events, { person_id, action, search }) {
  return events.filter(
    (event) =>
      (!person_id || event.actor_id === person_id) &&
      (!action || event.action === action) &&
      (!search || matchesSearch(search, event.entity_label)),
  );
}

export function buildAuditTable(events, context) {
  const columns = [
    ["When", "instant", (event) => event.occurred_at],
    ["Who", "text", (event) => event.actor_name],
    ["Action", "text", (event) => formatAuditAction(event.action)],
    ["Record", "text", (event) => event.entity_label],
    ["Location", "text", (event) => event.location_name],
    ["Changes", "text", (event) => listAuditChanges(event, context).join("; ")],
    ["Chain entry", "number", (event) => event.sequence],
    ["Hash", "text", (event) => event.hash],
  ];
  return buildTable("Audit trail", columns, events, context.timeZone);
}
