import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Skeleton from "../../components/ui/Skeleton.jsx";
import { RADIUS, SPACING } from "../../styles/index.js";

export default function PlanSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton width="100%" height={240} radius={RADIUS.card} />
      <AppText variant="label" tone="secondary" aria-live="polite">
        Loading the plan
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md },
});
