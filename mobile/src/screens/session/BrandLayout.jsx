import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../components/ui/AppText.jsx";
import Logo from "../../components/ui/Logo.jsx";
import Screen from "../../components/ui/Screen.jsx";
import {
  FIXED_COLORS,
  MAX_FIXED_FONT_SCALE,
  RADIUS,
  SPACING,
  useAppTheme,
} from "../../styles/index.js";
import PlanIllustration from "./PlanIllustration.jsx";

// Keeps the button under the last field above the keyboard too.
const KEYBOARD_CLEARANCE = 120;
// Below this window height, at normal text size, the illustration would push the form off the screen.
const MIN_ILLUSTRATED_HEIGHT = 800;

/** The navy masthead over a sheet. */
export default function BrandLayout({ title, children }) {
  const { colors } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isIllustrated = height >= MIN_ILLUSTRATED_HEIGHT * fontScale;
  return (
    <Screen variant="brand">
      <View style={[styles.page, { paddingTop: insets.top }]}>
        <KeyboardAwareScrollView
          contentContainerStyle={styles.content}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          <View style={styles.masthead}>
            <View style={styles.wordmark}>
              <Logo size={44} />
              <AppText variant="display" tone="onBrand" allowFontScaling={false}>
                Threadmark
              </AppText>
            </View>
            <AppText
              variant="label"
              tone="onBrandSecondary"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              Every inspection, on the plan and on the record.
            </AppText>
          </View>
          {isIllustrated && (
            <View style={styles.illustration}>
              <PlanIllustration />
            </View>
          )}
          <View
            style={[
              styles.sheet,
              !isIllustrated && styles.fullSheet,
              {
                backgroundColor: colors.card,
                borderColor: colors.border,
                paddingBottom: SPACING.lg + insets.bottom,
              },
            ]}
          >
            <AppText variant="headline" role="heading">
              {title}
            </AppText>
            {children}
          </View>
        </KeyboardAwareScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: FIXED_COLORS.brand },
  content: { flexGrow: 1 },
  masthead: { gap: SPACING.md, padding: SPACING.xl },
  wordmark: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  // It runs under the sheet's rounded corners.
  illustration: {
    flexGrow: 1,
    minHeight: 190,
    marginTop: -SPACING.xl,
    marginBottom: -RADIUS.sheet,
  },
  sheet: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fullSheet: { flexGrow: 1 },
});
