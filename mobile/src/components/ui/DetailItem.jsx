import { StyleSheet, View } from "react-native";
import AppText from "./AppText.jsx";

export default function DetailItem({ label, value, tone, children, style }) {
  return (
    <View style={[styles.item, style]}>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="bodyStrong" tone={tone}>
          {value}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ item: { gap: 2 } });
