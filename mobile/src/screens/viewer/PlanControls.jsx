import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import RoundButton from "../../components/ui/RoundButton.jsx";
import { MAX_FIXED_FONT_SCALE, SIZES, SPACING } from "../../styles/index.js";
import ZoomButtons from "./ZoomButtons.jsx";

/**
 * Everything that floats over the plan. A `panel` replaces the `notice`, and a button is left out
 * when its handler is. Touches between the controls reach the plan.
 */
export default function PlanControls({
  planRef,
  chips,
  notice,
  panel,
  isFiltered,
  onDropPin,
  onSearch,
  onOpenFilters,
  onSwitchFloor,
}) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.overlay}>
      <View style={styles.chips}>{chips}</View>
      <View style={styles.stack}>
        {onSearch && <RoundButton icon="magnify" label="Search" onPress={onSearch} />}
        {onOpenFilters && (
          <RoundButton
            icon="filter-variant"
            label="Filters"
            selected={isFiltered}
            onPress={onOpenFilters}
          />
        )}
        {onSwitchFloor && (
          <RoundButton icon="layers-outline" label="Switch floor" onPress={onSwitchFloor} />
        )}
      </View>
      <View style={styles.bottomRow}>
        <ZoomButtons planRef={planRef} />
        {onDropPin && (
          <FloatingAction
            icon="map-marker-plus-outline"
            label="Drop a pin"
            maxFontScale={MAX_FIXED_FONT_SCALE}
            onPress={onDropPin}
          />
        )}
      </View>
      {panel || <View style={[styles.notice, { marginBottom: bottom }]}>{notice}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  chips: {
    position: "absolute",
    top: SPACING.md,
    left: SPACING.md,
    right: SIZES.target + SPACING.lg + SPACING.xs,
    alignItems: "flex-start",
    pointerEvents: "box-none",
  },
  stack: {
    position: "absolute",
    top: SPACING.md,
    right: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  bottomRow: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    padding: SPACING.md,
    pointerEvents: "box-none",
  },
  notice: { paddingHorizontal: SPACING.md, pointerEvents: "box-none" },
});
