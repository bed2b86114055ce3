import { drawingPinsQuery, pinQuery } from "@threadmark/api";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { getListKey } from "../sync/lists/listKeys.js";
import { useDrawingPins } from "./useDrawingPins.js";
import { useSession } from "./useSession.js";
import { useWorkspace } from "./useWorkspace.js";

/** Whether the drawing's pins are in memory or in storage; undefined until that is known. */
function useIsDrawingOnPhone({ site_id, drawing_id }) {
  const { lists } = useWorkspace();
  const { membership } = useSession();
  const key = getListKey({ query: drawingPinsQuery, params: { site_id, drawing_id }, membership });
  const isInMemory = useSelector((state) => Boolean(state.workspace.lists[key]?.rows));
  const [isStoredByDrawing, setIsStoredByDrawing] = useState({});

  useEffect(() => {
    if (!drawing_id || isInMemory) return;
    lists
      .isStored(drawingPinsQuery, { site_id, drawing_id })
      .catch(() => false)
      .then((isStored) => setIsStoredByDrawing({ [drawing_id]: isStored }));
  }, [lists, site_id, drawing_id, isInMemory]);

  return isInMemory || isStoredByDrawing[drawing_id];
}

/**
 * One `pin` as `useDrawingPins` gives it, and its `list` state. It comes from its drawing's pins when
 * those are on this phone, and is otherwise read alone. A null `pin_id` reads nothing.
 */
export function usePinRecord({ site_id, drawing_id, pin_id }) {
  const isDrawingOnPhone = useIsDrawingOnPhone({ site_id, drawing_id });
  const isPending = Boolean(pin_id) && isDrawingOnPhone === undefined;
  const { rows, ...list } = useDrawingPins(
    pin_id && !isPending ? { site_id, drawing_id, id: pin_id } : null,
    isDrawingOnPhone ? drawingPinsQuery : pinQuery,
  );
  return {
    pin: rows.find((row) => row.id === pin_id),
    list: isPending ? { ...list, status: "loading" } : list,
  };
}
