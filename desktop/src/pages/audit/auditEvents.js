import { periodEventsQuery } from "@threadmark/api";
import {
  formatAuditAction,
  getPeriodBounds,
  getScopeName,
  listAuditChanges,
  matchesSearch,
} from "@threadmark/domain";
import { readCatalog } from "../../data/readPinRows.js";
import { buildTable } from "../../exporters/buildTable.js";

export async function readAuditEvents(readList, { timeZone, ...period }) {
  const [catalog, events] = await Promise.all([
    readCatalog(readList),
    readList(periodEventsQuery, getPeriodBounds(period, timeZone)),
  ]);
  const namedEvents = events.map((event) => ({
    ...event,
    location_name:
      event.site_id && getScopeName(catalog, catalog.byId.drawings[event.drawing_id] ?? event),
  }));
  return { catalog, events: namedEvents };
}

export function filterAuditEvents(events, { site_id, person_id, action, search }) {
  return events.filter(
    (event) =>
      (!site_id || event.site_id === site_id) &&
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
