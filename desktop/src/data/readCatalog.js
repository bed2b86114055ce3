import * as queries from "@threadmark/api";
import { buildCatalog } from "@threadmark/domain";

export async function readForSites(readList, query, siteIds, params) {
  const lists = siteIds.map((site_id) => readList(query, { ...params, site_id }));
  return (await Promise.all(lists)).flat();
}

/**
 * The catalog (see `buildCatalog`) of every site and template, with the buildings, floors and
 * drawings of `siteIds` alone. Without `siteIds`, it has those of every site.
 */
export async function readCatalog(readList, siteIds) {
  const readLocations = (companyQuery, siteQuery) =>
    siteIds ? readForSites(readList, siteQuery, siteIds) : readList(companyQuery);
  const [sites, templates, buildings, floors, drawings] = await Promise.all([
    readList(queries.sitesQuery),
    readList(queries.templatesQuery),
    readLocations(queries.reportBuildingsQuery, queries.siteBuildingsQuery),
    readLocations(queries.reportFloorsQuery, queries.siteFloorsQuery),
    readLocations(queries.reportDrawingsQuery, queries.siteDrawingsQuery),
  ]);
  return buildCatalog({ sites, buildings, floors, drawings, templates });
}

export function listScopeBuildings(catalog, { site_id, building_id }) {
  return catalog.buildings.filter(
    (building) =>
      (!site_id || building.site_id === site_id) && (!building_id || building.id === building_id),
  );
}
