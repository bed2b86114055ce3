import { useTheme } from "react-native-paper";

/** The current scheme's `{ dark, colors, tones, navigationTheme }`. */
export function useAppTheme() {
  return useTheme();
}

/** The text colour for `tone`: "default", "secondary", "onSolid", "onBrand", or a key of `tones`. */
export function useTextColor(tone) {
  const { colors, tones } = useAppTheme();
  if (tone === "default") return colors.text;
  if (tone === "secondary") return colors.textSecondary;
  return tones[tone]?.text ?? colors[tone];
}
