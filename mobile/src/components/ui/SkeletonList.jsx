import { range } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZES, SPACING } from "../../styles/index.js";
import Card from "./Card.jsx";
import Skeleton from "./Skeleton.jsx";

export default function SkeletonList({ rowCount = 5 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {range(rowCount).map((index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <Skeleton width={SIZES.tile} height={SIZES.tile} radius={RADIUS.button} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? "48%" : "64%"} />
            <Skeleton width="36%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center" },
  lines: { flex: 1, gap: SPACING.sm },
});
