/** Colours that are the same in both schemes: the brand, and surfaces over plans and photos. */
export const FIXED_COLORS = {
  brand: "#0F1729",
  onBrand: "#FFFFFF",
  onBrandSecondary: "#CBD5E1",
  logoBlue: "#2563EB",
  logoGold: "#FBBF24",
  onSolid: "#FFFFFF",
  white: "#FFFFFF",
  black: "#000000",
  scrim: "rgba(15, 23, 41, 0.78)",
  transparent: "transparent",
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: "#F6F6F6",
  card: "#FFFFFF",
  border: "#E5E7EB",
  borderStrong: "#CBD5E1",
  inputBorder: "#858D9B",
  track: "#E5E7EB",
  text: "#111827",
  textSecondary: "#4B5563",
  placeholder: "#6B7280",
  inverse: "#0F1729",
  onInverse: "#FFFFFF",
  inverseAction: "#93C5FD",
  pressed: "rgba(15, 23, 41, 0.12)",
  backdrop: "rgba(15, 23, 41, 0.55)",
};

export const DARK_COLORS = {
  ...FIXED_COLORS,
  page: "#090E1A",
  card: "#161F31",
  border: "#273349",
  borderStrong: "#41506B",
  inputBorder: "#6B7A94",
  track: "#2C3950",
  text: "#F1F5F9",
  textSecondary: "#A9B5C7",
  placeholder: "#8B99AF",
  inverse: "#E2E8F0",
  onInverse: "#0F1729",
  inverseAction: "#1D4ED8",
  pressed: "rgba(255, 255, 255, 0.14)",
  backdrop: "rgba(0, 0, 0, 0.7)",
};

// In a tone, `solid` is a fill under `onSolid`, `text` is legible on `tint`, `surface`, the card and
// the page, `surface` and `border` tint a whole card, and `accent` fills bars and large glyphs.
function createTone(solid, accent, text, tint, surface, border) {
  return { solid, accent, text, tint, surface, border };
}

export const LIGHT_TONES = {
  neutral: createTone("#475569", "#64748B", "#374151", "#F1F5F9", "#FFFFFF", "#E5E7EB"),
  primary: createTone("#2563EB", "#2563EB", "#1D4ED8", "#EFF6FF", "#F5F9FF", "#BFDBFE"),
  success: createTone("#15803D", "#15803D", "#166534", "#E8F5E9", "#F6FBF7", "#BBDFC5"),
  danger: createTone("#DC2626", "#DC2626", "#C62828", "#FFEBEE", "#FFF7F7", "#FBC4C4"),
  warning: createTone("#B45309", "#D97706", "#92400E", "#FEF3C7", "#FFFCF0", "#F5D98B"),
};

export const DARK_TONES = {
  neutral: createTone("#475569", "#94A3B8", "#CBD5E1", "#253148", "#161F31", "#273349"),
  primary: createTone("#2563EB", "#60A5FA", "#93C5FD", "#1A2E57", "#14213D", "#2B4A8A"),
  success: createTone("#15803D", "#34B864", "#86E3A5", "#143826", "#12241F", "#22573A"),
  danger: createTone("#DC2626", "#F25C5C", "#FCA5A5", "#481C24", "#271720", "#74303A"),
  warning: createTone("#B45309", "#F59E0B", "#FCD34D", "#3F2E10", "#252017", "#6B4E18"),
};
