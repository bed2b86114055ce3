import { StyleSheet, View } from "react-native";
import { MAX_FIXED_FONT_SCALE, SPACING } from "../../styles/index.js";
import Button from "../ui/Button.jsx";

/**
 * A row of `buttons` whose labels wrap: stacked, they would cover the content on a small phone. The
 * primary one, which has no `variant`, takes about half of the row or more.
 */
export default function FormButtons({ buttons, style }) {
  return (
    <View style={[styles.row, style]}>
      {buttons.filter(Boolean).map((button) => (
        <Button
          key={button.label}
          maxFontScale={MAX_FIXED_FONT_SCALE}
          style={[styles.button, !button.variant && styles.primary]}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "34%", paddingHorizontal: SPACING.sm },
  primary: { minWidth: "48%" },
});
