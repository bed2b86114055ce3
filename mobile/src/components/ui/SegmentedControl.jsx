import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SIZES, SPACING, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";
import PressableArea from "./PressableArea.jsx";

const MIN_SEGMENT_WIDTH = 72;
// Leaves room for the gaps between columns.
const SHARED_WIDTH_PERCENT = 90;

function Segment({ option, isSelected, flexBasis, ...pressableProps }) {
  const { colors, tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { solid } = tones[option.tone ?? "primary"];
  const tone = isSelected ? "onSolid" : "neutral";
  const colorStyle = isSelected
    ? { backgroundColor: solid, borderColor: solid }
    : { backgroundColor: colors.card, borderColor: colors.borderStrong };

  return (
    <PressableArea
      role="radio"
      label={option.accessibilityLabel ?? option.label}
      aria-checked={isSelected}
      style={[styles.segment, colorStyle, { flexBasis, minWidth: MIN_SEGMENT_WIDTH * fontScale }]}
      {...pressableProps}
    >
      {option.icon && <Icon inline name={option.icon} size={18} tone={tone} />}
      <AppText variant="bodyStrong" tone={tone} style={styles.label}>
        {option.label}
      </AppText>
    </PressableArea>
  );
}

export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  disabled,
  columnCount,
  style,
}) {
  const flexBasis = columnCount ? `${SHARED_WIDTH_PERCENT / columnCount}%` : "auto";
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Segment
          key={String(option.value)}
          option={option}
          isSelected={option.value === value}
          flexBasis={flexBasis}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  segment: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
