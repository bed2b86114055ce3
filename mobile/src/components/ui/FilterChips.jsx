import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SHADOWS, SPACING, useAppTheme } from "../../styles/index.js";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";
import PressableArea from "./PressableArea.jsx";

function FilterChip({ option, isSelected, raised, onPress }) {
  const { colors } = useAppTheme();
  const label = option.count === undefined ? option.label : `${option.label} ${option.count}`;
  const tone = isSelected ? "onInverse" : "default";
  const colorStyle = isSelected
    ? { backgroundColor: colors.inverse, borderColor: colors.inverse }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <PressableArea label={label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, colorStyle, raised && SHADOWS.control]}>
        {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
        <AppText variant="labelStrong" tone={tone}>
          {label}
        </AppText>
      </View>
    </PressableArea>
  );
}

/** `value` is the selected option's value, or an array of them. `onChange` gets the pressed one. */
export default function FilterChips({
  options,
  value,
  onChange,
  raised = false,
  style,
  contentStyle,
}) {
  const selectedValues = [value].flat();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, !raised && styles.fullWidthScroller, style]}
      contentContainerStyle={[!raised && styles.fullWidthContent, contentStyle]}
    >
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          option={option}
          raised={raised}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.xs },
  // Chips in a body scroll out under the screen's edge, not the gutter's.
  fullWidthScroller: { marginHorizontal: -SPACING.gutter },
  fullWidthContent: { paddingHorizontal: SPACING.gutter - SPACING.xs },
  target: { padding: SPACING.xs, borderRadius: RADIUS.pill },
  chip: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
