import { getErrorMessage } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import ProgressBar from "../../components/ui/ProgressBar.jsx";
import { SPACING } from "../../styles/index.js";

/** A transfer's `error`, or its bar while `progress` (0 to 1) is not null. */
export default function TransferStatus({ label, progress = null, error }) {
  if (error) {
    return (
      <Banner rounded tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />
    );
  }
  if (progress === null) return null;
  return (
    <View style={styles.stack}>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" tone="secondary">{`${Math.floor(progress * 100)}%`}</AppText>
      </View>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: "stretch", gap: SPACING.sm },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
