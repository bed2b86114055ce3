import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Icon from "../../components/ui/Icon.jsx";
import { SPACING } from "../../styles/index.js";

export default function FindingList({ findings }) {
  if (findings.length === 0) return null;
  return (
    <View style={styles.list}>
      {findings.map((finding, index) => (
        <View key={index} style={styles.row}>
          <Icon name="exclamation-thick" size={16} tone="danger" style={styles.icon} />
          <AppText variant="label" tone="danger" style={styles.text}>
            {finding}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.xs },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
