import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import PinMarker from "../../components/drawing/PinMarker.jsx";
import Icon from "../../components/ui/Icon.jsx";
import PressableArea from "../../components/ui/PressableArea.jsx";
import { useToday } from "../../hooks/useClock.js";
import { useFileUri } from "../../hooks/useFileUri.js";
import { FIXED_COLORS, RADIUS, SPACING, useAppTheme } from "../../styles/index.js";

const PLAN_LONG_SIDE = 640;
// In a shorter window, or with larger text, the plan would push the content below it off the screen.
const MIN_WINDOW_HEIGHT = 720;

/** The part of the plan around a pin, which is at its centre. Absent when the plan cannot be had. */
export default function PlanExcerpt({ drawing, pin, onPress }) {
  const { colors } = useAppTheme();
  const today = useToday();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const hasRoom = windowHeight / fontScale >= MIN_WINDOW_HEIGHT;
  const { uri, status } = useFileUri(hasRoom ? drawing.file_path : null);
  if (!hasRoom || (!uri && status !== "loading")) return null;

  const scale = PLAN_LONG_SIDE / Math.max(drawing.width_px, drawing.height_px);
  const [width, height] = [drawing.width_px * scale, drawing.height_px * scale];

  return (
    <PressableArea
      label="Show on the plan"
      onPress={onPress}
      style={[styles.frame, { borderColor: colors.border }]}
    >
      <View style={styles.center}>
        {uri && (
          <Image
            source={{ uri }}
            style={[styles.plan, { width, height, left: -pin.x * width, top: -pin.y * height }]}
          />
        )}
      </View>
      <PinMarker isActive pin={pin} today={today} />
      <View style={styles.expandIcon}>
        <Icon name="arrow-expand" size={16} tone="onSolid" />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 112,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderBottomWidth: 1,
    backgroundColor: FIXED_COLORS.white,
  },
  center: { position: "absolute", left: "50%", top: "50%" },
  plan: { position: "absolute" },
  expandIcon: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.input,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
