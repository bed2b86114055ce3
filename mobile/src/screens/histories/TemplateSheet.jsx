import { compareText, DISCIPLINE_LABELS } from "@threadmark/domain";
import { partition } from "es-toolkit";
import OptionSheet from "../../components/dialogs/OptionSheet.jsx";
import { DISCIPLINE_ICONS } from "../../styles/index.js";

/** The other templates in use, those of the pin's discipline first. */
export default function TemplateSheet({ templates, template, pin, hasDraft, ...sheetProps }) {
  const otherTemplates = templates
    .filter(
      (row) =>
        (!row.archived || row.template_family_id === pin.template_family_id) &&
        row.template_family_id !== template.template_family_id,
    )
    .sort((left, right) => compareText(left.name, right.name));
  const options = partition(otherTemplates, (row) => row.discipline === pin.discipline)
    .flat()
    .map((row) => ({
      value: row.id,
      label: row.name,
      description: DISCIPLINE_LABELS[row.discipline],
      icon: DISCIPLINE_ICONS[row.discipline],
    }));

  return (
    <OptionSheet
      title="Use another template"
      subtitle={
        hasDraft ? "What you have entered here is saved for later." : "For this history only."
      }
      options={options}
      emptyMessage="Your company has no other templates yet."
      {...sheetProps}
    />
  );
}
