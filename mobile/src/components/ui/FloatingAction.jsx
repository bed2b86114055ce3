import { StyleSheet, View } from "react-native";
import { SHADOWS, SPACING } from "../../styles/index.js";
import Button from "./Button.jsx";

export default function FloatingAction({ icon = "plus", ...buttonProps }) {
  return (
    <View style={styles.shadow}>
      <Button icon={icon} style={styles.button} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: SPACING.lg, ...SHADOWS.floating },
  button: { minHeight: 56, paddingHorizontal: 20, borderRadius: SPACING.lg },
});
