import Icon from "../ui/Icon.jsx";
import ChoiceRow from "./ChoiceRow.jsx";

export default function CheckboxRow({ value, onChange, ...rowProps }) {
  return (
    <ChoiceRow
      role="checkbox"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      leading={
        <Icon
          name={value ? "checkbox-marked" : "checkbox-blank-outline"}
          size={26}
          tone={value ? "primary" : "secondary"}
        />
      }
      {...rowProps}
    />
  );
}
