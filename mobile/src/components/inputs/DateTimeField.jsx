import { formatDate } from "@threadmark/domain";
import { useCallback, useContext, useLayoutEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { useAppTheme } from "../../styles/index.js";
import BottomSheet from "../dialogs/BottomSheet.jsx";
import Button from "../ui/Button.jsx";
import ButtonRow from "../ui/ButtonRow.jsx";
import { DateTimePickerContext } from "./DateTimePickerContext.js";
import PickerField from "./PickerField.jsx";

const padNumber = (value, length = 2) => String(value).padStart(length, "0");

// The native pickers take a Date, and show it in the phone's own zone. A date is passed at noon and
// a time on a day with no clock change, so that every value exists and comes back unchanged.
const MODES = {
  date: {
    icon: "calendar-outline",
    placeholder: "Choose a date",
    formatValue: formatDate,
    toDate: (value) => new Date(`${value}T12:00`),
    toValue: (date) =>
      `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`,
  },
  time: {
    icon: "clock-outline",
    placeholder: "Choose a time",
    formatValue: (value) => value,
    toDate: (value) => new Date(`2026-01-14T${value}`),
    toValue: (date) => `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`,
  },
};

/** Android's picker is a dialog of its own, which reopens whenever one of its callbacks changes. */
function PickerDialog({ DateTimePicker, initialDate, isClearable, pickerProps, ...handlers }) {
  const [date] = useState(initialDate);
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  return (
    <DateTimePicker
      {...pickerProps}
      value={date}
      is24Hour
      neutralButton={isClearable ? { label: "Clear" } : undefined}
      onValueChange={useCallback((_, newDate) => handlersRef.current.onChoose(newDate), [])}
      onNeutralButtonPress={useCallback(() => handlersRef.current.onChoose(null), [])}
      onDismiss={useCallback(() => handlersRef.current.onDismiss(), [])}
    />
  );
}

/** iOS's picker is a view that reports every turn of a wheel, so a sheet confirms the choice. */
function PickerSheet({
  DateTimePicker,
  title,
  initialDate,
  isClearable,
  pickerProps,
  onChoose,
  onDismiss,
}) {
  const { dark, tones } = useAppTheme();
  const [date, setDate] = useState(initialDate);

  const footer = (
    <ButtonRow>
      {isClearable && <Button label="Clear" variant="outline" onPress={() => onChoose(null)} />}
      <Button label="Done" onPress={() => onChoose(date)} />
    </ButtonRow>
  );

  return (
    <BottomSheet visible title={title} footer={footer} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        value={date}
        display={pickerProps.mode === "date" ? "inline" : "spinner"}
        locale="en-GB"
        themeVariant={dark ? "dark" : "light"}
        accentColor={tones.primary.accent}
        style={styles.picker}
        onValueChange={(_, newDate) => setDate(newDate)}
      />
    </BottomSheet>
  );
}

/**
 * A calendar date ("2027-01-08") or, with `mode="time"`, a time of day ("10:24"); null when empty.
 * `minimumDate` and `maximumDate` are calendar dates. Other props are PickerField's.
 */
export default function DateTimeField({
  mode = "date",
  value,
  onChange,
  isClearable = false,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const DateTimePicker = useContext(DateTimePickerContext);
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholder, formatValue, toDate, toValue } = MODES[mode];
  const Picker = Platform.OS === "android" ? PickerDialog : PickerSheet;

  function handleChoose(date) {
    setIsOpen(false);
    onChange(date && toValue(date));
  }

  return (
    <>
      <PickerField
        icon={icon}
        placeholder={placeholder}
        valueText={value ? formatValue(value) : null}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <Picker
          DateTimePicker={DateTimePicker}
          title={fieldProps.label}
          initialDate={toDate(value || toValue(new Date()))}
          isClearable={isClearable && Boolean(value)}
          pickerProps={{
            testID: "date-time-picker",
            mode,
            minimumDate: minimumDate ? new Date(`${minimumDate}T00:00`) : undefined,
            maximumDate: maximumDate ? new Date(`${maximumDate}T23:59`) : undefined,
          }}
          onChoose={handleChoose}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
