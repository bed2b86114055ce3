import { useState } from "react";
import DiscardDialog from "./DiscardDialog.jsx";
import DialogFrame from "./DialogFrame.jsx";

function OpenFormDialog({
  submitLabel = "Save",
  submitDisabled,
  isDirty = false,
  destructive = false,
  busy = false,
  onSubmit,
  onDismiss,
  ...frameProps
}) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleDismiss() {
    if (busy) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onDismiss();
  }

  const buttons = [
    { label: "Cancel", variant: "outline", disabled: busy, onPress: handleDismiss },
    {
      label: submitLabel,
      variant: destructive ? "danger" : "primary",
      loading: busy,
      disabled: submitDisabled,
      onPress: () => onSubmit(),
    },
  ];

  return (
    <>
      <DialogFrame buttons={buttons} onDismiss={handleDismiss} {...frameProps} />
      <DiscardDialog
        visible={isConfirmingDiscard}
        onConfirm={onDismiss}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

/** While `isDirty`, Cancel, the backdrop and Android's back button ask before `onDismiss`. */
export default function FormDialog({ visible, ...dialogProps }) {
  return visible ? <OpenFormDialog {...dialogProps} /> : null;
}
