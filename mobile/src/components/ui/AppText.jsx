import { Text } from "react-native-paper";
import { TEXT_VARIANTS, useTextColor } from "../../styles/index.js";

const MAX_FONT_SCALE = 2;

export default function AppText({
  variant = "body",
  tone = "default",
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}) {
  const color = useTextColor(tone);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TEXT_VARIANTS[variant], { color }, style]}
      {...textProps}
    />
  );
}
