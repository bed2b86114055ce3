import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RoundButton from "../../components/ui/RoundButton.jsx";
import { SIZES, SPACING } from "../../styles/index.js";

const ZOOM_STEP = 2;

/** Everything that floats over the plan. Touches between the controls reach the plan. */
export default function PlanControls({
  planRef,
  chips,
  notice,
  panel,
  isFiltered,
  isPlacingPin,
  onDropPin,
  onSearch,
  onOpenFilters,
  onSwitchFloor,
}) {
  const { bottom } = useSafeAreaInsets();
  const zoomButtons = (
    <>
      <RoundButton
        icon="fit-to-screen-outline"
        label="Fit plan to screen"
        onPress={() => planRef.current?.fitPlan()}
      />
      <RoundButton
        icon="minus"
        label="Zoom out"
        onPress={() => planRef.current?.zoomBy(1 / ZOOM_STEP)}
      />
      <RoundButton icon="plus" label="Zoom in" onPress={() => planRef.current?.zoomBy(ZOOM_STEP)} />
    </>
  );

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
        {isPlacingPin && zoomButtons}
      </View>
      {panel || (
        <>
          <View style={styles.notice}>{notice}</View>
          <View style={[styles.bottomRow, { marginBottom: bottom }]}>
            {zoomButtons}
            {onDropPin && (
              <RoundButton
                selected
                icon="map-marker-plus-outline"
                label="Drop a pin"
                style={styles.dropButton}
                onPress={onDropPin}
              />
            )}
          </View>
        </>
      )}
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
  notice: { paddingHorizontal: SPACING.md, pointerEvents: "box-none" },
  dropButton: { marginLeft: "auto" },
  bottomRow: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: "box-none",
  },
});
