import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Button from "./Button.jsx";

export default function SectionHeading({ title, action, style }) {
  return (
    <View style={[styles.heading, style]}>
      <AppText variant="labelStrong" tone="secondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", paddingTop: SPACING.xs },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.sm, marginRight: -SPACING.md },
});
