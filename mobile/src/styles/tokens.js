export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };
export const RADIUS = { input: 8, button: 10, card: 12, sheet: 20, pill: 999 };
export const SIZES = { target: 48, control: 52, icon: 24, tile: 42, dialog: 440 };
// Text that never scrolls, such as a header's, grows less than the body's.
export const MAX_FIXED_FONT_SCALE = 1.4;
export const DISABLED_OPACITY = 0.45;

// Android selects a bundled weight by family name, so no style sets fontWeight.
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
};

export const SHADOWS = {
  control: { boxShadow: "0 1px 5px rgba(15, 23, 41, 0.28)" },
  floating: { boxShadow: "0 4px 12px rgba(15, 23, 41, 0.28)" },
};
