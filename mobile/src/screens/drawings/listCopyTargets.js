import {
  compareText,
  hasSameAspectRatio,
  isDrawingExpired,
  isDrawingInUse,
} from "@threadmark/domain";
import { keyBy } from "es-toolkit";

/**
 * The site's other drawings, as a section for each building with the source's first. A row is
 * `{ id, label, name, level, is_expired, has_other_shape }`.
 */
export function listCopyTargets({ buildings, floors, drawings, drawing: source }, now) {
  const floorsById = keyBy(floors, (floor) => floor.id);
  const targets = drawings
    .filter(
      (drawing) =>
        drawing.id !== source.id && isDrawingInUse(drawing) && floorsById[drawing.floor_id],
    )
    .map((drawing) => ({
      id: drawing.id,
      building_id: drawing.building_id,
      label: floorsById[drawing.floor_id].name,
      name: drawing.name,
      level: floorsById[drawing.floor_id].level,
      is_expired: isDrawingExpired(drawing, now),
      has_other_shape: !hasSameAspectRatio(source, drawing),
    }))
    .sort((left, right) => left.level - right.level || compareText(left.name, right.name));
  const getRank = (building) => Number(building.id !== source.building_id);
  return [...buildings]
    .sort((left, right) => getRank(left) - getRank(right) || compareText(left.name, right.name))
    .map(({ id, name }) => ({
      title: name,
      rows: targets.filter((target) => target.building_id === id),
    }));
}
