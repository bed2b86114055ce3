import { StyleSheet, View } from "react-native";
import AppText from "../ui/AppText.jsx";
import Icon from "../ui/Icon.jsx";

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon inline name="alert-circle" size={16} tone="danger" style={styles.icon} />
      <AppText
        variant="caption"
        tone="danger"
        role="alert"
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  icon: { marginTop: 1 },
  message: { flex: 1 },
});
