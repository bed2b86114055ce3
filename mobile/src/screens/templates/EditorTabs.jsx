import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import PressableArea from "../../components/ui/PressableArea.jsx";
import { FIXED_COLORS, SIZES, SPACING, useAppTheme } from "../../styles/index.js";

const TABS = [
  { value: "details", label: "Details" },
  { value: "fields", label: "Fields" },
  { value: "rate_links", label: "Pricing" },
];

/** The tab that holds the input at `path`, a key of `parseContent`'s messages. */
export function getTabForPath(path) {
  return TABS.find(({ value }) => path.startsWith(value))?.value ?? "details";
}

export default function EditorTabs({ tab, onChange }) {
  const { colors, tones } = useAppTheme();

  function renderTab({ value, label }) {
    const isSelected = value === tab;
    const borderColor = isSelected ? tones.primary.accent : FIXED_COLORS.transparent;
    return (
      <PressableArea
        key={value}
        role="tab"
        label={label}
        aria-selected={isSelected}
        style={[styles.tab, { borderColor }]}
        onPress={() => onChange(value)}
      >
        <AppText variant="labelStrong" tone={isSelected ? "primary" : "secondary"}>
          {label}
        </AppText>
      </PressableArea>
    );
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {TABS.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    minHeight: SIZES.target,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 3,
  },
});
