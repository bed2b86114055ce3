import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../../components/ui/Button.jsx";
import { RADIUS, SHADOWS, SPACING, useAppTheme } from "../../styles/index.js";

/** A sheet at the foot of the plan. It has no backdrop, so the plan above it stays in use. */
export default function PlanPanel({ actions, children }) {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      testID="plan-panel"
      aria-live="polite"
      style={[styles.panel, { backgroundColor: colors.card, paddingBottom: bottom + SPACING.md }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        {actions.filter(Boolean).map((action) => (
          <Button key={action.label} style={styles.button} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: "54%",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    ...SHADOWS.floating,
  },
  content: { gap: SPACING.sm, padding: SPACING.gutter, paddingBottom: SPACING.md },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  button: { flexGrow: 1, maxWidth: "100%" },
});
