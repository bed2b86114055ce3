import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SIZES, SPACING, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Button from "./Button.jsx";
import Icon from "./Icon.jsx";

// In a shorter window, or with larger text, the full size would push the action off the screen.
const MIN_FULL_SIZE_HEIGHT = 700;

export default function EmptyState({
  icon = "tray-remove",
  tone = "primary",
  title,
  message,
  action,
  secondaryAction,
  compact = false,
}) {
  const { tones } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const isSmall = compact || height < MIN_FULL_SIZE_HEIGHT * fontScale;
  const diameter = isSmall ? 64 : 112;
  const { tint, border, accent } = tones[tone];

  return (
    <View style={[styles.container, !compact && styles.full, !isSmall && styles.raised]}>
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: tint, borderColor: border },
        ]}
      >
        <Icon name={icon} size={diameter * 0.45} color={accent} />
      </View>
      <AppText variant={isSmall ? "title" : "headline"} role="heading" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText tone="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  full: { flexGrow: 1 },
  raised: { paddingTop: SPACING.xl, paddingBottom: 72 },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  text: { width: "100%", maxWidth: SIZES.dialog, textAlign: "center" },
  action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
