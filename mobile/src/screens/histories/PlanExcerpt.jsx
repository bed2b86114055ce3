import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Icon from "../../components/ui/Icon.jsx";
import PressableArea from "../../components/ui/PressableArea.jsx";
import { useFileUri } from "../../hooks/useFileUri.js";
import {
  FIXED_COLORS,
  RADIUS,
  SHADOWS,
  SPACING,
  STATUS_APPEARANCE,
  useAppTheme,
} from "../../styles/index.js";

const PLAN_LONG_SIDE = 640;
const MARKER_SIZE = 28;

/** The part of the plan around a pin, which is at its centre. */
export default function PlanExcerpt({ drawing, pin, onPress }) {
  const { colors, tones } = useAppTheme();
  const { uri } = useFileUri(drawing.file_path);
  const scale = PLAN_LONG_SIDE / Math.max(drawing.width_px, drawing.height_px);
  const [width, height] = [drawing.width_px * scale, drawing.height_px * scale];
  const { icon, tone } = STATUS_APPEARANCE[pin.status];

  return (
    <PressableArea
      label="Show on the plan"
      onPress={onPress}
      style={[styles.frame, { borderColor: colors.border }]}
    >
      <View>
        {uri && (
          <Image
            source={{ uri }}
            style={[styles.plan, { width, height, left: -pin.x * width, top: -pin.y * height }]}
          />
        )}
      </View>
      <View style={[styles.marker, { backgroundColor: tones[tone].solid }]}>
        <Icon name={icon} size={14} tone="onSolid" />
      </View>
      <View style={styles.expandIcon}>
        <Icon name="arrow-expand" size={16} tone="onSolid" />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 120,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderBottomWidth: 1,
    backgroundColor: FIXED_COLORS.white,
  },
  plan: { position: "absolute" },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.white,
    ...SHADOWS.control,
  },
  expandIcon: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.input,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
