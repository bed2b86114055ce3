import { listFieldChoices } from "@threadmark/domain";
import ChoiceButtons from "../ChoiceButtons.jsx";
import ChoicePicker from "../ChoicePicker.jsx";
import FieldCard from "../FieldCard.jsx";
import ReadOnlyAnswer from "../ReadOnlyAnswer.jsx";

const MAX_BUTTON_COUNT = 6;

export default function SelectAnswer({ field, value, error, readOnly, onChange }) {
  if (readOnly) return <ReadOnlyAnswer field={field} value={value} />;
  const choices = listFieldChoices(field);
  const ChoiceControl = choices.length > MAX_BUTTON_COUNT ? ChoicePicker : ChoiceButtons;
  return (
    <FieldCard field={field} error={error}>
      <ChoiceControl label={field.label} choices={choices} value={value} onChange={onChange} />
    </FieldCard>
  );
}
