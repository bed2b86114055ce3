import { canEditPins, isDrawingExpired, isDrawingInUse } from "@threadmark/domain";
import { partition } from "es-toolkit";
import { useCallback, useState } from "react";
import { useNow } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";

const SCOPE_FIELDS = ["building_id", "floor_id", "drawing_id"];

/**
 * The drawings of a building, floor or drawing that the user can inspect, and their pins. Render a
 * DrawingPinsLoader for each of `drawings`, with `setDrawingPins` as its `onChange`.
 */
export function useRoundCandidates(scope) {
  const { membership } = useSession();
  const now = useNow();
  const { list, site, building, floor, floors, drawings: siteDrawings } = useSiteHierarchy(scope);
  const [pinLists, setPinLists] = useState({});
  const setDrawingPins = useCallback(
    (drawingId, pinList) => setPinLists((current) => ({ ...current, [drawingId]: pinList })),
    [],
  );

  const scopeDrawings = siteDrawings.filter(
    (drawing) =>
      SCOPE_FIELDS.every((field) => !scope[field] || drawing[field] === scope[field]) &&
      isDrawingInUse(drawing) &&
      canEditPins(membership, drawing),
  );
  const [expiredDrawings, drawings] = partition(scopeDrawings, (drawing) =>
    isDrawingExpired(drawing, now),
  );
  const statuses = [list.status, ...drawings.map(({ id }) => pinLists[id]?.status ?? "loading")];

  return {
    title: [building?.name, floor?.name].filter(Boolean).join(", ") || site?.name,
    floors,
    drawings,
    pins: drawings.flatMap(({ id }) => pinLists[id]?.rows ?? []).filter((pin) => !pin.archived),
    isLoading: statuses.includes("loading"),
    isIncomplete: statuses.some((status) => status === "unavailable" || status === "error"),
    expiredCount: expiredDrawings.length,
    setDrawingPins,
  };
}
