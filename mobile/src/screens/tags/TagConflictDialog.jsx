import { useIsFocused } from "@react-navigation/native";
import { formatTag } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useFailedQueueItems } from "../../hooks/useFailedQueueItems.js";
import { useTags } from "../../hooks/useTags.js";

/** Asks whether to move a tag that was attached offline and turned out to be in use. */
export default function TagConflictDialog() {
  const isFocused = useIsFocused();
  const { attachTag } = useTags();
  const { items, removeItem } = useFailedQueueItems((item) => item.error.code === "tag_in_use");
  // A retry that fails again is a new object, so it asks again.
  const [postponedItems, setPostponedItems] = useState([]);
  const item = items.find((candidate) => !postponedItems.includes(candidate));
  const decision = useAction((shouldMove) =>
    shouldMove
      ? attachTag(item.pin, { ...item.command.input, pin_id: item.error.details.pin_id })
      : removeItem(item.id),
  );
  if (!isFocused || !item) return null;

  const currentAssetRef = item.error.details.asset_ref;
  return (
    <ConfirmDialog
      visible
      title="Move the tag?"
      message={`You attached ${formatTag(item.command.input)} to ${item.pin.asset_ref}, but it is already on ${currentAssetRef}.`}
      confirmLabel={`Move to ${item.pin.asset_ref}`}
      cancelLabel="Later"
      secondaryAction={{ label: `Leave on ${currentAssetRef}`, onPress: () => decision.run(false) }}
      busy={decision.isRunning}
      error={decision.error}
      onConfirm={() => decision.run(true)}
      onDismiss={() => setPostponedItems([...postponedItems, item])}
    />
  );
}
