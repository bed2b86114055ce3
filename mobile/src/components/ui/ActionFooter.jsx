import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING, useAppTheme } from "../../styles/index.js";
import ButtonRow from "./ButtonRow.jsx";

/** Goes in the `footer` slot of Screen, which keeps it above the keyboard. */
export default function ActionFooter({ summary, children }) {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingBottom: bottom + SPACING.md,
        },
      ]}
    >
      {summary}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
  },
});
