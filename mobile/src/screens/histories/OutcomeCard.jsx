import {
  isOutcomeReasonRequired,
  listFindings,
  MAX_REASON_LENGTH,
  OUTCOMES,
  suggestOutcome,
} from "@threadmark/domain";
import { useController, useWatch } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";
import FieldCard from "../../components/form/FieldCard.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import SegmentedControl from "../../components/ui/SegmentedControl.jsx";
import { OUTCOME_APPEARANCE } from "../../styles/index.js";
import FindingList from "../pins/FindingList.jsx";

// With less width for its text, a column clips "Remedial".
const MIN_TWO_COLUMN_WIDTH = 280;
const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({
  ...OUTCOME_APPEARANCE[value],
  value,
  accessibilityLabel: `Outcome: ${OUTCOME_APPEARANCE[value].label}`,
}));

function assessDraft(template, { answers, outcome: chosenOutcome }) {
  const outcome = chosenOutcome ?? suggestOutcome(template, answers);
  return {
    outcome,
    findings: listFindings(template, answers),
    isReasonRequired: isOutcomeReasonRequired(template, { outcome, answers }),
  };
}

export default function OutcomeCard({ control, template, pin, registerView }) {
  const { width, fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: "outcome" });
  const { outcome, findings, isReasonRequired } = useWatch({
    control,
    compute: (draft) => assessDraft(template, draft),
  });
  const help = pin.status === "defect" ? "Choose Remedial if you repaired the defect." : "";

  function registerCard(view) {
    registerView("outcome", view);
    registerView("outcome_reason", view);
  }

  return (
    <View ref={registerCard} collapsable={false}>
      <FieldCard
        field={{ label: "Outcome", required: true, help }}
        caption={outcome && !field.value && "Suggested"}
        error={!outcome && fieldState.error?.message}
      >
        <FindingList findings={findings} />
        <SegmentedControl
          label="Outcome"
          options={OUTCOME_OPTIONS}
          columnCount={width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2}
          value={outcome}
          onChange={field.onChange}
        />
        {isReasonRequired && (
          <ControlledTextField
            required
            multiline
            control={control}
            name="outcome_reason"
            label={outcome === "no_access" ? "Why was there no access?" : "Why does it pass?"}
            maxLength={MAX_REASON_LENGTH}
          />
        )}
      </FieldCard>
    </View>
  );
}
