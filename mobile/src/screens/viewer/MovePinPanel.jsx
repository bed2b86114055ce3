import { getErrorMessage } from "@threadmark/domain";
import FieldError from "../../components/inputs/FieldError.jsx";
import AppText from "../../components/ui/AppText.jsx";
import { useAction } from "../../hooks/useAction.js";
import { usePinActions } from "../../hooks/usePinActions.js";
import PlanPanel from "./PlanPanel.jsx";

/** `position` is null until the user has tapped the plan. */
export default function MovePinPanel({ pin, position, onClose }) {
  const { movePin } = usePinActions();
  const move = useAction(async () => {
    await movePin(pin, position);
    onClose();
  });

  return (
    <PlanPanel
      actions={[
        { variant: "outline", label: "Cancel", onPress: onClose },
        {
          label: "Move here",
          disabled: !position,
          loading: move.isRunning,
          onPress: () => move.run(),
        },
      ]}
    >
      <AppText variant="title" role="heading">
        {`Move ${pin.asset_ref}`}
      </AppText>
      <AppText variant="caption" tone="secondary">
        Tap the plan where this pin belongs.
      </AppText>
      {move.error && <FieldError message={getErrorMessage(move.error)} />}
    </PlanPanel>
  );
}
