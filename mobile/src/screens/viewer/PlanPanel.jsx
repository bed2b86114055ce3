import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import FormButtons from "../../components/form/FormButtons.jsx";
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
      <FormButtons buttons={actions} style={styles.buttons} />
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
  content: { gap: SPACING.sm, padding: SPACING.gutter, paddingBottom: 0 },
  buttons: { paddingTop: SPACING.md, paddingHorizontal: SPACING.gutter },
});
