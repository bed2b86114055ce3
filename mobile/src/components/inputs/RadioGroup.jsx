import { View } from "react-native";
import Icon from "../ui/Icon.jsx";
import ChoiceRow from "./ChoiceRow.jsx";

/** One choice among a few `options` that are all on screen. An option can have a `description`. */
export default function RadioGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            aria-checked={isChecked}
            label={option.label}
            description={option.description}
            leading={
              <Icon
                name={isChecked ? "radiobox-marked" : "radiobox-blank"}
                tone={isChecked ? "primary" : "secondary"}
              />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
}
