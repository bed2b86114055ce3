import SectionHeading from "../ui/SectionHeading.jsx";
import AppText from "../ui/AppText.jsx";
import BoolAnswer from "./fields/BoolAnswer.jsx";
import CheckAnswer from "./fields/CheckAnswer.jsx";
import DateAnswer from "./fields/DateAnswer.jsx";
import NumberAnswer from "./fields/NumberAnswer.jsx";
import PhotoAnswer from "./fields/PhotoAnswer.jsx";
import SelectAnswer from "./fields/SelectAnswer.jsx";
import SignatureAnswer from "./fields/SignatureAnswer.jsx";
import TextAnswer from "./fields/TextAnswer.jsx";

function Section({ field }) {
  return (
    <>
      <SectionHeading title={field.label} />
      {Boolean(field.help) && (
        <AppText variant="caption" tone="secondary">
          {field.help}
        </AppText>
      )}
    </>
  );
}

const FIELD_COMPONENTS = {
  bool: BoolAnswer,
  check: CheckAnswer,
  date: DateAnswer,
  number: NumberAnswer,
  photo: PhotoAnswer,
  section: Section,
  select: SelectAnswer,
  signature: SignatureAnswer,
  text: TextAnswer,
};

/**
 * Any field of a template: `{ field, value, error, readOnly, onChange, renderPhotos }`. A cleared
 * answer is null or "". `renderPhotos(field)` supplies the content of a photo field.
 */
export default function TemplateField(props) {
  const FieldComponent = FIELD_COMPONENTS[props.field.type];
  return <FieldComponent {...props} />;
}
