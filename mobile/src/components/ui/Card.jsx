import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING, useAppTheme } from "../../styles/index.js";
import PressableArea from "./PressableArea.jsx";

export default function Card({
  tone = "neutral",
  outlined = false,
  padded = true,
  onPress,
  accessibilityLabel,
  style,
  ...viewProps
}) {
  const { colors, tones } = useAppTheme();
  const { surface, border } = tones[tone];
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    { backgroundColor: outlined ? colors.card : surface, borderColor: border },
    style,
  ];

  if (!onPress) return <View aria-label={accessibilityLabel} style={cardStyle} {...viewProps} />;
  return (
    <PressableArea label={accessibilityLabel} onPress={onPress} style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  padded: { padding: 14, gap: SPACING.md },
});
