import { DUE_SOON_DAYS, EMPTY_PIN_FILTER, formatCount, PIN_STATUSES } from "@threadmark/domain";
import { countBy, xor } from "es-toolkit";
import { View } from "react-native";
import BottomSheet from "../../components/dialogs/BottomSheet.jsx";
import CheckboxRow from "../../components/inputs/CheckboxRow.jsx";
import Field from "../../components/inputs/Field.jsx";
import SwitchRow from "../../components/inputs/SwitchRow.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import ButtonRow from "../../components/ui/ButtonRow.jsx";
import SegmentedControl from "../../components/ui/SegmentedControl.jsx";
import { STATUS_APPEARANCE } from "../../styles/index.js";
import { listDisciplineOptions } from "../pins/listDisciplineOptions.js";

const DUE_OPTIONS = [
  { value: "any", label: "Any" },
  { value: "due", label: "Due" },
  { value: "overdue", label: "Overdue" },
];
const STATUS_OPTIONS = PIN_STATUSES.map((value) => ({
  value,
  label: STATUS_APPEARANCE[value].label,
}));

function CheckboxGroup({ label, options, counts, values, onChange }) {
  return (
    <Field label={label}>
      <View>
        {options.map((option) => (
          <CheckboxRow
            key={option.value}
            label={option.label}
            trailing={
              <AppText variant="label" tone="secondary">
                {(counts[option.value] ?? 0).toLocaleString("en-GB")}
              </AppText>
            }
            value={values.includes(option.value)}
            onChange={() => onChange(xor(values, [option.value]))}
          />
        ))}
      </View>
    </Field>
  );
}

export default function FilterSheet({ pins, filter, matchCount, onChange, onDismiss }) {
  const disciplineOptions = listDisciplineOptions(pins);
  const archivedCount = pins.filter((pin) => pin.archived).length;
  const countablePins = pins.filter((pin) => pin.archived === filter.archived);
  const createSetter = (field) => (value) => onChange({ ...filter, [field]: value });

  return (
    <BottomSheet
      visible
      title="Filter pins"
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button variant="outline" label="Clear" onPress={() => onChange(EMPTY_PIN_FILTER)} />
          <Button label={`Show ${formatCount(matchCount, "pin")}`} onPress={onDismiss} />
        </ButtonRow>
      }
    >
      <Field
        label="Due date"
        help={`Due means not inspected, overdue, or due within ${DUE_SOON_DAYS} days.`}
      >
        <SegmentedControl
          label="Due date"
          options={DUE_OPTIONS}
          value={filter.due}
          onChange={createSetter("due")}
        />
      </Field>
      <CheckboxGroup
        label="Status"
        options={STATUS_OPTIONS}
        counts={countBy(countablePins, (pin) => pin.status)}
        values={filter.statuses}
        onChange={createSetter("statuses")}
      />
      {disciplineOptions.length > 1 && (
        <CheckboxGroup
          label="Discipline"
          options={disciplineOptions}
          counts={countBy(countablePins, (pin) => pin.discipline)}
          values={filter.disciplines}
          onChange={createSetter("disciplines")}
        />
      )}
      <SwitchRow
        label="Archived pins only"
        description={`${formatCount(archivedCount, "archived pin")} on this drawing.`}
        value={filter.archived}
        onChange={createSetter("archived")}
      />
    </BottomSheet>
  );
}
