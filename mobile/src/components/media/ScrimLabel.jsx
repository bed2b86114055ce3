import { StyleSheet, View } from "react-native";
import { FIXED_COLORS, MAX_FIXED_FONT_SCALE, RADIUS, SPACING } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import Icon from "../ui/Icon.jsx";

/** A short label that stays legible over any photo or the camera. */
export default function ScrimLabel({ icon, label, style }) {
  return (
    <View style={[styles.pill, style]}>
      {icon && <Icon name={icon} size={14} tone="onSolid" />}
      {Boolean(label) && (
        <AppText
          variant="captionStrong"
          tone="onSolid"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.text}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 24,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.scrim,
  },
  text: { flexShrink: 1 },
});
