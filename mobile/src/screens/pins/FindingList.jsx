import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Icon from "../../components/ui/Icon.jsx";
import { SPACING } from "../../styles/index.js";

/** Findings past `maxCount` are counted and not listed. */
export default function FindingList({ findings, maxCount = Infinity }) {
  const { fontScale } = useWindowDimensions();
  if (findings.length === 0) return null;
  return (
    <View style={styles.list}>
      {findings.slice(0, maxCount).map((finding, index) => (
        <View key={index} style={styles.row}>
          <Icon name="exclamation-thick" size={16 * fontScale} tone="danger" style={styles.icon} />
          <AppText variant="label" tone="danger" style={styles.text}>
            {finding}
          </AppText>
        </View>
      ))}
      {findings.length > maxCount && (
        <AppText
          variant="caption"
          tone="secondary"
        >{`And ${findings.length - maxCount} more`}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.xs },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
