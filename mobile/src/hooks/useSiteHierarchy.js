import { siteBuildingsQuery, siteDrawingsQuery, siteFloorsQuery } from "@threadmark/api";
import { combineLists, useList } from "./useList.js";
import { useSite } from "./useSite.js";

const findById = (rows, id) => rows.find((row) => row.id === id);

/**
 * A site's `buildings`, `floors` and `drawings`, archived ones included, and their combined `list`
 * state. Given a lower id, also that `drawing`, `floor` or `building` and those above it.
 */
export function useSiteHierarchy({ site_id, building_id, floor_id, drawing_id }) {
  const params = site_id ? { site_id } : null;
  const { site, list: siteList } = useSite(site_id);
  const buildings = useList(siteBuildingsQuery, params);
  const floors = useList(siteFloorsQuery, params);
  const drawings = useList(siteDrawingsQuery, params);

  const drawing = findById(drawings.rows, drawing_id);
  const floor = findById(floors.rows, drawing?.floor_id ?? floor_id);
  return {
    list: combineLists(siteList, buildings, floors, drawings),
    buildings: buildings.rows,
    floors: floors.rows,
    drawings: drawings.rows,
    site,
    building: findById(buildings.rows, floor?.building_id ?? building_id),
    floor,
    drawing,
  };
}
