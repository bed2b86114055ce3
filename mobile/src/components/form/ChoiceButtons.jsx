import SegmentedControl from "../ui/SegmentedControl.jsx";

/** One tap answers; a second tap on the same button clears the answer. */
export default function ChoiceButtons({ label, choices, value, onChange }) {
  return (
    <SegmentedControl
      label={label}
      options={choices.map((choice) => ({
        ...choice,
        accessibilityLabel: `${label}: ${choice.label}`,
      }))}
      value={value}
      onChange={(nextValue) => onChange(nextValue === value ? null : nextValue)}
    />
  );
}
