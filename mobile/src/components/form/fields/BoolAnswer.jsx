import { listFieldChoices } from "@threadmark/domain";
import ChoiceButtons from "../ChoiceButtons.jsx";
import FieldCard from "../FieldCard.jsx";
import ReadOnlyAnswer from "../ReadOnlyAnswer.jsx";

/** Two buttons, because a switch cannot tell "No" from no answer. */
export default function BoolAnswer({ field, value, error, readOnly, onChange }) {
  if (readOnly) return <ReadOnlyAnswer field={field} value={value} />;
  return (
    <FieldCard field={field} error={error}>
      <ChoiceButtons
        label={field.label}
        choices={listFieldChoices(field)}
        value={value}
        onChange={onChange}
      />
    </FieldCard>
  );
}
