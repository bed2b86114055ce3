import { StatusBar } from "expo-status-bar";
import { useLayoutEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal, ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FIXED_COLORS } from "../../styles/index.js";
import { DARK_THEME } from "../../styles/themes.js";

/**
 * A black surface over the whole app, for the camera and photos, whose children take the dark theme.
 * It is a portal, not a native modal, so that dialogs and the system's pickers can open above it.
 */
export default function FullScreenOverlay({ label, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={label} style={[styles.surface, padding]}>
        <StatusBar style="light" />
        <ThemeProvider theme={DARK_THEME}>{children}</ThemeProvider>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, backgroundColor: FIXED_COLORS.black } });
