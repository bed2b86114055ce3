import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import {
  MAX_FIXED_FONT_SCALE,
  RADIUS,
  SIZES,
  TEXT_VARIANTS,
  useAppTheme,
} from "../../styles/index.js";
import BottomSheet from "../dialogs/BottomSheet.jsx";
import PickerField from "../inputs/PickerField.jsx";
import Button from "../ui/Button.jsx";

/** The platform's picker. The iOS wheel opens in a sheet: inline, a scroll would change it. */
export default function ChoicePicker({ label, choices, value, onChange }) {
  const { colors } = useAppTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  // The iOS wheel does not apply the user's text size by itself.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FIXED_FONT_SCALE);
  const textStyle = [
    TEXT_VARIANTS.body,
    { color: colors.text, fontSize: TEXT_VARIANTS.body.fontSize * fontScale },
  ];

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ""}
      onValueChange={(nextValue) => onChange(nextValue || null)}
      dropdownIconColor={colors.textSecondary}
      numberOfLines={2}
      itemStyle={textStyle}
      style={[styles.picker, { color: colors.text, backgroundColor: colors.card }]}
    >
      <Picker.Item label="Not answered" value="" />
      {choices.map((choice) => (
        <Picker.Item key={choice.value} {...choice} />
      ))}
    </Picker>
  );

  if (Platform.OS !== "ios") {
    return <View style={[styles.box, { borderColor: colors.inputBorder }]}>{picker}</View>;
  }
  return (
    <>
      <PickerField
        hideLabel
        label={label}
        valueText={value}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={label}
        scrollable={false}
        footer={<Button label="Done" onPress={closeSheet} />}
        onDismiss={closeSheet}
      >
        {picker}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: RADIUS.input, overflow: "hidden" },
  picker: { minHeight: SIZES.control, borderWidth: 0 },
});
