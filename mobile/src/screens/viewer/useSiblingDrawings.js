import { buildingFirstDrawingsQuery, siteDrawingsQuery } from "@threadmark/api";
import { isDrawingInUse } from "@threadmark/domain";
import { useListPart } from "../../hooks/useListPart.js";
import { useFloorDrawings } from "../../hooks/useSiteHierarchy.js";

/** Whether another drawing is in use on the same floor, and in the same building. */
export function useSiblingDrawings({ id, site_id, building_id, floor_id }) {
  const floorDrawings = useFloorDrawings({ site_id, floor_id });
  const buildingDrawings = useListPart(
    buildingFirstDrawingsQuery,
    { site_id, building_id },
    { wholeQuery: siteDrawingsQuery, field: "building_id" },
  );
  const isSibling = (drawing) => drawing.id !== id && isDrawingInUse(drawing);
  return {
    hasFloorSibling: floorDrawings.rows.some(isSibling),
    hasBuildingSibling: buildingDrawings.rows.some(isSibling),
  };
}
