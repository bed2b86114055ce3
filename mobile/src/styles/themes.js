import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES } from "./palettes.js";
import { FONT_FAMILIES } from "./tokens.js";

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "normal", letterSpacing: 0 },
});

function createNavigationTheme(baseTheme, colors, tones) {
  return {
    ...baseTheme,
    colors: {
      primary: tones.primary.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.danger.solid,
    },
  };
}

function createTheme(paperTheme, navigationTheme, colors, tones) {
  return {
    ...paperTheme,
    fonts: PAPER_FONTS,
    tones,
    navigationTheme: createNavigationTheme(navigationTheme, colors, tones),
    colors: {
      ...paperTheme.colors,
      ...colors,
      primary: tones.primary.accent,
      onPrimary: colors.card,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.text,
      secondaryContainer: tones.primary.tint,
      onSecondaryContainer: tones.primary.text,
      error: tones.danger.text,
      errorContainer: tones.danger.tint,
      onErrorContainer: tones.danger.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: tones.neutral.tint,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.inverseAction,
      elevation: {
        level0: colors.transparent,
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, DefaultTheme, LIGHT_COLORS, LIGHT_TONES);
export const DARK_THEME = createTheme(MD3DarkTheme, DarkTheme, DARK_COLORS, DARK_TONES);
