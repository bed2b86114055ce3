import { StyleSheet, View } from "react-native";
import { RADIUS, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";

const MAX_COUNT = 99;

export default function CountBadge({
  count,
  max = MAX_COUNT,
  tone = "primary",
  accessibilityLabel,
  style,
}) {
  const { tones } = useAppTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].solid }, style]}>
      <AppText
        variant="captionStrong"
        tone="onSolid"
        aria-label={accessibilityLabel}
        maxFontSizeMultiplier={1.4}
      >
        {count > max ? `${max}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
});
