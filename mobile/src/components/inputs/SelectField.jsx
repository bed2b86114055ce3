import { useState } from "react";
import OptionSheet from "../dialogs/OptionSheet.jsx";
import PickerField from "./PickerField.jsx";

export default function SelectField({ options, value, onChange, ...fieldProps }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField
        valueText={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
        {...fieldProps}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
