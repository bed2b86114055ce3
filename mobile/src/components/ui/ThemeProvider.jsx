import { useFonts } from "expo-font";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { FONT_ASSETS } from "../../styles/fontAssets.js";
import { FIXED_COLORS } from "../../styles/index.js";
import { DARK_THEME, LIGHT_THEME } from "../../styles/themes.js";
import ModalHost from "../dialogs/ModalHost.jsx";
import ToastProvider from "./ToastProvider.jsx";

export default function ThemeProvider({ children }) {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  // After a fontError the app is still usable in the system typeface.
  if (!areFontsLoaded && !fontError) return <View style={styles.splash} />;

  return (
    <PaperProvider theme={theme}>
      <ToastProvider>
        <ModalHost>{children}</ModalHost>
      </ToastProvider>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({ splash: { flex: 1, backgroundColor: FIXED_COLORS.brand } });
