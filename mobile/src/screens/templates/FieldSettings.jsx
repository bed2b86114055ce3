import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import FieldRow from "../../components/inputs/FieldRow.jsx";
import SwitchRow from "../../components/inputs/SwitchRow.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import ConditionCard from "./ConditionCard.jsx";
import { useAutosavedForm } from "./useAutosavedForm.js";

export default function FieldSettings({ field, earlierFields, getMessage, onChange }) {
  const { control, setValue } = useAutosavedForm(field, onChange);
  const getInputProps = (name) => ({ control, name, error: getMessage(name) });
  // iOS's decimal keypad has no minus sign, and a limit can be below zero.
  const limitProps = { keyboardType: "numbers-and-punctuation", suffix: field.unit };

  return (
    <>
      <Card>
        <ControlledTextField
          {...getInputProps("label")}
          label="Label"
          autoFocus={field.label === ""}
        />
        {field.type === "select" && (
          <ControlledTextField
            {...getInputProps("options")}
            label="Choices"
            help="Put each choice on its own line."
            multiline
          />
        )}
        <ControlledTextField
          {...getInputProps("help")}
          label="Help text"
          placeholder="Shown under the label"
          multiline
        />
        {field.type !== "section" && (
          <SwitchRow
            label="Required"
            description="It must be answered before the history is submitted."
            value={field.required}
            onChange={(isRequired) => setValue("required", isRequired)}
          />
        )}
      </Card>
      {field.type === "number" && (
        <Card>
          <ControlledTextField {...getInputProps("unit")} label="Unit" autoCapitalize="none" />
          <FieldRow>
            <ControlledTextField {...getInputProps("min")} label="Lower limit" {...limitProps} />
            <ControlledTextField {...getInputProps("max")} label="Upper limit" {...limitProps} />
          </FieldRow>
          <AppText variant="caption" tone="secondary">
            A reading outside the limits is accepted and flagged, and suggests Fail.
          </AppText>
        </Card>
      )}
      <ConditionCard
        condition={field.show_when}
        earlierFields={earlierFields}
        message={getMessage("show_when")}
        onChange={(condition) => setValue("show_when", condition)}
      />
    </>
  );
}
