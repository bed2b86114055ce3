import {
  buildingQuery,
  drawingQuery,
  floorDrawingsQuery,
  floorQuery,
  siteBuildingsQuery,
  siteDrawingsQuery,
  siteFloorsQuery,
} from "@threadmark/api";
import { combineLists, useList } from "./useList.js";
import { useListPart } from "./useListPart.js";
import { useSite } from "./useSite.js";

function useLocation(query, wholeQuery, { site_id, id }) {
  return useListPart(query, id ? { site_id, id } : null, { wholeQuery, field: "id" });
}

/** `useList` for one floor's drawings. Without a `floor_id` it reads nothing. */
export function useFloorDrawings({ site_id, floor_id }) {
  return useListPart(floorDrawingsQuery, floor_id ? { site_id, floor_id } : null, {
    wholeQuery: siteDrawingsQuery,
    field: "floor_id",
  });
}

/** The lists of one drawing or one floor, with the locations above it. */
function useBranchLists({ site_id, floor_id, drawing_id }) {
  const oneDrawing = useLocation(drawingQuery, siteDrawingsQuery, { site_id, id: drawing_id });
  const floorDrawings = useFloorDrawings(drawing_id ? {} : { site_id, floor_id });
  const [drawing] = oneDrawing.rows;
  const floors = useLocation(floorQuery, siteFloorsQuery, {
    site_id,
    id: drawing?.floor_id ?? floor_id,
  });
  const buildings = useLocation(buildingQuery, siteBuildingsQuery, {
    site_id,
    id: (drawing ?? floors.rows[0])?.building_id,
  });
  return { buildings, floors, drawings: drawing_id ? oneDrawing : floorDrawings };
}

function useSiteLists(params) {
  return {
    buildings: useList(siteBuildingsQuery, params),
    floors: useList(siteFloorsQuery, params),
    drawings: useList(siteDrawingsQuery, params),
  };
}

const findById = (rows, id) => rows.find((row) => row.id === id);

/**
 * The `site`, `building`, `floor` and `drawing` that the ids name or imply, and their `list` state.
 * `buildings`, `floors` and `drawings`, archived ones included, are the whole site's. Given a
 * `floor_id` or `drawing_id`, they are only that location and those above and below it.
 */
export function useSiteHierarchy({ site_id, building_id, floor_id, drawing_id }) {
  const isBranch = Boolean(floor_id || drawing_id);
  const { site, list: siteList } = useSite(site_id);
  const branchLists = useBranchLists({ site_id, floor_id, drawing_id });
  const siteLists = useSiteLists(site_id && !isBranch ? { site_id } : null);
  const { buildings, floors, drawings } = isBranch ? branchLists : siteLists;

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
