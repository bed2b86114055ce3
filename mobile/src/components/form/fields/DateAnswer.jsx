import DateTimeField from "../../inputs/DateTimeField.jsx";
import FieldCard from "../FieldCard.jsx";
import ReadOnlyAnswer from "../ReadOnlyAnswer.jsx";

export default function DateAnswer({ field, value, error, readOnly, onChange }) {
  if (readOnly) return <ReadOnlyAnswer field={field} value={value} />;
  return (
    <FieldCard field={field} error={error}>
      <DateTimeField
        hideLabel
        isClearable
        mode="date"
        label={field.label}
        value={value ?? null}
        onChange={onChange}
      />
    </FieldCard>
  );
}
