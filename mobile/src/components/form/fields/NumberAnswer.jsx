import {
  describeLimitBreach,
  describeLimits,
  formatReading,
  getErrorMessage,
  isAnswered,
  MAX_NUMBER_LENGTH,
  tryParseDecimalInput,
} from "@threadmark/domain";
import { upperFirst } from "es-toolkit";
import { StyleSheet } from "react-native";
import { SPACING, TEXT_VARIANTS } from "../../../styles/index.js";
import InputBox from "../../inputs/InputBox.jsx";
import AppText from "../../ui/AppText.jsx";
import Button from "../../ui/Button.jsx";
import ButtonRow from "../../ui/ButtonRow.jsx";
import IconButton from "../../ui/IconButton.jsx";
import FieldCard from "../FieldCard.jsx";
import ReadOnlyAnswer from "../ReadOnlyAnswer.jsx";

function BreachText({ breach }) {
  if (!breach) return null;
  return (
    <AppText variant="caption" tone="danger" aria-live="polite">
      {upperFirst(breach)}
    </AppText>
  );
}

/** `value` is the text as typed: rewriting "1," while the user types would turn "1,5" into 15. */
export default function NumberAnswer({ field, value, error, readOnly, onChange }) {
  const breach = describeLimitBreach(field, value);
  if (readOnly) {
    return (
      <>
        <ReadOnlyAnswer field={field} value={value} tone={breach ? "danger" : "default"} />
        <BreachText breach={breach} />
      </>
    );
  }

  const text = value ?? "";
  const parseError = tryParseDecimalInput(text).error;
  const candidates = parseError?.details.candidates;
  const trailing = (
    <>
      {isAnswered(text) && (
        // The decimal keypad has no minus key.
        <IconButton
          icon="plus-minus-variant"
          label={`Change the sign of ${field.label}`}
          tone="secondary"
          size={20}
          onPress={() => onChange(text.startsWith("-") ? text.slice(1) : `-${text}`)}
        />
      )}
      {Boolean(field.unit) && (
        <AppText variant="label" tone="secondary" style={styles.unit}>
          {field.unit}
        </AppText>
      )}
    </>
  );

  return (
    <FieldCard field={field} caption={describeLimits(field)} error={!candidates && error}>
      <InputBox
        aria-label={field.label}
        keyboardType="decimal-pad"
        maxLength={MAX_NUMBER_LENGTH}
        value={text}
        hasError={Boolean(error || breach)}
        trailing={trailing}
        inputStyle={styles.input}
        onChangeText={onChange}
      />
      <BreachText breach={breach} />
      {candidates && (
        <>
          <AppText variant="label" tone={error ? "danger" : "warning"} role="alert">
            {getErrorMessage(parseError)}
          </AppText>
          <ButtonRow>
            {candidates.map((candidate) => (
              <Button
                key={candidate}
                variant="outline"
                label={formatReading(field, candidate)}
                onPress={() => onChange(candidate)}
              />
            ))}
          </ButtonRow>
        </>
      )}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: TEXT_VARIANTS.bodyStrong.fontFamily },
  unit: { marginRight: SPACING.lg },
});
