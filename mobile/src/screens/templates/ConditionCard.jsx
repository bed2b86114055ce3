import { listFieldChoices } from "@threadmark/domain";
import { xor } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import CheckboxRow from "../../components/inputs/CheckboxRow.jsx";
import FieldError from "../../components/inputs/FieldError.jsx";
import SelectField from "../../components/inputs/SelectField.jsx";
import Card from "../../components/ui/Card.jsx";
import { SPACING } from "../../styles/index.js";
import { toTemplateField } from "./templateDraft.js";
import { getFieldTitle } from "./templateText.js";

const getChoices = (field) => (field ? listFieldChoices(toTemplateField(field)) : []);

/** Edits a `show_when` condition on one of `earlierFields`. */
export default function ConditionCard({ condition, earlierFields, message, onChange }) {
  const controllingFields = earlierFields.filter((field) => getChoices(field).length > 0);
  const choices = getChoices(controllingFields.find(({ key }) => key === condition?.field_key));
  const options = [
    { value: null, label: "Always" },
    ...controllingFields.map((field) => ({
      value: field.key,
      label: `Only when "${getFieldTitle(field)}" is…`,
    })),
  ];

  function handleFieldChange(field_key) {
    if (field_key !== condition?.field_key) onChange(field_key && { field_key, values: [] });
  }

  // A choice that has since been renamed or removed drops out here.
  function handleToggle(toggledValue) {
    const chosenValues = xor(condition.values, [toggledValue]);
    const values = choices
      .map(({ value }) => value)
      .filter((value) => chosenValues.includes(value));
    onChange({ ...condition, values });
  }

  return (
    <Card style={styles.card}>
      <SelectField
        label="Show"
        help={
          controllingFields.length === 0 &&
          "To show it only for some answers, put a check, Yes / No or choice field above it."
        }
        options={options}
        value={condition?.field_key ?? null}
        onChange={handleFieldChange}
      />
      {choices.length > 0 && (
        <View>
          {choices.map(({ value, label }) => (
            <CheckboxRow
              key={label}
              label={label}
              value={condition.values.includes(value)}
              onChange={() => handleToggle(value)}
            />
          ))}
        </View>
      )}
      <FieldError message={message} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
