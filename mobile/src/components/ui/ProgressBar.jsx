import { clamp } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { RADIUS, useAppTheme } from "../../styles/index.js";

/** `progress` is from 0 to 1. `thin` is the square-ended line under a header. */
export default function ProgressBar({ progress, label, tone = "primary", thin = false, style }) {
  const { colors, tones } = useAppTheme();
  const percent = Math.round(100 * clamp(progress || 0, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[thin ? styles.thin : styles.track, { backgroundColor: colors.track }, style]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: tones[tone].accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: "hidden" },
  thin: { height: 3 },
});
