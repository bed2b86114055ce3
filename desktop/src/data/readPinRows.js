import * as queries from "@threadmark/api";
import { getDayEnd, groupHistoriesByPin, listPinRows, rewindPins } from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { listScopeBuildings, readCatalog, readForSites } from "./readCatalog.js";
import { readForBuildings } from "./readPinDocuments.js";

function readPinChanges(readList, buildings, startAt) {
  const siteIds = uniq(buildings.map((building) => building.site_id));
  return readForSites(readList, queries.pinChangesQuery, siteIds, { start_at: startAt });
}

/**
 * `{ catalog, rows, historiesByPin }` for a site or building, or for all. Histories are read only
 * for `as_at` or `withHistories`; otherwise `historiesByPin` is null.
 */
export async function readPinRows(readList, { as_at: asAt, withHistories, timeZone, ...scope }) {
  const catalog = await readCatalog(readList, scope.site_id && [scope.site_id]);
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
