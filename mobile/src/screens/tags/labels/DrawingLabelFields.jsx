import { MAX_LABELS_PER_JOB } from "@threadmark/domain";
import SelectField from "../../../components/inputs/SelectField.jsx";
import SwitchRow from "../../../components/inputs/SwitchRow.jsx";
import SiteField from "../../shared/SiteField.jsx";

export default function DrawingLabelFields({ choice, job: { options, setOption, parts } }) {
  const partOptions = parts.map((pins, index) => ({
    value: index,
    label: `${pins[0].asset_ref} to ${pins.at(-1).asset_ref}`,
  }));

  return (
    <>
      <SiteField {...choice.siteField} />
      <SelectField {...choice.drawingField} />
      <SwitchRow
        label="Only pins with no label yet"
        value={options.isUnlabelledOnly}
        onChange={(value) => setOption("isUnlabelledOnly", value)}
      />
      {parts.length > 1 && (
        <SelectField
          label="Pins"
          help={`Up to ${MAX_LABELS_PER_JOB} labels are printed at a time.`}
          options={partOptions}
          value={options.partIndex}
          onChange={(value) => setOption("partIndex", value)}
        />
      )}
    </>
  );
}
