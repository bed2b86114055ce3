import { StyleSheet, View } from "react-native";
import { RADIUS, useAppTheme } from "../../styles/index.js";

/** `summary` is the result of `summarizePinCounts`. An overdue compliant pin is not drawn green. */
export default function StatusSummaryBar({ summary, style }) {
  const { colors, tones } = useAppTheme();
  const segments = [
    { label: "compliant", pinCount: summary.compliant_in_date, color: tones.success.accent },
    { label: "with remedial done", pinCount: summary.remedial_done, color: tones.warning.accent },
    { label: "with a defect", pinCount: summary.defect, color: tones.danger.accent },
    {
      label: "due a new check",
      pinCount: summary.compliant - summary.compliant_in_date,
      color: tones.neutral.accent,
    },
    { label: "not inspected", pinCount: summary.not_inspected, color: colors.track },
  ].filter((segment) => segment.pinCount > 0);
  const description = segments.map(({ pinCount, label }) => `${pinCount} ${label}`).join(", ");

  return (
    <View
      accessible
      role="img"
      aria-label={description || "No pins"}
      style={[styles.bar, segments.length === 0 && { backgroundColor: colors.track }, style]}
    >
      {segments.map(({ label, pinCount, color }) => (
        <View
          key={label}
          style={[styles.segment, { flexGrow: pinCount, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: "row", gap: 2, borderRadius: RADIUS.pill, overflow: "hidden" },
  segment: { minWidth: 4 },
});
