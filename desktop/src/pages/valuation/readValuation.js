import { buildingPinsQuery, periodHistoriesQuery, periodPricesQuery } from "@threadmark/api";
import { buildPinRow, buildValuation, getPeriodBounds } from "@threadmark/domain";
import { uniq } from "es-toolkit";
import { readForBuildings } from "../../data/readPinDocuments.js";
import { readCatalog } from "../../data/readPinRows.js";

/** Work stays payable after its pin or site is archived, so nothing archived is left out. */
export async function readValuation(readList, { site_id: siteId, timeZone, ...period }) {
  const catalog = await readCatalog(readList);
  const siteIds = Object.keys(catalog.byId.sites).filter((id) => !siteId || id === siteId);
  const bounds = getPeriodBounds(period, timeZone);
  const readSites = async (query, ids) =>
    (await Promise.all(ids.map((site_id) => readList(query, { site_id, ...bounds })))).flat();

  const prices = await readSites(periodPricesQuery, siteIds);
  const buildings = uniq(prices.map((price) => catalog.byId.buildings[price.building_id]));
  const [histories, pins] = await Promise.all([
    readSites(periodHistoriesQuery, uniq(prices.map((price) => price.site_id))),
    readForBuildings(readList, buildingPinsQuery, buildings),
  ]);
  return buildValuation({
    prices,
    histories,
    pinRows: pins.map((pin) => buildPinRow(catalog, pin)),
  });
}
