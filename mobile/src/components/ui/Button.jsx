import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SIZES, SPACING, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";
import PressableArea from "./PressableArea.jsx";

function getButtonColors(variant, tone, colors) {
  if (variant === "text")
    return { fill: colors.transparent, border: colors.transparent, text: tone.text };
  if (variant === "outline")
    return { fill: colors.card, border: colors.borderStrong, text: tone.text };
  return { fill: tone.solid, border: tone.solid, text: colors.onSolid };
}

export default function Button({
  label,
  variant = "primary",
  tone = variant === "danger" ? "danger" : "primary",
  icon,
  loading = false,
  disabled = false,
  compact = false,
  accessibilityLabel = label,
  maxFontScale,
  style,
  ...pressableProps
}) {
  const { colors, tones } = useAppTheme();
  const { fill, border, text } = getButtonColors(variant, tones[tone], colors);

  return (
    <PressableArea
      label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        (compact || variant === "text") && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator size="small" color={text} />}
      {!loading && icon && <Icon inline name={icon} size={20} color={text} />}
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.label, { color: text }]}
      >
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    minWidth: SIZES.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  compact: { minHeight: SIZES.target, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: "center" },
});
