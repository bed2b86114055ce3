import { isAnswered } from "@threadmark/domain";
import FieldCard from "../FieldCard.jsx";
import ReadOnlyAnswer from "../ReadOnlyAnswer.jsx";

/** The photos belong to the history's media, so the screen supplies them through `renderPhotos`. */
export default function PhotoAnswer({ field, value, error, readOnly, renderPhotos }) {
  if (readOnly) {
    return (
      <>
        <ReadOnlyAnswer field={field} value={value} />
        {isAnswered(value) && renderPhotos(field)}
      </>
    );
  }
  return (
    <FieldCard field={field} error={error}>
      {renderPhotos(field)}
    </FieldCard>
  );
}
