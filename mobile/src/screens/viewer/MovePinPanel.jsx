import { getErrorMessage } from "@threadmark/domain";
import FieldError from "../../components/inputs/FieldError.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useAction } from "../../hooks/useAction.js";
import { usePinActions } from "../../hooks/usePinActions.js";
import PlanPanel from "./PlanPanel.jsx";

/** `position` is null until the user has tapped the plan. */
export default function MovePinPanel({ pin, position, onClose }) {
  const showToast = useToast();
  const { movePin } = usePinActions();
  const move = useAction(async () => {
    await movePin(pin, position);
    onClose();
    showToast(`${pin.asset_ref} moved`);
  });

  return (
    <PlanPanel
      buttons={[
        <Button key="cancel" variant="outline" label="Cancel" onPress={onClose} />,
        <Button
          key="move"
          label="Move here"
          disabled={!position}
          loading={move.isRunning}
          onPress={() => move.run()}
        />,
      ]}
    >
      <AppText variant="title" role="heading">
        {`Move ${pin.asset_ref}`}
      </AppText>
      <AppText variant="caption" tone="secondary">
        Tap the plan where this pin belongs. Its histories stay with it.
      </AppText>
      {move.error && <FieldError message={getErrorMessage(move.error)} />}
    </PlanPanel>
  );
}
