import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../styles/index.js";

const DEFAULT_MIN_WIDTH = 120;

/** The `minWidths` of a date beside a time. */
export const DATE_AND_TIME_WIDTHS = [172, 128];

/** Fields side by side, which stack on a narrow screen or with large text. */
export default function FieldRow({ minWidths = [], children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field, index) => (
        <View
          key={field.key}
          style={[styles.cell, { flexBasis: (minWidths[index] ?? DEFAULT_MIN_WIDTH) * fontScale }]}
        >
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
