import * as queries from "@threadmark/api";
import {
  buildCatalog,
  getDayEnd,
  groupHistoriesByPin,
  listPinRows,
  rewindPins,
} from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { readForBuildings } from "./readPinDocuments.js";

export async function readCatalog(readList) {
  const [sites, buildings, floors, drawings, templates] = await Promise.all([
    readList(queries.sitesQuery),
    readList(queries.reportBuildingsQuery),
    readList(queries.reportFloorsQuery),
    readList(queries.reportDrawingsQuery),
    readList(queries.templatesQuery),
  ]);
  return buildCatalog({ sites, buildings, floors, drawings, templates });
}

export function listScopeBuildings(catalog, { site_id, building_id }) {
  return catalog.buildings.filter(
    (building) =>
      (!site_id || building.site_id === site_id) && (!building_id || building.id === building_id),
  );
}

async function readPinChanges(readList, buildings, startAt) {
  const lists = uniq(buildings.map((building) => building.site_id)).map((site_id) =>
    readList(queries.pinChangesQuery, { site_id, start_at: startAt }),
  );
  return (await Promise.all(lists)).flat();
}

/**
 * `{ catalog, rows, historiesByPin }` for a site or building, or for all. Histories are read only
 * for `as_at` or `withHistories`; otherwise `historiesByPin` is null.
 */
export async function readPinRows(readList, { as_at: asAt, withHistories, timeZone, ...scope }) {
  const catalog = await readCatalog(readList);
  const buildings = listScopeBuildings(catalog, scope);
  const [storedPins, histories, laterEvents] = await Promise.all([
    readForBuildings(readList, queries.buildingPinsQuery, buildings),
    asAt || withHistories
      ? readForBuildings(readList, queries.buildingHistoriesQuery, buildings)
      : null,
    asAt && readPinChanges(readList, buildings, getDayEnd(asAt, timeZone)),
  ]);
  const historiesByPin = histories && groupHistoriesByPin(histories, { asAt, timeZone });
  const pins = asAt
    ? rewindPins(storedPins, { asAt, timeZone, historiesByPin, laterEvents })
    : storedPins;
  return { catalog, rows: listPinRows(catalog, pins), historiesByPin };
}
