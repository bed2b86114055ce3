import { compareText, formatCount, getFloorCode, isDrawingInUse } from "@threadmark/domain";
import { countBy } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import OptionSheet from "../../components/dialogs/OptionSheet.jsx";
import AttentionBadges from "../../components/ui/AttentionBadges.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { usePinSummaries } from "../../hooks/usePinSummaries.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";

/** `{ floor, drawing }` for each drawing in use in the open drawing's building, top floor first. */
function listBuildingDrawings({ drawings, floors }, openDrawing) {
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

export default function FloorSheet({ building, drawing, onSelect, onDismiss }) {
  const hierarchy = useSiteHierarchy({ site_id: drawing.site_id });
  const rows = listBuildingDrawings(hierarchy, drawing);
  const { getSummary } = usePinSummaries(drawing.site_id);
  const drawingCounts = countBy(rows, (row) => row.floor.id);

  function buildOption(row) {
    const summary = getSummary("drawing_id", row.drawing.id);
    const isOpen = row.drawing.id === drawing.id;
    return {
      value: row.drawing.id,
      label: row.floor.name,
      description: drawingCounts[row.floor.id] > 1 ? row.drawing.name : undefined,
      accessibilityHint: `${row.drawing.name}, ${formatCount(summary.defect, "defect")}, ${summary.overdue} overdue`,
      leading: (
        <IconTile
          text={getFloorCode(row.floor.level)}
          tone={isOpen ? "primary" : "neutral"}
          solid={isOpen}
        />
      ),
      trailing: (
        <View style={styles.badges}>
          <AttentionBadges summary={summary} />
        </View>
      ),
    };
  }

  return (
    <OptionSheet
      visible
      title="Switch floor"
      subtitle={building?.name}
      list={hierarchy.list}
      options={rows.map(buildOption)}
      value={drawing.id}
      onSelect={onSelect}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({ badges: { maxWidth: "55%", alignItems: "flex-end", gap: 2 } });
