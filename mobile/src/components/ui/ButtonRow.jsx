import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";

// Leaves room for the gaps, so that buttons with short labels get equal widths.
const SHARED_WIDTH_PERCENT = 94;

/** Buttons side by side, which stack when their labels do not fit. */
export default function ButtonRow({ children, style }) {
  const buttons = Children.toArray(children);
  const minWidth = `${SHARED_WIDTH_PERCENT / buttons.length}%`;
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
