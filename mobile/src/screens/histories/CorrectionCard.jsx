import { formatDateTime, MAX_REASON_LENGTH } from "@threadmark/domain";
import { View } from "react-native";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import { useSession } from "../../hooks/useSession.js";

export default function CorrectionCard({ control, draft, registerView }) {
  const { timeZone } = useSession();
  return (
    <View ref={(view) => registerView("correction_reason", view)} collapsable={false}>
      <Card tone="warning">
        <AppText variant="bodyStrong" role="heading">
          Correcting the history of {formatDateTime(draft.effective_at, timeZone)}
        </AppText>
        <AppText variant="caption" tone="secondary">
          The original stays on the record, marked as corrected. This one keeps its date and counts
          in its place.
        </AppText>
        <ControlledTextField
          required
          multiline
          control={control}
          name="correction_reason"
          label="Reason for the correction"
          maxLength={MAX_REASON_LENGTH}
        />
      </Card>
    </View>
  );
}
