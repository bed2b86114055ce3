import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../styles/index.js";

const MIN_BUTTON_WIDTH = 150;

/** Buttons side by side, which stack when their labels do not fit. */
export default function ButtonRow({ children, style }) {
  const { width } = useWindowDimensions();
  const minWidth = Math.min(MIN_BUTTON_WIDTH, width / 3);
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { minWidth }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
