import { MAX_TEXT_ANSWER_LENGTH } from "@threadmark/domain";
import { StyleSheet } from "react-native";
import { SIZES } from "../../../styles/index.js";
import InputBox from "../../inputs/InputBox.jsx";
import FieldCard from "../FieldCard.jsx";
import ReadOnlyAnswer from "../ReadOnlyAnswer.jsx";

const MIN_COUNTED_LENGTH = 0.8 * MAX_TEXT_ANSWER_LENGTH;

export default function TextAnswer({ field, value, error, readOnly, onChange }) {
  if (readOnly) return <ReadOnlyAnswer field={field} value={value} />;
  const text = value ?? "";
  const caption =
    text.length >= MIN_COUNTED_LENGTH && `${text.length} of ${MAX_TEXT_ANSWER_LENGTH}`;
  return (
    <FieldCard field={field} error={error} caption={caption}>
      <InputBox
        multiline
        aria-label={field.label}
        value={text}
        hasError={Boolean(error)}
        inputStyle={styles.input}
        onChangeText={onChange}
      />
    </FieldCard>
  );
}

// One line high until the text needs more.
const styles = StyleSheet.create({ input: { minHeight: SIZES.control, paddingTop: 14 } });
