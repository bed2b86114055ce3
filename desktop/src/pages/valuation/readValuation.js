import {
  buildingPinsQuery,
  periodHistoriesQuery,
  periodPricesQuery,
  sitesQuery,
} from "@threadmark/api";
import { buildPinRow, buildValuation, getPeriodBounds } from "@threadmark/domain";
import { uniq, uniqBy } from "es-toolkit";
import { readCatalog, readForSites } from "../../data/readCatalog.js";
import { readForBuildings } from "../../data/readPinDocuments.js";

/** Work stays payable after its pin or site is archived, so nothing archived is left out. */
export async function readValuation(readList, { site_id: siteId, timeZone, ...period }) {
  const sites = await readList(sitesQuery);
  const siteIds = sites.map((site) => site.id).filter((id) => !siteId || id === siteId);
  const bounds = getPeriodBounds(period, timeZone);
  const prices = await readForSites(readList, periodPricesQuery, siteIds, bounds);

  const pricedSiteIds = uniq(prices.map((price) => price.site_id));
  const pricedBuildings = uniqBy(prices, (price) => price.building_id).map(
    ({ site_id, building_id }) => ({ site_id, id: building_id }),
  );
  const [catalog, histories, pins] = await Promise.all([
    readCatalog(readList, pricedSiteIds),
    readForSites(readList, periodHistoriesQuery, pricedSiteIds, bounds),
    readForBuildings(readList, buildingPinsQuery, pricedBuildings),
  ]);
  return buildValuation({
    prices,
    histories,
    pinRows: pins.map((pin) => buildPinRow(catalog, pin)),
  });
}
