import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../components/ui/AppText.jsx";
import Logo from "../../components/ui/Logo.jsx";
import Screen from "../../components/ui/Screen.jsx";
import { FIXED_COLORS, RADIUS, SPACING, useAppTheme } from "../../styles/index.js";

// Keeps the button under the last field above the keyboard too.
const KEYBOARD_CLEARANCE = 120;

/** The navy masthead over a sheet. */
export default function BrandLayout({ title, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen variant="brand">
      <KeyboardAwareScrollView
        style={styles.page}
        contentContainerStyle={styles.content}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View style={styles.masthead}>
          <Logo size={64} />
          <AppText variant="display" tone="onBrand" style={styles.name} maxFontSizeMultiplier={1.4}>
            Threadmark
          </AppText>
          <AppText tone="onBrandSecondary">
            Every inspection, on the plan and on the record.
          </AppText>
        </View>
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: SPACING.xl + insets.bottom },
          ]}
        >
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: FIXED_COLORS.brand },
  content: { flexGrow: 1 },
  masthead: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: 56, paddingBottom: 44 },
  name: { marginTop: SPACING.lg },
  sheet: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
