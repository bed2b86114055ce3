import { StyleSheet, View } from "react-native";
import { RADIUS, SHADOWS, SIZES, useAppTheme } from "../../styles/index.js";
import IconButton from "./IconButton.jsx";

/** A raised control over a plan, a photo or the camera. */
export default function RoundButton({ selected = false, style, ...buttonProps }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.surface, { backgroundColor: selected ? colors.inverse : colors.card }, style]}
    >
      <IconButton
        tone={selected ? "onInverse" : "default"}
        aria-selected={selected}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { width: SIZES.target, borderRadius: RADIUS.pill, ...SHADOWS.control },
});
