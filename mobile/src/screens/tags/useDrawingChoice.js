import { sitesQuery } from "@threadmark/api";
import { compareText, isDrawingInUse } from "@threadmark/domain";
import { keyBy } from "es-toolkit";
import { useState } from "react";
import { useList } from "../../hooks/useList.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";

/** The chosen option's value, or the only option's. */
function resolveChoice(options, value) {
  if (options.some((option) => option.value === value)) return value;
  return options.length === 1 ? options[0].value : null;
}

function listDrawingOptions({ buildings, floors, drawings }) {
  const buildingsById = keyBy(buildings, ({ id }) => id);
  const floorsById = keyBy(floors, ({ id }) => id);
  return drawings
    .filter(isDrawingInUse)
    .map((drawing) => ({
      drawing,
      building: buildingsById[drawing.building_id],
      floor: floorsById[drawing.floor_id],
    }))
    .filter(({ building, floor }) => building && floor)
    .sort(
      (left, right) =>
        compareText(left.building.name, right.building.name) ||
        left.floor.level - right.floor.level,
    )
    .map(({ drawing, building, floor }) => ({
      value: drawing.id,
      label: `${building.name} · ${floor.name}`,
      description: drawing.name,
    }));
}

/**
 * A site and a drawing for the user to choose. `drawingScope` is null until both are. Unless
 * `isEnabled`, nothing is read.
 */
export function useDrawingChoice(initialScope, { isEnabled = true } = {}) {
  const [choice, setChoice] = useState(initialScope ?? {});
  const sites = useList(sitesQuery, isEnabled && !choice.site_id ? {} : null).rows.filter(
    (site) => !site.archived,
  );
  const onlySiteId = sites.length === 1 ? sites[0].id : null;
  const site_id = isEnabled ? (choice.site_id ?? onlySiteId) : null;
  const hierarchy = useSiteHierarchy({ site_id });
  const drawingOptions = listDrawingOptions(hierarchy);
  const drawing_id = resolveChoice(drawingOptions, choice.drawing_id);

  return {
    drawingScope: drawing_id && { site_id, drawing_id },
    list: hierarchy.list,
    siteField: {
      label: "Site",
      value: site_id,
      onChange: (value) => setChoice({ site_id: value }),
    },
    drawingField: {
      label: "Drawing",
      options: drawingOptions,
      value: drawing_id,
      disabled: !site_id,
      onChange: (value) => setChoice({ site_id, drawing_id: value }),
    },
  };
}
