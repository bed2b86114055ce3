import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";

export default function Badge({
  label,
  icon,
  tone = "neutral",
  outlined = false,
  accessibilityLabel,
  style,
}) {
  const { colors, tones } = useAppTheme();
  const { tint } = tones[tone];
  const colorStyle = outlined
    ? { backgroundColor: colors.card, borderColor: colors.borderStrong }
    : { backgroundColor: tint, borderColor: tint };

  // The outer row keeps the pill at its own width in a column, and centred in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, colorStyle]}>
        {icon && <Icon inline name={icon} size={14} tone={tone} />}
        <AppText
          variant="captionStrong"
          tone={tone}
          aria-label={accessibilityLabel}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
