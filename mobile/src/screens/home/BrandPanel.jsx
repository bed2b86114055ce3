import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { FIXED_COLORS, RADIUS, SPACING } from "../../styles/index.js";
import { DARK_THEME } from "../../styles/themes.js";

// iOS lets a list be pulled past its top, which must not open a gap under the header.
const OVERSCROLL_HEIGHT = 600;

/** Continues the navy header at the top of a ScrollBody. Its children take the dark theme. */
export default function BrandPanel({ children }) {
  return (
    <View style={styles.panel}>
      <ThemeProvider theme={DARK_THEME}>{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -SPACING.gutter - OVERSCROLL_HEIGHT,
    marginHorizontal: -SPACING.gutter,
    marginBottom: SPACING.xs,
    paddingTop: SPACING.md + OVERSCROLL_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 20,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: FIXED_COLORS.brand,
  },
});
