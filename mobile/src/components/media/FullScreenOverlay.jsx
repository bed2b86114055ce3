import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FIXED_COLORS } from "../../styles/index.js";
import { DARK_THEME } from "../../styles/themes.js";
import ModalPortal from "../dialogs/ModalPortal.jsx";

/** A black surface over the whole app, for the camera and photos. Its children take the dark theme. */
export default function FullScreenOverlay({ label, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <ModalPortal>
      <View role="dialog" aria-modal aria-label={label} style={[styles.surface, padding]}>
        <StatusBar style="light" />
        <ThemeProvider theme={DARK_THEME}>{children}</ThemeProvider>
      </View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, backgroundColor: FIXED_COLORS.black } });
