import { StyleSheet, View } from "react-native";
import { RADIUS, SIZES, SPACING } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import PressableArea from "../ui/PressableArea.jsx";

/** A full-width target with a label and a description, shared by switches, checkboxes and options. */
export default function ChoiceRow({
  label,
  description,
  tone,
  leading,
  trailing,
  style,
  ...pressableProps
}) {
  return (
    <PressableArea
      label={label}
      accessibilityHint={description || undefined}
      style={[styles.row, style]}
      {...pressableProps}
    >
      {leading}
      <View style={styles.text}>
        <AppText tone={tone}>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1, gap: 2 },
});
