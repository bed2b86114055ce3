import * as queries from "@threadmark/api";
import { parseReportFilters } from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { readForSites } from "./readCatalog.js";
import { readComplianceReport } from "./readComplianceReport.js";
import { readForBuildings } from "./readPinDocuments.js";

/** A building's report, and as `record` every stored document about it, archived or not. */
export async function readHandover(context, building, { withPrices }) {
  const { readList } = context;
  const { site_id } = building;
  const filters = parseReportFilters({ site_id, building_id: building.id });
  const report = await readComplianceReport(context, filters, { format: "pdf", withPrices });
  const { byId } = report.catalog;
  const listInBuilding = (documents) =>
    Object.values(documents).filter((document) => document.building_id === building.id);
  const readBuilding = (query) => readForBuildings(readList, query, [building]);
  const drawings = listInBuilding(byId.drawings);

  const [pins, histories, media, tags, prices, documents, ...eventLists] = await Promise.all([
    readBuilding(queries.buildingPinsQuery),
    readBuilding(queries.buildingHistoriesQuery),
    readBuilding(queries.buildingMediaQuery),
    readBuilding(queries.buildingTagsQuery),
    withPrices ? readBuilding(queries.buildingPricesQuery) : [],
    readForSites(readList, queries.reportDocumentsQuery, [null, site_id]),
    ...drawings.map(({ id }) => readList(queries.drawingEventsQuery, { site_id, drawing_id: id })),
  ]);
  const templateIds = uniq([...pins, ...histories].map((document) => document.template_id));

  return {
    report,
    record: {
      site: byId.sites[site_id],
      building,
      floors: listInBuilding(byId.floors),
      drawings,
      templates: templateIds.flatMap((id) => byId.templates[id] ?? []),
      pins,
      // A tag that has left its pin stays as a document without one.
      tags: tags.filter((tag) => tag.pin_id !== null),
      histories,
      media,
      ...(withPrices && { history_prices: prices }),
      audit_events: eventLists.flat(),
      documents: documents.filter((document) => !document.archived),
    },
  };
}
