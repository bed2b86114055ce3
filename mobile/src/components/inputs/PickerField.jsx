import { StyleSheet } from "react-native";
import { RADIUS, SIZES, SPACING, useAppTheme } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";
import Icon from "../ui/Icon.jsx";
import PressableArea from "../ui/PressableArea.jsx";
import Field from "./Field.jsx";

/** Looks like a text field, and opens a picker. `valueText` is the chosen value in the user's words. */
export default function PickerField({
  valueText,
  placeholder = "Choose",
  icon = "chevron-down",
  disabled,
  onPress,
  testID,
  ...fieldProps
}) {
  const { colors, tones } = useAppTheme();
  const borderColor = fieldProps.error ? tones.danger.accent : colors.inputBorder;
  const text = valueText || placeholder;

  return (
    <Field {...fieldProps}>
      <PressableArea
        label={fieldProps.label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={onPress}
        testID={testID}
        style={[styles.box, { backgroundColor: colors.card, borderColor }]}
      >
        <AppText tone={valueText ? "default" : "placeholder"} style={styles.value}>
          {text}
        </AppText>
        <Icon name={icon} tone="secondary" />
      </PressableArea>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  value: { flex: 1 },
});
