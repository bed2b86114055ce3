import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { DISABLED_OPACITY, useAppTheme } from "../../styles/index.js";

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to its corners. */
export default function PressableArea({
  role = "button",
  label,
  disabled = false,
  style,
  children,
  ...pressableProps
}) {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[style, disabled && styles.disabled]}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });
