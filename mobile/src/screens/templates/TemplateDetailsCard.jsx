import { DISCIPLINE_LABELS } from "@threadmark/domain";
import { omit } from "es-toolkit";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import SelectField from "../../components/inputs/SelectField.jsx";
import SwitchRow from "../../components/inputs/SwitchRow.jsx";
import Card from "../../components/ui/Card.jsx";
import SegmentedControl from "../../components/ui/SegmentedControl.jsx";
import { DISCIPLINE_ICONS } from "../../styles/index.js";
import { FREQUENCY_OPTIONS } from "./templateText.js";
import { useAutosavedForm } from "./useAutosavedForm.js";

const DISCIPLINE_OPTIONS = Object.entries(DISCIPLINE_LABELS).map(([value, label]) => ({
  value,
  label,
  icon: DISCIPLINE_ICONS[value],
}));

export default function TemplateDetailsCard({ content, getMessage, onEdit }) {
  const { control, setValue } = useAutosavedForm(
    omit(content, ["fields", "rate_links"]),
    (details) => onEdit((current) => ({ ...current, ...details })),
  );

  return (
    <Card>
      <ControlledTextField control={control} name="name" label="Name" error={getMessage("name")} />
      <SelectField
        label="Discipline"
        options={DISCIPLINE_OPTIONS}
        value={content.discipline}
        error={getMessage("discipline")}
        onChange={(discipline) => setValue("discipline", discipline)}
      />
      <ControlledTextField
        control={control}
        name="frequency_days"
        label="Inspect every"
        suffix="days"
        keyboardType="number-pad"
        error={getMessage("frequency_days")}
      />
      <SegmentedControl
        label="Usual frequencies"
        options={FREQUENCY_OPTIONS}
        value={Number(content.frequency_days)}
        onChange={(dayCount) => setValue("frequency_days", String(dayCount))}
      />
      <ControlledTextField
        control={control}
        name="source"
        label="Source"
        placeholder="The regulation or standard that it follows"
        multiline
        error={getMessage("source")}
      />
      <SwitchRow
        label='Allow "All checks pass"'
        description="One tap passes every unanswered check. The history records that it was used."
        value={content.allow_all_checks_pass}
        onChange={(isAllowed) => setValue("allow_all_checks_pass", isAllowed)}
      />
    </Card>
  );
}
