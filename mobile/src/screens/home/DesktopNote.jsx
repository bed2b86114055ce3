import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Icon from "../../components/ui/Icon.jsx";
import { SPACING } from "../../styles/index.js";

export default function DesktopNote() {
  return (
    <View style={styles.note}>
      <Icon name="monitor" size={18} tone="secondary" />
      <AppText variant="caption" tone="secondary" style={styles.text}>
        Reports and exports are in the desktop area.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
