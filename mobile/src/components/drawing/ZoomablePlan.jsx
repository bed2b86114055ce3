import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../styles/index.js";
import { buildFrame } from "./planGeometry.js";
import PlanSurface from "./PlanSurface.jsx";

const NO_PINS = [];

/**
 * A plan to pinch, pan and double-tap, with its pins clustered. It fills its parent.
 *
 * - `plan`: `{ width_px, height_px }`. `uri`: its image.
 * - `pins`: keep the array's identity between renders. `today` adds the overdue flag.
 * - `activePin`: highlighted, and brought into view when its id changes. With `is_provisional`, it is
 *   being placed; with `is_new` too, the zoom is left alone.
 * - `onPressPin(pin)`, `onPressOverlap(pins)`, `onPressPlan(position)` (null when off the plan).
 * - `ref`: `zoomBy(factor)`, `fitPlan()`, `locatePin(pin)` and `getCenterPosition()`.
 */
export default function ZoomablePlan({ plan, pins = NO_PINS, style, ...surfaceProps }) {
  const { colors } = useAppTheme();
  const [viewport, setViewport] = useState(null);
  const { width_px, height_px } = plan;
  const frame = useMemo(
    () => viewport && buildFrame({ width_px, height_px }, viewport),
    [width_px, height_px, viewport],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is hidden under another may be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setViewport(layout);
  }

  return (
    <View
      testID="plan"
      style={[styles.viewport, { backgroundColor: colors.page }, style]}
      onLayout={handleLayout}
    >
      {frame && (
        <PlanSurface key={`${width_px}x${height_px}`} frame={frame} pins={pins} {...surfaceProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
