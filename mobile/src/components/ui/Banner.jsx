import { StyleSheet, View } from "react-native";
import { FONT_FAMILIES, RADIUS, SPACING, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Button from "./Button.jsx";
import Icon from "./Icon.jsx";

export default function Banner({
  tone = "warning",
  icon,
  title,
  message,
  action,
  rounded = false,
  style,
}) {
  const { tones } = useAppTheme();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.banner,
        rounded && styles.rounded,
        { backgroundColor: tones[tone].tint },
        style,
      ]}
    >
      <View style={[styles.content, !message && styles.titleOnly]}>
        {icon && <Icon name={icon} size={20} tone={tone} />}
        <AppText variant="label" tone={tone} style={styles.message}>
          {Boolean(title) && (
            <AppText variant="labelStrong" tone={tone}>
              {title}
            </AppText>
          )}
          {title && message ? " " : null}
          {Boolean(message) && (
            <AppText variant="label" tone={tone} style={styles.regular}>
              {message}
            </AppText>
          )}
        </AppText>
      </View>
      {action && <Button variant="text" tone={tone} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: SPACING.gutter,
  },
  rounded: { borderRadius: RADIUS.button },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: SPACING.md,
  },
  titleOnly: { flexBasis: 120 },
  message: { flex: 1 },
  regular: { fontFamily: FONT_FAMILIES.regular },
  action: { marginLeft: "auto", marginRight: -SPACING.md, maxWidth: "100%" },
});
