import { compareText, formatCount, isDrawingInUse } from "@threadmark/domain";
import OptionSheet from "../../components/dialogs/OptionSheet.jsx";
import { usePinSummaries } from "../../hooks/usePinSummaries.js";

/** `{ floor, drawing }` for each drawing in use in the open drawing's building, top floor first. */
export function listBuildingDrawings({ drawing: openDrawing, drawings, floors }) {
  const floorsById = new Map(floors.map((floor) => [floor.id, floor]));
  return drawings
    .filter((drawing) => drawing.building_id === openDrawing.building_id && isDrawingInUse(drawing))
    .map((drawing) => ({ drawing, floor: floorsById.get(drawing.floor_id) }))
    .filter(({ floor }) => floor)
    .sort(
      (left, right) =>
        right.floor.level - left.floor.level || compareText(left.drawing.name, right.drawing.name),
    );
}

export default function FloorSheet({ building, rows, drawing, onSelect, onDismiss }) {
  const { getSummary } = usePinSummaries(drawing.site_id);

  function buildOption(row) {
    const summary = getSummary("drawing_id", row.drawing.id);
    const details = [
      row.drawing.name,
      summary?.defect > 0 && formatCount(summary.defect, "defect"),
      summary?.overdue > 0 && `${summary.overdue} overdue`,
    ];
    return {
      value: row.drawing.id,
      label: row.floor.name,
      description: details.filter(Boolean).join(" · "),
    };
  }

  return (
    <OptionSheet
      visible
      title="Switch floor"
      subtitle={building?.name}
      options={rows.map(buildOption)}
      value={drawing.id}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}
