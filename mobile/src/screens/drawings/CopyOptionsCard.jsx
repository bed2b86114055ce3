import { DISCIPLINE_LABELS, formatCount, renumberAssetReference } from "@threadmark/domain";
import { countBy, xor } from "es-toolkit";
import CheckboxRow from "../../components/inputs/CheckboxRow.jsx";
import SwitchRow from "../../components/inputs/SwitchRow.jsx";
import AppText from "../../components/ui/AppText.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import ChoiceCard from "../shared/ChoiceCard.jsx";

function describeRenumbering(pins, level) {
  const example = pins
    .map(({ asset_ref }) => [asset_ref, renumberAssetReference(asset_ref, level, level + 1)])
    .find(([before, after]) => before !== after);
  return example && `${example[0]} becomes ${example[1]} on level ${level + 1}`;
}

/** Edits the `options` of `pinCopyOptionsSchema` for `pins`, which are on `level`. */
export default function CopyOptionsCard({ pins, level, options, disabled, onChange }) {
  const renumberingExample = describeRenumbering(pins, level);
  return (
    <>
      <SectionHeading title="Pins to copy" />
      <ChoiceCard>
        {Object.entries(countBy(pins, (pin) => pin.discipline)).map(([discipline, pinCount]) => (
          <CheckboxRow
            key={discipline}
            label={DISCIPLINE_LABELS[discipline]}
            description={formatCount(pinCount, "pin")}
            value={options.disciplines.includes(discipline)}
            disabled={disabled}
            onChange={() => onChange({ disciplines: xor(options.disciplines, [discipline]) })}
          />
        ))}
      </ChoiceCard>
      <AppText variant="caption" tone="secondary">
        Each copy starts as Not inspected, with no histories or tag.
      </AppText>
      <SectionHeading title="Options" />
      <ChoiceCard>
        {renumberingExample && (
          <SwitchRow
            label="Renumber for each floor"
            description={renumberingExample}
            value={options.renumbers_references}
            disabled={disabled}
            onChange={(renumbers_references) => onChange({ renumbers_references })}
          />
        )}
        <SwitchRow
          label="Copy descriptions"
          description="Leave off if they name flats or rooms"
          value={options.copies_descriptions}
          disabled={disabled}
          onChange={(copies_descriptions) => onChange({ copies_descriptions })}
        />
      </ChoiceCard>
    </>
  );
}
