import { drawingGrantsQuery, grantableOperativesQuery, memberGrantsQuery } from "@threadmark/api";
import { compareText, isDrawingInScope, isDrawingInUse } from "@threadmark/domain";
import { keyBy } from "es-toolkit";
import { useAction } from "./useAction.js";
import { useCommand } from "./useCommand.js";
import { combineLists, useList } from "./useList.js";
import { useSiteHierarchy } from "./useSiteHierarchy.js";

function listScopeDrawings({ buildings, floors, drawings }, scope) {
  const parentsById = keyBy([...buildings, ...floors], (parent) => parent.id);
  return drawings
    .filter((drawing) => isDrawingInUse(drawing) && isDrawingInScope(drawing, scope))
    .map((drawing) => ({
      ...drawing,
      building: parentsById[drawing.building_id],
      floor: parentsById[drawing.floor_id],
    }))
    .filter((drawing) => drawing.building && drawing.floor)
    .sort(
      (left, right) =>
        compareText(left.building.name, right.building.name) ||
        left.floor.level - right.floor.level ||
        compareText(left.name, right.name),
    );
}

/**
 * The `drawings` in use in `scope`, each with its `building` and `floor`, and the
 * `operatives` who may be granted them. `grantsByUserId` is filled only when there is one drawing.
 */
export function useDrawingAccess(scope) {
  const hierarchy = useSiteHierarchy(scope);
  const list = useList(grantableOperativesQuery, scope);
  const drawings = listScopeDrawings(hierarchy, scope);
  const grants = useList(drawingGrantsQuery, drawings.length === 1 ? drawings[0] : null);
  return {
    list: combineLists(hierarchy.list, list),
    scopeName: [hierarchy.building ?? hierarchy.site, hierarchy.floor, hierarchy.drawing]
      .filter(Boolean)
      .map((location) => location.name)
      .join(" · "),
    drawings,
    operatives: [...list.rows].sort((left, right) =>
      compareText(left.display_name, right.display_name),
    ),
    grantsByUserId: keyBy(grants.rows, (grant) => grant.user_id),
  };
}

/** A member's grants on one site, by drawing id. */
export function useMemberGrants({ user_id }, { site_id }) {
  return keyBy(useList(memberGrantsQuery, { site_id, user_id }).rows, (grant) => grant.drawing_id);
}

/** An action whose `run(isGranted)` grants or revokes the drawings in `scope` for `member`. */
export function useAccessChange({ user_id }, scope) {
  const grant = useCommand("grantDrawingAccess");
  const revoke = useCommand("revokeDrawingAccess");
  return useAction(async (isGranted) => {
    const { error } = await (isGranted ? grant : revoke).run({ ...scope, user_id });
    if (error) throw error;
  });
}
