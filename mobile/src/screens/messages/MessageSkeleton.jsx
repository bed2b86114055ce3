import { StyleSheet, View } from "react-native";
import Skeleton from "../../components/ui/Skeleton.jsx";
import { RADIUS, SPACING } from "../../styles/index.js";

export default function MessageSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      <Skeleton width="70%" height={84} radius={RADIUS.card} />
      <Skeleton width="55%" height={56} radius={RADIUS.card} style={styles.own} />
      <Skeleton width="80%" height={104} radius={RADIUS.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: "flex-end", gap: SPACING.sm },
  own: { alignSelf: "flex-end" },
});
