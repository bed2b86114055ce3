import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { SIZES, useTextColor } from "../../styles/index.js";

/** Decorative, unless `label` gives it an accessible name. */
export default function Icon({ name, size = SIZES.icon, tone = "default", color, label, style }) {
  const toneColor = useTextColor(tone);
  const accessibilityProps = label ? { role: "img", "aria-label": label } : { "aria-hidden": true };
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? toneColor}
      style={style}
      {...accessibilityProps}
    />
  );
}
