import { StyleSheet, View } from "react-native";
import { MAX_FIXED_FONT_SCALE, SHADOWS, SPACING } from "../../styles/index.js";
import Button from "./Button.jsx";

export default function FloatingAction({ icon = "plus", ...buttonProps }) {
  return (
    <View style={styles.shadow}>
      <Button
        icon={icon}
        maxFontScale={MAX_FIXED_FONT_SCALE}
        style={styles.button}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: SPACING.lg, ...SHADOWS.floating },
  button: { minHeight: 56, paddingHorizontal: 20, borderRadius: SPACING.lg },
});
