import { formatAnswer, listFieldChoices } from "@threadmark/domain";
import { OUTCOME_APPEARANCE } from "../../../styles/index.js";
import Badge from "../../ui/Badge.jsx";
import ChoiceButtons from "../ChoiceButtons.jsx";
import FieldCard from "../FieldCard.jsx";
import ReadOnlyAnswer from "../ReadOnlyAnswer.jsx";

export default function CheckAnswer({ field, value, error, readOnly, onChange }) {
  if (readOnly) {
    return (
      <ReadOnlyAnswer field={field} value={value}>
        <Badge {...OUTCOME_APPEARANCE[value]} label={formatAnswer(field, value)} />
      </ReadOnlyAnswer>
    );
  }
  const choices = listFieldChoices(field).map((choice) => ({
    ...choice,
    tone: OUTCOME_APPEARANCE[choice.value]?.tone ?? "neutral",
  }));
  return (
    <FieldCard field={field} error={error} isFlagged={value === "fail"}>
      <ChoiceButtons label={field.label} choices={choices} value={value} onChange={onChange} />
    </FieldCard>
  );
}
