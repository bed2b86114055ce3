import { isEqual } from "es-toolkit";
import { memo } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { FIXED_COLORS } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import ClusterMarker from "./ClusterMarker.jsx";
import { describeMarker } from "./markerAppearance.js";
import {
  LABEL_HEIGHT,
  LABEL_MAX_WIDTH,
  LABEL_OFFSETS,
  MARKER_TARGET_SIZE,
} from "./markerLayout.js";
import PinMarker from "./PinMarker.jsx";
import { getPoint } from "./planGeometry.js";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];
const TARGET_RADIUS = MARKER_TARGET_SIZE / 2;
const PRESSED_SCALE = 1.25;

/**
 * Follows its position by translation alone, so it keeps its size and stays sharp. It is not a
 * Pressable, which measures a view where React last left it and so misses one that the UI thread has
 * moved. The plan finds the marker under a tap; `onActivate` serves screen readers.
 */
function PlanMarker({ marker, today, frame, liveCamera, touchPoint, onActivate }) {
  const { x, y, pin, isActive, labelSide } = marker;
  const pixelRatio = PixelRatio.get();

  const transformStyle = useAnimatedStyle(() => {
    const point = getPoint(frame, liveCamera.get(), { x, y });
    const touch = touchPoint.get();
    const isPressed = touch && Math.hypot(touch.x - point.x, touch.y - point.y) <= TARGET_RADIUS;
    return {
      transform: [
        { translateX: Math.round(point.x * pixelRatio) / pixelRatio },
        { translateY: Math.round(point.y * pixelRatio) / pixelRatio },
        { scale: isPressed ? PRESSED_SCALE : 1 },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      testID="plan-marker"
      role="button"
      aria-label={describeMarker(marker, today)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(marker)}
      style={[styles.target, isActive && styles.active, transformStyle]}
    >
      {pin ? (
        <PinMarker pin={pin} today={today} isActive={isActive} />
      ) : (
        <ClusterMarker pinCount={marker.pinCount} defectCount={marker.defectCount} />
      )}
      {labelSide && (
        <View
          style={[
            styles.labelRow,
            { top: TARGET_RADIUS + LABEL_OFFSETS[labelSide] },
            isActive && styles.activeLabelRow,
          ]}
        >
          <View style={styles.label}>
            <AppText
              variant="captionStrong"
              tone="onSolid"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.labelText}
            >
              {pin.asset_ref}
            </AppText>
          </View>
        </View>
      )}
    </Animated.View>
  );
}

// Each layout builds new marker objects, most of them equal to the last.
export default memo(PlanMarker, (previous, next) =>
  Object.keys(next).every((name) =>
    name === "marker" ? isEqual(previous.marker, next.marker) : previous[name] === next[name],
  ),
);

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    top: -TARGET_RADIUS,
    left: -TARGET_RADIUS,
    width: MARKER_TARGET_SIZE,
    height: MARKER_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  active: { zIndex: 1 },
  labelRow: {
    position: "absolute",
    left: TARGET_RADIUS - LABEL_MAX_WIDTH / 2,
    width: LABEL_MAX_WIDTH,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  activeLabelRow: { marginTop: 5 },
  label: {
    maxWidth: LABEL_MAX_WIDTH,
    paddingHorizontal: 6,
    borderRadius: 5,
    backgroundColor: FIXED_COLORS.scrim,
  },
  labelText: { fontSize: 12, lineHeight: LABEL_HEIGHT },
});
