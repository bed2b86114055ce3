import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { RADIUS, SIZES, TEXT_VARIANTS, useAppTheme } from "../../styles/index.js";
import BottomSheet from "../dialogs/BottomSheet.jsx";
import PickerField from "../inputs/PickerField.jsx";
import Button from "../ui/Button.jsx";

/** The platform's picker. The iOS wheel opens in a sheet: inline, a scroll would change it. */
export default function ChoicePicker({ label, choices, value, onChange }) {
  const { colors } = useAppTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const textStyle = [TEXT_VARIANTS.body, { color: colors.text }];

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ""}
      onValueChange={(nextValue) => onChange(nextValue || null)}
      dropdownIconColor={colors.textSecondary}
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
