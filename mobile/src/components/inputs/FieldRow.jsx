import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../styles/index.js";

const MIN_FIELD_WIDTH = 150;

/** Fields side by side, which stack on a narrow screen or with large text. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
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
