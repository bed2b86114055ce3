import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  FONT_FAMILIES,
  MAX_FIXED_FONT_SCALE,
  RADIUS,
  SPACING,
  useAppTheme,
} from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Button from "./Button.jsx";
import Icon from "./Icon.jsx";

// With less room than this for the text, the action moves below it.
const MIN_MESSAGE_WIDTH = 180;
const MIN_TITLE_WIDTH = 120;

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
  const { fontScale } = useWindowDimensions();
  // A full-width banner is outside the scrolling body.
  const maxFontScale = rounded ? undefined : MAX_FIXED_FONT_SCALE;
  const textProps = { tone, maxFontSizeMultiplier: maxFontScale };
  const flexBasis =
    (message ? MIN_MESSAGE_WIDTH : MIN_TITLE_WIDTH) *
    Math.min(fontScale, maxFontScale ?? fontScale);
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
      <View style={[styles.content, { flexBasis }]}>
        {icon && <Icon inline name={icon} size={20} tone={tone} />}
        <AppText variant="label" {...textProps} style={styles.message}>
          {Boolean(title) && (
            <AppText variant="labelStrong" {...textProps}>
              {title}
            </AppText>
          )}
          {title && message ? " " : null}
          {Boolean(message) && (
            <AppText variant="label" {...textProps} style={styles.regular}>
              {message}
            </AppText>
          )}
        </AppText>
      </View>
      {action && (
        <Button
          variant="text"
          tone={tone}
          maxFontScale={maxFontScale}
          style={styles.action}
          {...action}
        />
      )}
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
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
  regular: { fontFamily: FONT_FAMILIES.regular },
  action: { marginLeft: "auto", marginRight: -SPACING.md, maxWidth: "100%" },
});
