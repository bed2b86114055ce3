import { useState } from "react";
import { StyleSheet, View } from "react-native";

/** Fills the space given, and calls `children` with the largest `{ width, height }` that fits it. */
export default function FittedFrame({ aspectRatio, children }) {
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const width = Math.min(bounds.width, bounds.height * aspectRatio);

  return (
    <View
      testID="fitted-frame"
      style={styles.bounds}
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      {children({ width, height: width / aspectRatio }, bounds)}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
