import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { SIZES, useTextColor } from "../../styles/index.js";

const MAX_INLINE_SCALE = 1.5;

/** Decorative, unless `label` gives it an accessible name. An `inline` icon grows with its text. */
export default function Icon({
  name,
  size = SIZES.icon,
  tone = "default",
  color,
  label,
  inline = false,
  style,
}) {
  const toneColor = useTextColor(tone);
  const accessibilityProps = label ? { role: "img", "aria-label": label } : { "aria-hidden": true };
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? toneColor}
      allowFontScaling={inline}
      maxFontSizeMultiplier={MAX_INLINE_SCALE}
      style={style}
      {...accessibilityProps}
    />
  );
}
